import { dayOf, type Day, type Instant } from '../days';

/** Null for an entry that was logged on another day than its own. */
export const findDrunkAt = (
  { date, loggedAt }: { date: Day; loggedAt: Instant },
  timeZone: string,
) => (dayOf(loggedAt, timeZone) === date ? loggedAt : null);
