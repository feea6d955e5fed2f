// SLOT
export function SupportSection() {
  return null;
}
