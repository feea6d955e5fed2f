// SLOT
export function WeightTile() {
  return null;
}
