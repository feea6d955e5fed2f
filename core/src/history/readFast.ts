import { addDays, DAY_MS, HOUR_MS, type Day, type Instant } from '../days';
import { isWithin, type Range } from '../numbers';
import type { HistoryFast, RowSkipCause } from './history';
import { isTimeOnly, joinDateAndTime } from './parseDateTime';
import type { RowReader } from './rowReader';

const DURATION_HOURS_RANGE: Range = { min: 0, max: 60 * 24 };

/** An end without a date falls on the day that best fits the duration, or else follows the start. */
function readEndInstant(row: RowReader, startDate: Day, startAt: Instant) {
  const text = row.readText('end');
  if (!isTimeOnly(text)) return row.parseDateTime(text)?.instant;

  const parseEnd = (dayCount: number) =>
    row.parseDateTime(joinDateAndTime(addDays(startDate, dayCount), text))?.instant;
  const sameDayEndAt = parseEnd(0);
  const hours = row.readNumber('hours', 'h');
  if (!sameDayEndAt || !isWithin(hours ?? 0, DURATION_HOURS_RANGE)) return null;
  if (hours === null) return sameDayEndAt > startAt ? sameDayEndAt : parseEnd(1);
  return parseEnd(Math.round((startAt + hours * HOUR_MS - sameDayEndAt) / DAY_MS));
}

export function readFast(row: RowReader, now: Instant): HistoryFast | RowSkipCause {
  const startText = row.readText('start');
  const start = row.parseDateTime(
    isTimeOnly(startText) ? joinDateAndTime(row.readText('date'), startText) : startText,
  );
  if (!start?.instant) return 'invalidDate';
  if (!row.readText('end')) return 'unfinishedFast';

  const { date, instant: startAt, hasUtcOffset } = start;
  const endAt = readEndInstant(row, date, startAt);
  if (!endAt || endAt < startAt) return 'invalidDate';
  if (endAt > now) return 'futureDate';
  return { startAt, endAt, hasUtcOffset, goalHours: row.readNumber('goalHours', 'h') || null };
}
