// SLOT
export function RemindersOffer() {
  return null;
}
