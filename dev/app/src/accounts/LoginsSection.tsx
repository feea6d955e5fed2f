// SLOT
export function LoginsSection() {
  return null;
}
