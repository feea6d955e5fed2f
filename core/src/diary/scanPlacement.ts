import { addDays, clockTimeOf, isDay, wallClock, type ClockTime, type Instant } from '../days';
import type { Language } from '../language';
import { DEFAULT_TIMES } from '../reminders/reminder';
import { fitTimeToSlot } from './eatenAt';
import type { Placement, TimedPlacement } from './entry';
import { slotAt } from './mealTimes';

const MAX_PHOTO_AGE_DAYS = 7;
/** EXIF's DateTimeOriginal, which is the wall time where the photo was taken. */
const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d)/;

interface ScanContext {
  now: Instant;
  timeZone: string;
  language: Language;
}

/** Returns undefined unless `exifDateTime` is valid and within the last week. */
export function findPhotoPlacement(
  exifDateTime: string | undefined,
  { now, timeZone, language }: ScanContext,
): TimedPlacement | undefined {
  const [, year, month, day, hour, minute] = EXIF_DATE_TIME.exec(exifDateTime ?? '') ?? [];
  const date = `${year}-${month}-${day}`;
  const minutes = Number(hour) * 60 + Number(minute);
  const today = wallClock(now, timeZone).day;
  if (!isDay(date) || date > today || date < addDays(today, -MAX_PHOTO_AGE_DAYS)) return undefined;
  return { date, slot: slotAt(minutes, language), time: clockTimeOf(minutes) };
}

/** Gives `target` the current time if that suits its day and slot, and else the slot's default. */
export function addDefaultTime(
  { date, slot, time }: Placement & { time?: ClockTime },
  { now, timeZone, language }: ScanContext,
): TimedPlacement {
  const { day, minutes } = wallClock(now, timeZone);
  const defaultTime =
    date === day
      ? fitTimeToSlot(clockTimeOf(minutes), slot, language)
      : DEFAULT_TIMES[language][slot];
  return { date, slot, time: time ?? defaultTime };
}
