import { daysBetween, weekdayOf, yearOf, type Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { Region } from '@mesura/core/region';
import { capitalise } from '@mesura/core/text';

// Intl's date patterns differ between iOS and Android, and it has none for a pair such as en-MX.
const WEEKDAY_NAMES = {
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
  es: 'lunes martes miércoles jueves viernes sábado domingo'.split(' '),
};
const MONTH_NAMES = {
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
    ' ',
  ),
};
const LONG_DATE_SEPARATORS = { en: ' ', es: ' de ' };
/** Includes the regions that write year, month, day. */
const MONTH_FIRST_REGIONS = 'AS CA CN GU HU JP KR LT MH MN MP PH PR TW UM US VI'.split(' ');
const ABBREVIATION_LENGTH = 3;
const RECENT_DAY_COUNT = 90;

export type DayStyle =
  | 'full'
  | 'long'
  | 'medium'
  | 'mediumWithoutYear'
  | 'short'
  | 'weekday'
  | 'weekdayLong'
  | 'monthName'
  | 'month'
  | 'monthLong';

export interface DayFormatOptions {
  language: Language;
  region: Region;
  today: Day;
}

/** A date omits the year of `today`. An abbreviated one also omits the year of a recent day. */
export function formatDay(
  day: Day,
  style: DayStyle,
  { language, region, today }: DayFormatOptions,
): string {
  const dayOfMonth = Number(day.slice(8));
  const month = MONTH_NAMES[language][Number(day.slice(5, 7)) - 1] ?? '';
  const weekday = WEEKDAY_NAMES[language][weekdayOf(day) - 1] ?? '';
  const shortMonth = month.slice(0, ABBREVIATION_LENGTH);
  const shortWeekday = weekday.slice(0, ABBREVIATION_LENGTH);
  const optionalYear = yearOf(day) === yearOf(today) ? [] : [yearOf(day)];
  const isRecent = day <= today && daysBetween(day, today) < RECENT_DAY_COUNT;
  // Spanish puts the day before a month's name in every region, including the United States.
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(region.code ?? '');
  const joinDate = (monthName: string, years: number[], separator = ' ') =>
    isMonthFirst
      ? [`${monthName} ${dayOfMonth}`, ...years].join(', ')
      : [dayOfMonth, monthName, ...years].join(separator);
  const longDate = joinDate(month, optionalYear, LONG_DATE_SEPARATORS[language]);
  const shortDate = joinDate(shortMonth, isRecent ? [] : optionalYear);
  const weekdayPrefix = isMonthFirst ? `${shortWeekday},` : shortWeekday;

  const textByStyle = {
    full: capitalise(`${weekday}, ${longDate}`),
    long: longDate,
    medium: `${weekdayPrefix} ${shortDate}`,
    mediumWithoutYear: `${weekdayPrefix} ${joinDate(shortMonth, [])}`,
    short: shortDate,
    weekday: shortWeekday,
    weekdayLong: weekday,
    monthName: month,
    month: `${shortMonth} ${yearOf(day)}`,
    monthLong: capitalise([month, yearOf(day)].join(LONG_DATE_SEPARATORS[language])),
  };
  return textByStyle[style];
}
