// SLOT
export function HealthOffer() {
  return null;
}
