import { minutesOf, type ClockTime } from '../days';
import type { Language } from '../language';
import type { Slot } from '../nutrition';

type Timetable<Part> = readonly (readonly [from: ClockTime, part: Part])[];

const partAt = <Part>(timetable: Timetable<Part>, minutes: number) =>
  timetable.findLast(([from]) => minutesOf(from) <= minutes)?.[1];

// Spain and Latin America have lunch and dinner later.
const SLOT_TIMES: Record<Language, Timetable<Slot>> = {
  en: [
    ['04:00', 'breakfast'],
    ['11:00', 'lunch'],
    ['15:30', 'snack'],
    ['17:30', 'dinner'],
    ['22:30', 'snack'],
  ],
  es: [
    ['04:00', 'breakfast'],
    ['12:00', 'lunch'],
    ['16:30', 'snack'],
    ['19:00', 'dinner'],
  ],
};

/** The meal that people are most likely logging that many minutes after midnight. */
export const slotAt = (minutes: number, language: Language): Slot =>
  partAt(SLOT_TIMES[language], minutes) ?? 'snack';

export type DayPart = 'morning' | 'afternoon' | 'evening';

export const dayPartAt = (minutes: number, language: Language): DayPart =>
  partAt<DayPart>(
    [
      ['05:00', 'morning'],
      ['12:00', 'afternoon'],
      [language === 'es' ? '20:00' : '18:00', 'evening'],
    ],
    minutes,
  ) ?? 'evening';
