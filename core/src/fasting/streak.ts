import { addDays, dayOf, daysBetween, type Day, type Instant } from '../days';

export interface CompletedFast {
  startAt: Instant;
  endAt: Instant;
  /** Where the fast ended. Its days stay the ones lived there, wherever the user goes next. */
  timeZone: string;
}

/** The day on which the fast ended, and the whole days before it that lie inside the fast. */
function daysEarned({ startAt, endAt }: CompletedFast, timeZone: string) {
  const last = dayOf(endAt, timeZone);
  const firstWhole = addDays(dayOf(startAt - 1, timeZone), 1);
  return { first: firstWhole < last ? firstWhole : last, last };
}

/** Consecutive days with a completed fast, up to yesterday or today. */
export function streakOf(newestFirst: readonly CompletedFast[], now: Instant, timeZone: string) {
  const days = new Set<Day>();
  // Today is not over, so it stands at the head of the chain without being counted.
  let later: CompletedFast = { startAt: now, endAt: now, timeZone };
  let laterDay = dayOf(now, timeZone);

  for (const fast of newestFirst) {
    const { first, last } = daysEarned(fast, fast.timeZone);
    // Flying east can skip a date, so a day is missed only if it is missed in both zones too.
    const missedIn = (zone: string) =>
      daysBetween(dayOf(fast.endAt, zone), daysEarned(later, zone).first) > 1;
    if (daysBetween(last, laterDay) > 1 && [fast.timeZone, later.timeZone].every(missedIn)) break;

    for (let day = first; day <= last; day = addDays(day, 1)) days.add(day);
    [later, laterDay] = [fast, first];
  }
  return days.size;
}
