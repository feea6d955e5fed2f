// SLOT
export function FastingPage() {
  return null;
}
