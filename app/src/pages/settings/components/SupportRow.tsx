// SLOT
export function SupportRow() {
  return null;
}
