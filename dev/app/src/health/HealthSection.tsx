// SLOT
export function HealthSection() {
  return null;
}
