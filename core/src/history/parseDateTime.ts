import { DAY_MS, dayOf, instantOf, isDay, MINUTE_MS, type Day, type Instant } from '../days';
import { foldText } from '../text';
import type { DateOrder } from './history';

export interface DateTime {
  date: Day;
  /** Null if the text has no time of day. */
  instant: Instant | null;
  hasUtcOffset: boolean;
}

/** An earlier day is a mistyped year or a scale whose clock was never set. */
const FIRST_DAY = '1980-01-01';
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
/** In English, Spanish, German and French. "Martes" and "mardi" are weekdays. */
const MONTH_NAMES = [
  'jan|ene',
  'feb|fev',
  'mar(?!tes|di)',
  'apr|abr|avr',
  'may|mai',
  'jun|juin',
  'jul|juil',
  'aug|ago|aou',
  'sep',
  'oct|okt',
  'nov',
  'dec|dic|dez',
].map((prefixes) => new RegExp(`\\b(${prefixes})`));
const TIME =
  /(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d{2}):?(\d{2})?)?/;
const YEAR_LAST_DATE = /^\D*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2,4}(?![\d:])/;

/** Lists the orders in which `text` can be a date. Empty if the order makes no difference. */
export function listDateOrders(text: string): DateOrder[] {
  const [, first = 0, second = 0] = YEAR_LAST_DATE.exec(text)?.map(Number) ?? [];
  if (first === second || (first > 12 && second > 12)) return [];
  if (first > 12) return ['dmy'];
  return second > 12 ? ['mdy'] : ['dmy', 'mdy'];
}

export const isTimeOnly = (text: string) => /^\d{1,2}:\d{2}/.test(text);

/** Returns the year, the month and the day, in that order. */
function splitDate(text: string, order: DateOrder) {
  const numbers = /^(\d{4})(\d{2})(\d{2})$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const namedMonth = MONTH_NAMES.findIndex((name) => name.test(text)) + 1;
  if (numbers.length !== (namedMonth ? 2 : 3)) return [];
  if (namedMonth) {
    const month = String(namedMonth);
    return first.length === 4 ? [first, month, second] : [second, month, first];
  }
  if (first.length === 4) return numbers;
  return order === 'dmy' ? [third, second, first] : [third, first, second];
}

/** A spreadsheet's unformatted date is a number of days since its epoch. */
function expandSerialDate(text: string) {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return text;
  const days = Number(text.replace(',', '.'));
  const seconds = Math.round((days * DAY_MS) / 1000);
  const isoText = new Date(SPREADSHEET_EPOCH + seconds * 1000).toISOString();
  return isoText.slice(0, Number.isInteger(days) ? 10 : 19);
}

function parseDay(text: string, order: DateOrder): Day | null {
  const [year = '', month = '', dayOfMonth = ''] = splitDate(text, order);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

function parseTime(match: RegExpExecArray) {
  const [, hour, minute, second = 0, meridiem, utc, sign, offsetHour = 0, offsetMinute = 0] = match;
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  const offset = (Number(offsetHour) * 60 + Number(offsetMinute)) * (sign === '-' ? -1 : 1);
  return {
    minutes: hours * 60 + Number(minute),
    milliseconds: Number(second) * 1000,
    offsetMinutes: utc || sign ? offset : null,
  };
}

/** A time without a UTC offset is read in `timeZone`, and a time in UTC is dated in it. */
export function parseDateTime(cell: string, order: DateOrder, timeZone: string): DateTime | null {
  const text = expandSerialDate(foldText(cell));
  const timeMatch = TIME.exec(text);
  const date = parseDay(text.slice(0, timeMatch?.index).trim(), order);
  if (!date || date < FIRST_DAY) return null;
  if (!timeMatch) return { date, instant: null, hasUtcOffset: false };

  const time = parseTime(timeMatch);
  if (!time) return null;
  const { minutes, milliseconds, offsetMinutes } = time;
  if (offsetMinutes === null) {
    const instant = instantOf(date, minutes, timeZone) + milliseconds;
    return { date, instant, hasUtcOffset: false };
  }
  const instant = Date.parse(date) + (minutes - offsetMinutes) * MINUTE_MS + milliseconds;
  const localDate = offsetMinutes === 0 ? dayOf(instant, timeZone) : date;
  return { date: localDate, instant, hasUtcOffset: true };
}

/** Replaces any time of day in `dateCell`, since a spreadsheet may add midnight to a date. */
export const joinDateAndTime = (dateCell: string, timeCell: string) =>
  isTimeOnly(timeCell)
    ? `${expandSerialDate(foldText(dateCell)).replace(TIME, '')} ${timeCell}`
    : dateCell;
