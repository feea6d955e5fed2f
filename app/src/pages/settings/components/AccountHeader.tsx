// SLOT
export function AccountHeader() {
  return null;
}
