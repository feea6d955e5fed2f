import { getDayNumber, type Instant } from '../days';
import { goalAt } from './fast';
import { getCountedEnd, listFastDayNumbers, type EndedFast, type ZonedFast } from './fastDays';

/** The instants between which a fast keeps the streak alive, and the zone that dates them. */
interface Coverage {
  from: Instant;
  until: Instant;
  timeZone: string;
}

const isEnded = (fast: ZonedFast): fast is EndedFast => fast.endAt !== null;

const getEndedCoverage = (fast: EndedFast): Coverage => ({
  from: goalAt(fast),
  until: getCountedEnd(fast),
  timeZone: fast.timeZone,
});

/** An active fast covers nothing past its goal, because its timer may have been forgotten. */
function getCoverage(fast: ZonedFast, now: Instant): Coverage {
  if (isEnded(fast)) return getEndedCoverage(fast);
  const at = Math.min(now, goalAt(fast));
  return { from: at, until: at, timeZone: fast.timeZone };
}

/** A change of zone can skip a date, so a gap counts only if it also exists within each zone. */
function hasMissedDay(earlier: Coverage, later: Coverage) {
  const hasGap = (earlierZone: string, laterZone: string) =>
    getDayNumber(later.from, laterZone) - getDayNumber(earlier.until, earlierZone) > 1;
  return (
    hasGap(earlier.timeZone, later.timeZone) &&
    hasGap(earlier.timeZone, earlier.timeZone) &&
    hasGap(later.timeZone, later.timeZone)
  );
}

const countDays = (fasts: readonly ZonedFast[]) =>
  new Set(fasts.filter(isEnded).flatMap(listFastDayNumbers)).size;

/** Returns the prefix of `newestFirst` that reaches today or yesterday without a missed day. */
export function selectStreakFasts(
  newestFirst: readonly ZonedFast[],
  now: Instant,
  timeZone: string,
) {
  const coverages = newestFirst.map((fast) => getCoverage(fast, now));
  const today: Coverage = { from: now, until: now, timeZone };
  const gapIndex = coverages.findIndex((coverage, index) =>
    hasMissedDay(coverage, coverages[index - 1] ?? today),
  );
  return gapIndex === -1 ? newestFirst : newestFirst.slice(0, gapIndex);
}

/**
 * Counts the days of the completed fasts that follow each other up to yesterday or today.
 * `newestFirst` holds the completed fasts and the active one, which adds no day until it ends.
 */
export const computeStreak = (newestFirst: readonly ZonedFast[], now: Instant, timeZone: string) =>
  countDays(selectStreakFasts(newestFirst, now, timeZone));

/** `newestFirst` holds only completed fasts. */
export function computeBestStreak(newestFirst: readonly EndedFast[]) {
  const coverages = newestFirst.map(getEndedCoverage);
  const runStartIndexes = coverages.flatMap((coverage, index) => {
    const later = coverages[index - 1];
    return !later || hasMissedDay(coverage, later) ? [index] : [];
  });
  const runs = runStartIndexes.map((start, index) =>
    newestFirst.slice(start, runStartIndexes[index + 1]),
  );
  return Math.max(0, ...runs.map(countDays));
}
