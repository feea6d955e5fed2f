import { daysBetween, weekdayOf, yearOf, type Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import { capitalise } from '@mesura/core/text';

// Intl's date patterns differ between iOS and Android, and moment is too large to load at launch.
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
  | 'month'
  | 'monthLong';

/** A date omits the year of `today`. An abbreviated one also omits the year of a recent day. */
export function formatDay(day: Day, style: DayStyle, language: Language, today: Day): string {
  const dayOfMonth = Number(day.slice(8));
  const month = MONTH_NAMES[language][Number(day.slice(5, 7)) - 1] ?? '';
  const weekday = WEEKDAY_NAMES[language][weekdayOf(day) - 1] ?? '';
  const shortMonth = month.slice(0, ABBREVIATION_LENGTH);
  const shortWeekday = weekday.slice(0, ABBREVIATION_LENGTH);
  const optionalYear = yearOf(day) === yearOf(today) ? [] : [yearOf(day)];
  const longDate = [dayOfMonth, month, ...optionalYear].join(LONG_DATE_SEPARATORS[language]);
  const isRecent = day <= today && daysBetween(day, today) < RECENT_DAY_COUNT;
  const shortDate = [dayOfMonth, shortMonth, ...(isRecent ? [] : optionalYear)].join(' ');

  const textByStyle = {
    full: capitalise(`${weekday}, ${longDate}`),
    long: longDate,
    medium: `${shortWeekday} ${shortDate}`,
    mediumWithoutYear: `${shortWeekday} ${dayOfMonth} ${shortMonth}`,
    short: shortDate,
    weekday: shortWeekday,
    weekdayLong: weekday,
    month: `${shortMonth} ${yearOf(day)}`,
    monthLong: capitalise([month, yearOf(day)].join(LONG_DATE_SEPARATORS[language])),
  };
  return textByStyle[style];
}
