import type { ClockTime, Instant } from '../days';
import type { Slot } from '../nutrition';

export const reminderKinds = ['meal', 'weigh_in', 'fast_start', 'fast_end', 'ai'] as const;
export type ReminderKind = (typeof reminderKinds)[number];

/** ISO weekdays: Monday is 1. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export interface Reminder {
  id: string;
  kind: ReminderKind;
  /** Which meal, for that kind alone. */
  slot: Slot | null;
  time: ClockTime;
  days: number[];
  enabled: boolean;
}

/** What a reminder asks the user to do. */
export type Habit = Slot | Exclude<ReminderKind, 'meal' | 'ai'>;

/** An `ai` reminder has none: it is only the time for a text that is written elsewhere. */
export function habitOf({ kind, slot }: Reminder): Habit | null {
  if (kind === 'ai') return null;
  return kind === 'meal' ? slot : kind;
}

export const USUAL_TIMES: Record<Habit, ClockTime> = {
  breakfast: '08:30',
  lunch: '13:00',
  dinner: '19:30',
  snack: '17:00',
  weigh_in: '07:30',
  fast_start: '20:00',
  fast_end: '12:00',
};

/** The habit's saved reminder, or the one that it starts with. */
export function reminderFor(habit: Habit, saved: readonly Reminder[]): Reminder {
  const untouched = { id: habit, time: USUAL_TIMES[habit], days: EVERY_DAY, enabled: false };
  return (
    saved.find((reminder) => habitOf(reminder) === habit) ??
    (habit === 'weigh_in' || habit === 'fast_start' || habit === 'fast_end'
      ? { ...untouched, kind: habit, slot: null }
      : { ...untouched, kind: 'meal', slot: habit })
  );
}

/** What a tap on a notification opens. A slot means Add Food for that meal. */
export type Destination = Slot | 'weight' | 'fasting' | 'today' | 'coach' | 'support';

/** One notification, with its text, for one moment. */
export interface ScheduledReminder {
  id: string;
  kind: ReminderKind | 'support';
  at: Instant;
  title: string;
  body: string;
  opens: Destination;
}
