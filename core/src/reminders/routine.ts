import { clockTimeOf, minutesOf, wallClock, type ClockTime, type Day, type Instant } from '../days';
import { quantile } from '../numbers';
import { DAY_MINUTES, isQuietTime, type QuietHours } from './quietHours';

export const aiReminderIds = ['ai_first', 'ai_second'] as const;
export type AiReminderId = (typeof aiReminderIds)[number];

export const ROUTINE_DAY_COUNT = 14;
const MIN_LOGGED_DAY_COUNT = 3;
const LEAD_MINUTES = 30;
const ROUNDING_MINUTES = 15;
const MIN_GAP_MINUTES = 3 * 60;
/** An entry logged before this time belongs to the previous evening's routine. */
const DAY_START_MINUTES = minutesOf('04:00');
const DEFAULT_FIRST_MINUTES = minutesOf('09:00');
const DEFAULT_SECOND_MINUTES = minutesOf('18:30');

interface LoggedEntry {
  date: Day;
  loggedAt: Instant;
}

/** Returns one array of minutes per day. Entries logged for another day are not meal times. */
function groupMealTimesByDay(entries: readonly LoggedEntry[], timeZone: string): number[][] {
  const timesByDay = new Map<Day, number[]>();
  for (const { date, loggedAt } of entries) {
    const { day, minutes } = wallClock(loggedAt, timeZone);
    if (day !== date || minutes < DAY_START_MINUTES) continue;
    timesByDay.set(day, [...(timesByDay.get(day) ?? []), minutes]);
  }
  return [...timesByDay.values()];
}

function computeLeadTime(mealTimes: number[]) {
  const minutes = quantile(mealTimes, 0.5) - LEAD_MINUTES;
  return minutes - (minutes % ROUNDING_MINUTES);
}

function computeRoutineMinutes(timesByDay: number[][]): [first: number, second: number] {
  if (timesByDay.length < MIN_LOGGED_DAY_COUNT)
    return [DEFAULT_FIRST_MINUTES, DEFAULT_SECOND_MINUTES];
  const first = computeLeadTime(timesByDay.map((times) => Math.min(...times)));
  const second = computeLeadTime(timesByDay.map((times) => Math.max(...times)));
  if (second - first >= MIN_GAP_MINUTES) return [first, second];
  // With one meal a day, the other notification keeps its default time.
  return DEFAULT_SECOND_MINUTES - first >= MIN_GAP_MINUTES
    ? [first, DEFAULT_SECOND_MINUTES]
    : [DEFAULT_FIRST_MINUTES, first];
}

/** Suggests times shortly before the usual first and last meals, outside quiet hours. */
export function suggestAiTimes(
  entries: readonly LoggedEntry[],
  { timeZone, quietHours }: { timeZone: string; quietHours: QuietHours },
): Record<AiReminderId, ClockTime> {
  const [first, second] = computeRoutineMinutes(groupMealTimesByDay(entries, timeZone));
  const beforeQuietHours =
    (minutesOf(quietHours.startTime) - LEAD_MINUTES + DAY_MINUTES) % DAY_MINUTES;
  return {
    ai_first: isQuietTime(first, quietHours) ? quietHours.endTime : clockTimeOf(first),
    ai_second: clockTimeOf(isQuietTime(second, quietHours) ? beforeQuietHours : second),
  };
}
