import {
  clockTimeOf,
  dayOf,
  daysBetween,
  MINUTE_MS,
  wallClock,
  type Day,
  type Instant,
} from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import { capitalise } from '@mesura/core/text';
import { common as english } from '../en/common';
import { common as spanish } from '../es/common';
import { formatDay, type DayStyle } from './formatDay';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function createDateFormats(language: Language, timeZone: string, today: Day) {
  const labels = { en: english, es: spanish }[language];

  const day = (value: Day, style: DayStyle = 'medium') => formatDay(value, style, language, today);
  const relativeDay = (value: Day, style?: DayStyle) =>
    [labels.yesterday, labels.today, labels.tomorrow][daysBetween(today, value) + 1] ??
    capitalise(day(value, style));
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
      return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)} min`;
    },
    /** "3:36:00", or "3:36" without the seconds. From 100 hours, only the hours: "120 h". */
    timer(ms: number, withSeconds = true) {
      const seconds = Math.floor(Math.max(0, ms) / 1000);
      const hours = Math.floor(seconds / 3600);
      if (hours >= 100) return `${hours} h`;
      const start = `${hours}:${padTwoDigits(Math.floor(seconds / 60) % 60)}`;
      return withSeconds ? `${start}:${padTwoDigits(seconds % 60)}` : start;
    },
  };
}
