// SLOT
export function PantryButton() {
  return null;
}
