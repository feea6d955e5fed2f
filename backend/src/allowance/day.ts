import { addDays, dayOf, HOUR_MS, instantOf, type Day } from '@mesura/core/days';

/** The day on which clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

export interface AllowanceDay {
  day: Day;
  endsAt: Date;
}

/**
 * A day ends at midnight in the zone where it began. Whatever zone is claimed later,
 * no date comes twice and no day is shorter than a real one.
 */
export function currentDay(last: AllowanceDay | undefined, now: Date, zone: string): AllowanceDay {
  if (last && last.endsAt > now) return last;
  const today = dayOf(now.getTime(), zone);
  const day = last && today <= last.day ? addDays(last.day, 1) : today;
  const earliestEnd = last ? last.endsAt.getTime() + SHORTEST_DAY_MS : 0;
  return { day, endsAt: new Date(Math.max(instantOf(addDays(day, 1), 0, zone), earliestEnd)) };
}
