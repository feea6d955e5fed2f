import { addDays, dayOf, daysBetween, type Day, type Instant } from '../days';
import type { FastTimes } from './fast';

export interface CountedFast extends FastTimes {
  /** The zone in which the fast ended. Later travel does not change its dates. */
  timeZone: string;
}

/** The dates from the first one fully inside the fast to the one on which it ends. */
function getCoveredDays({ startAt, endAt }: FastTimes, now: Instant, timeZone: string) {
  const lastDay = dayOf(endAt ?? now, timeZone);
  const firstFullDay = addDays(dayOf(startAt - 1, timeZone), 1);
  return { firstDay: firstFullDay < lastDay ? firstFullDay : lastDay, lastDay };
}

/** A change of zone can skip a date, so a gap counts only if it also exists within each zone. */
function hasMissedDay(earlier: CountedFast, later: CountedFast, now: Instant) {
  function hasGap(earlierZone: string, laterZone: string) {
    const { lastDay } = getCoveredDays(earlier, now, earlierZone);
    return daysBetween(lastDay, getCoveredDays(later, now, laterZone).firstDay) > 1;
  }
  return (
    hasGap(earlier.timeZone, later.timeZone) &&
    hasGap(earlier.timeZone, earlier.timeZone) &&
    hasGap(later.timeZone, later.timeZone)
  );
}

/** Returns the prefix of `newestFirst` that reaches today or yesterday without a missed day. */
export function selectStreakFasts(
  newestFirst: readonly CountedFast[],
  now: Instant,
  timeZone: string,
) {
  const todaySentinel: CountedFast = { startAt: now, endAt: null, timeZone };
  const gapIndex = newestFirst.findIndex((fast, index) =>
    hasMissedDay(fast, newestFirst[index - 1] ?? todaySentinel, now),
  );
  return gapIndex === -1 ? newestFirst : newestFirst.slice(0, gapIndex);
}

/**
 * Counts consecutive days, up to yesterday or today, on which a completed fast ended or that are
 * fully inside a fast. `newestFirst` holds the completed fasts and the active one.
 */
export function computeStreak(newestFirst: readonly CountedFast[], now: Instant, timeZone: string) {
  const streakDays = new Set<Day>();
  for (const fast of selectStreakFasts(newestFirst, now, timeZone)) {
    const { firstDay, lastDay } = getCoveredDays(fast, now, fast.timeZone);
    for (let day = firstDay; day < lastDay; day = addDays(day, 1)) streakDays.add(day);
    if (fast.endAt !== null) streakDays.add(lastDay);
  }
  return streakDays.size;
}
