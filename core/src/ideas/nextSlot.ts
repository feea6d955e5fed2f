import { slots, type Slot } from '../nutrition';

/** The current slot, or the first later one if the user has already logged it. */
export function findNextSlot(currentSlot: Slot, loggedSlots: Slot[]): Slot {
  const upcomingSlots = slots.slice(slots.indexOf(currentSlot));
  return upcomingSlots.find((slot) => !loggedSlots.includes(slot)) ?? 'snack';
}
