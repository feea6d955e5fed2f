// SLOT
export function SubscriptionRows() {
  return null;
}
