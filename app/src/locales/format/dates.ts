import {
  clockTimeOf,
  dayOf,
  daysBetween,
  MINUTE_MS,
  wallClock,
  yearOf,
  type Day,
  type Instant,
} from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import moment from 'moment';
import 'moment/locale/es';
import { common as english } from '../en/common';
import { common as spanish } from '../es/common';

// Loading a locale also makes it the default.
moment.locale('en');

/** Each style without and with the year, which is written only for other years. */
const PATTERNS = {
  en: {
    full: ['dddd, D MMMM', 'dddd, D MMMM YYYY'],
    long: ['D MMMM', 'D MMMM YYYY'],
    medium: ['ddd D MMM', 'ddd D MMM YYYY'],
    short: ['D MMM', 'D MMM YYYY'],
    weekday: ['ddd', 'ddd'],
    weekdayLong: ['dddd', 'dddd'],
    month: ['MMM YYYY', 'MMM YYYY'],
  },
  es: {
    full: ['dddd, D [de] MMMM', 'dddd, LL'],
    long: ['D [de] MMMM', 'LL'],
  },
} as const;
export type DayStyle = keyof typeof PATTERNS.en;

const twoDigits = (value: number) => String(value).padStart(2, '0');
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function dateFormats(language: Language, timeZone: string, today: Day) {
  const patterns = { ...PATTERNS.en, ...PATTERNS[language] };
  const words = { en: english, es: spanish }[language];

  function day(value: Day, style: DayStyle = 'medium') {
    const pattern = patterns[style][yearOf(value) === yearOf(today) ? 0 : 1];
    const text = moment.utc(value).locale(language).format(pattern).replaceAll('.', '');
    return style === 'full' ? capitalised(text) : text;
  }
  const relativeDay = (value: Day, style?: DayStyle) =>
    [words.yesterday, words.today, words.tomorrow][daysBetween(today, value) + 1] ??
    capitalised(day(value, style));
  const time = (instant: Instant) => clockTimeOf(wallClock(instant, timeZone).minutes);

  return {
    day,
    relativeDay,
    time,
    dayAndTime: (instant: Instant, style?: DayStyle) =>
      `${relativeDay(dayOf(instant, timeZone), style)} ${time(instant)}`,
    /** "16 h 05 min", "16 h" or "45 min". */
    duration(ms: number) {
      const total = Math.floor(Math.max(0, ms) / MINUTE_MS);
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return `${minutes} min`;
      return minutes === 0 ? `${hours} h` : `${hours} h ${twoDigits(minutes)} min`;
    },
    /** "3:36:00", or "3:36" without the seconds. */
    timer(ms: number, withSeconds = true) {
      const seconds = Math.floor(Math.max(0, ms) / 1000);
      const start = `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}`;
      return withSeconds ? `${start}:${twoDigits(seconds % 60)}` : start;
    },
  };
}
