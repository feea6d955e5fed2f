import { convertDayNumber, getDayNumber, HOUR_MS, type Day, type Instant } from '../days';
import { goalAt, isTooLong, isTooShort, type TimedFast } from './fast';

export interface ZonedFast extends TimedFast {
  /** The zone in which the fast ended. Later travel does not change its dates. */
  timeZone: string;
}
export type EndedFast = ZonedFast & { endAt: Instant };

/** A fast that lasts this long past its goal counts on every day up to its end. */
const EXTENDED_AFTER_MS = 12 * HOUR_MS;

/** An imported or older record can be a timer that was left running. It counts up to its goal. */
export const getCountedEnd = (fast: EndedFast): Instant =>
  isTooLong(fast, fast.endAt) ? goalAt(fast) : fast.endAt;

/** Returns the ended fasts that figures are computed from, each with its counted end. */
export const selectCountedFasts = <Stored extends ZonedFast>(fasts: readonly Stored[]) =>
  fasts.flatMap((fast) => {
    const { endAt } = fast;
    if (endAt === null || isTooShort(fast, endAt)) return [];
    return [{ ...fast, endAt: getCountedEnd({ ...fast, endAt }) }];
  });

const getFastDayNumber = (fast: ZonedFast) =>
  getDayNumber(Math.min(goalAt(fast), fast.endAt ?? Infinity), fast.timeZone);

/** The day on which the fast reached its goal, or on which it ended if that was earlier. */
export const getFastDay = (fast: ZonedFast): Day => convertDayNumber(getFastDayNumber(fast));

/** The days on which the fast counts. Ending shortly after midnight does not add a second one. */
export function listFastDayNumbers(fast: EndedFast): number[] {
  const first = getFastDayNumber(fast);
  const endAt = getCountedEnd(fast);
  if (endAt - goalAt(fast) < EXTENDED_AFTER_MS) return [first];
  const dayCount = getDayNumber(endAt, fast.timeZone) - first + 1;
  return Array.from({ length: dayCount }, (_, index) => first + index);
}

export const listFastDays = (fast: EndedFast) => listFastDayNumbers(fast).map(convertDayNumber);
