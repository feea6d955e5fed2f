import type { ClockTime, Instant } from '../days';
import type { Language } from '../language';
import { slots, type Slot } from '../nutrition';

export const reminderKinds = ['meal', 'weigh_in', 'fast_start', 'fast_end', 'ai'] as const;
export type ReminderKind = (typeof reminderKinds)[number];

/** ISO weekdays: Monday is 1. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export interface Reminder {
  id: string;
  kind: ReminderKind;
  /** Set only when `kind` is `meal`. */
  slot: Slot | null;
  time: ClockTime;
  days: number[];
  enabled: boolean;
}

/** What a reminder asks the user to do. */
export const habits = [...slots, 'weigh_in', 'fast_start', 'fast_end'] as const;
export type Habit = (typeof habits)[number];

/** Returns `null` for an `ai` reminder, which only holds the delivery time of generated text. */
export function getHabit({ kind, slot }: Reminder): Habit | null {
  if (kind === 'ai') return null;
  return kind === 'meal' ? slot : kind;
}

const ENGLISH_DEFAULT_TIMES: Record<Habit, ClockTime> = {
  breakfast: '08:30',
  lunch: '13:00',
  dinner: '19:30',
  snack: '17:00',
  weigh_in: '07:30',
  fast_start: '20:00',
  fast_end: '12:00',
};

export const DEFAULT_TIMES: Record<Language, Record<Habit, ClockTime>> = {
  en: ENGLISH_DEFAULT_TIMES,
  es: {
    ...ENGLISH_DEFAULT_TIMES,
    lunch: '14:00',
    dinner: '20:30',
    fast_start: '21:30',
    fast_end: '13:30',
  },
};

function createDefaultReminder(habit: Habit, language: Language): Reminder {
  const defaults = {
    id: habit,
    time: DEFAULT_TIMES[language][habit],
    days: EVERY_DAY,
    enabled: false,
  };
  switch (habit) {
    case 'weigh_in':
    case 'fast_start':
      return { ...defaults, kind: habit, slot: null };
    case 'fast_end':
      // With no weekdays it fires only at the goal of an active fast.
      return { ...defaults, kind: habit, slot: null, days: [] };
    default:
      return { ...defaults, kind: 'meal', slot: habit };
  }
}

/** Returns the saved reminder for `habit`, or a disabled default. */
export const getReminder = (habit: Habit, saved: readonly Reminder[], language: Language) =>
  saved.find((reminder) => getHabit(reminder) === habit) ?? createDefaultReminder(habit, language);

/** What a tap on a notification opens. A slot means Add Food for that meal. */
export type Destination = Slot | 'weight' | 'fasting' | 'today' | 'support' | 'subscription';

export interface NotificationText {
  title: string;
  body: string;
}

/** One notification, with its text and delivery time. */
export interface ScheduledReminder extends NotificationText {
  id: string;
  kind: ReminderKind | 'support' | 'trial';
  at: Instant;
  opens: Destination;
}
