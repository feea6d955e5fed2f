// SLOT
export function StoreSection() {
  return null;
}
