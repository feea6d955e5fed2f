import { clockTimeOf, wallClock, type ClockTime, type Instant } from '../days';
import type { Language } from '../language';
import type { Slot } from '../nutrition';
import { DEFAULT_TIMES } from '../reminders/reminder';
import type { FoodEntry, TimedPlacement } from './entry';

export type EntryTimes = Pick<FoodEntry, 'date' | 'slot' | 'loggedAt' | 'eatenAt'>;

/** Wide enough for a breakfast that ends a fast and for a Spanish lunch. */
const PLAUSIBLE_TIMES: Record<Slot, { from: ClockTime; to: ClockTime }> = {
  breakfast: { from: '00:00', to: '15:00' },
  lunch: { from: '10:00', to: '18:00' },
  dinner: { from: '15:00', to: '04:00' },
  snack: { from: '00:00', to: '23:59' },
};

function isPlausibleTime(time: ClockTime, slot: Slot) {
  const { from, to } = PLAUSIBLE_TIMES[slot];
  return from < to ? time >= from && time <= to : time >= from || time <= to;
}

/** Returns `time` if `slot` can be eaten then, and otherwise the slot's default time. */
export const fitTimeToSlot = (time: ClockTime, slot: Slot, language: Language) =>
  isPlausibleTime(time, slot) ? time : DEFAULT_TIMES[language][slot];

/** Falls back to `loggedAt` if that is on the entry's day and suits its slot, and then to null. */
export function findEatenAt(
  { date, slot, loggedAt, eatenAt }: EntryTimes,
  timeZone: string,
): Instant | null {
  if (eatenAt !== null) return eatenAt;
  const { day, minutes } = wallClock(loggedAt, timeZone);
  return day === date && isPlausibleTime(clockTimeOf(minutes), slot) ? loggedAt : null;
}

/** An entry whose time is unknown gets the default time of its slot. */
export function getEntryPlacement(
  entry: EntryTimes,
  timeZone: string,
  language: Language,
): TimedPlacement {
  const { date, slot } = entry;
  const eatenAt = findEatenAt(entry, timeZone);
  if (eatenAt === null) return { date, slot, time: DEFAULT_TIMES[language][slot] };
  return { date, slot, time: clockTimeOf(wallClock(eatenAt, timeZone).minutes) };
}
