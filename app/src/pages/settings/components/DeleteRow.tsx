// SLOT
export function DeleteRow() {
  return null;
}
