// SLOT
export function FastingTile() {
  return null;
}
