/** A calendar day as `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export type Day = string;
/** Milliseconds since the epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** The bounds of a plausible instant. */
export const MIN_INSTANT: Instant = Date.UTC(2000, 0);
export const MAX_INSTANT: Instant = Date.UTC(2200, 0);

const utcMidnight = (day: Day) => Date.parse(`${day}T00:00:00Z`);
const utcDay = (instant: Instant): Day => new Date(instant).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  const midnight = utcMidnight(text);
  return !Number.isNaN(midnight) && utcDay(midnight) === text;
}

export const addDays = (day: Day, count: number): Day => utcDay(utcMidnight(day) + count * DAY_MS);
export const daysBetween = (from: Day, to: Day) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
export const yearOf = (day: Day) => Number(day.slice(0, 4));
/** ISO weekday: Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day) => new Date(utcMidnight(day)).getUTCDay() || 7;
export const getWeekStart = (day: Day, firstWeekday: number): Day =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

// Building a formatter costs far more than using one.
const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

function zoneFormatter(timeZone: string) {
  const key = timeZone.toLowerCase();
  let formatter = zoneFormatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zoneFormatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneFormatter(name);
    return true;
  } catch {
    return false;
  }
}

function readZoneOffsetMs(instant: Instant, timeZone: string): number {
  const parts = zoneFormatter(timeZone).formatToParts(instant);
  const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
  // With hour12 off, some engines write midnight as 24.
  const hour = part('hour') % 24;
  const wall = Date.UTC(part('year'), part('month') - 1, part('day'), hour, part('minute'));
  return wall - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** About 5.7 days. No zone changes its offset and changes it back within this interval. */
const OFFSET_SAMPLE_INTERVAL_MS = 2 ** 13 * MINUTE_MS;
const sampledOffsetsByZone = new Map<string, Map<Instant, number>>();

function sampleZoneOffsetMs(instant: Instant, timeZone: string): number {
  const key = timeZone.toLowerCase();
  const offsets = sampledOffsetsByZone.get(key) ?? new Map<Instant, number>();
  let offset = offsets.get(instant);
  if (offset === undefined) {
    offset = readZoneOffsetMs(instant, timeZone);
    sampledOffsetsByZone.set(key, offsets.set(instant, offset));
  }
  return offset;
}

/**
 * On Hermes each `formatToParts` is a synchronous native call, so offsets come from cached samples.
 * An interval that contains an offset change is bisected towards `instant`.
 */
function getZoneOffsetMs(instant: Instant, timeZone: string): number {
  let length = OFFSET_SAMPLE_INTERVAL_MS;
  let start = Math.floor(instant / length) * length;
  while (
    length > MINUTE_MS &&
    sampleZoneOffsetMs(start, timeZone) !== sampleZoneOffsetMs(start + length, timeZone)
  ) {
    length /= 2;
    if (instant >= start + length) start += length;
  }
  return sampleZoneOffsetMs(start, timeZone);
}

/** What a calendar and a clock in that zone show; `minutes` counts from midnight. */
export function wallClock(instant: Instant, timeZone: string): { day: Day; minutes: number } {
  const wall = instant + getZoneOffsetMs(instant, timeZone);
  const day = utcDay(wall);
  return { day, minutes: Math.floor((wall - utcMidnight(day)) / MINUTE_MS) };
}

export const dayOf = (instant: Instant, timeZone: string): Day => wallClock(instant, timeZone).day;

/** The local day as a count of days since 1970-01-01. Much cheaper than `dayOf` over a long history. */
export const getDayNumber = (instant: Instant, timeZone: string) =>
  Math.floor((instant + getZoneOffsetMs(instant, timeZone)) / DAY_MS);

export const convertDayNumber = (dayNumber: number): Day => utcDay(dayNumber * DAY_MS);

/** When clocks change, a repeated time means its first occurrence and a skipped one moves forward. */
export function instantOf(day: Day, minutes: number, timeZone: string): Instant {
  const wall = utcMidnight(day) + minutes * MINUTE_MS;
  const before = wall - getZoneOffsetMs(wall - DAY_MS, timeZone);
  const after = wall - getZoneOffsetMs(wall + DAY_MS, timeZone);
  if (before === after) return before;
  return [before, after].find((each) => each + getZoneOffsetMs(each, timeZone) === wall) ?? before;
}

export const nextMidnight = (instant: Instant, timeZone: string): Instant =>
  instantOf(addDays(dayOf(instant, timeZone), 1), 0, timeZone);

/** A time of day as `HH:mm`. */
export type ClockTime = string;

export const minutesOf = (time: ClockTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const clockTimeOf = (minutes: number): ClockTime =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
