// SLOT
export function DietRow() {
  return null;
}
