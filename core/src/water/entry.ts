import { dayOf, type Day, type Instant } from '../days';

/** Null for an entry that was logged on another day than its own. */
export const findDrunkAt = (
  { date, loggedAt }: { date: Day; loggedAt: Instant },
  timeZone: string,
) => (dayOf(loggedAt, timeZone) === date ? loggedAt : null);

const CSV_ID_PREFIX = 'import:water:';

/** Identifies an entry in a CSV, which has no ids and rounds amounts. */
export const getWaterKey = ({ date, ml }: { date: Day; ml: number }) =>
  `${CSV_ID_PREFIX}${date}:${Math.round(ml)}`;

export const isFromCsv = ({ id }: { id: string }) => id.startsWith(CSV_ID_PREFIX);
