// SLOT
export function ImportLink() {
  return null;
}
