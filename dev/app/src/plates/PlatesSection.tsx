// SLOT
export function PlatesSection() {
  return null;
}
