import {
  clockTimeOf,
  dayOf,
  daysBetween,
  MINUTE_MS,
  minutesOf,
  wallClock,
  type ClockTime,
  type Day,
  type Instant,
} from '@mesura/core/days';
import { capitalise } from '@mesura/core/text';
import { common as english } from '../en/common';
import { common as spanish } from '../es/common';
import { formatDay, type DayFormatOptions, type DayStyle } from './formatDay';

const DAY_PERIODS = { en: { am: 'AM', pm: 'PM' }, es: { am: 'a.m.', pm: 'p.m.' } };

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

function formatDuration(ms: number, minutesSuffix: string) {
  const total = Math.floor(Math.max(0, ms) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}${minutesSuffix}`;
}

export function createDateFormats(options: DayFormatOptions & { timeZone: string }) {
  const { language, region, timeZone, today } = options;
  const labels = { en: english, es: spanish }[language];

  const day = (value: Day, style: DayStyle = 'medium') => formatDay(value, style, options);
  const relativeDay = (value: Day, style?: DayStyle) =>
    [labels.yesterday, labels.today, labels.tomorrow][daysBetween(today, value) + 1] ??
    capitalise(day(value, style));

  function formatTwelveHourTime(hour: number, minutesSuffix = '') {
    const period = DAY_PERIODS[language][hour % 24 < 12 ? 'am' : 'pm'];
    return `${hour % 12 || 12}${minutesSuffix}\u00a0${period}`;
  }
  const formatMinutes = (minutes: number) =>
    region.uses24HourClock
      ? clockTimeOf(minutes)
      : formatTwelveHourTime(Math.floor(minutes / 60), `:${padTwoDigits(minutes % 60)}`);
  const time = (instant: Instant) => formatMinutes(wallClock(instant, timeZone).minutes);

  return {
    day,
    relativeDay,
    time,
    clockTime: (value: ClockTime) => formatMinutes(minutesOf(value)),
    /** "18" or "6 PM", for a `value` from 0 to 24. */
    hour: (value: number) =>
      region.uses24HourClock ? padTwoDigits(value) : formatTwelveHourTime(value),
    dayAndTime: (instant: Instant, style?: DayStyle) =>
      `${relativeDay(dayOf(instant, timeZone), style)} ${time(instant)}`,
    /** "16 h 05 min", "16 h" or "45 min". */
    duration: (ms: number) => formatDuration(ms, ' min'),
    /** "16 h 05", "16 h" or "45 min". */
    shortDuration: (ms: number) => formatDuration(ms, ''),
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
