// SLOT
export function BarcodesSection() {
  return null;
}
