// SLOT
export function PurchaseSheet() {
  return null;
}
