import { MINUTE_MS, minutesOf, wallClock, type ClockTime, type Instant } from '../days';

export interface QuietHours {
  startTime: ClockTime;
  endTime: ClockTime;
  enabled: boolean;
}

export const DEFAULT_QUIET_HOURS: QuietHours = {
  startTime: '22:00',
  endTime: '07:00',
  enabled: true,
};

export const DAY_MINUTES = 24 * 60;
/** Every time zone changes its offset on a multiple of 15 minutes. */
const OFFSET_CHANGE_MINUTES = 15;

const countMinutesUntil = (from: number, to: number) => (to - from + DAY_MINUTES) % DAY_MINUTES;

/** Returns 0 when quiet hours are disabled or `startTime` equals `endTime`. */
export const countQuietMinutes = ({ startTime, endTime, enabled }: QuietHours) =>
  enabled ? countMinutesUntil(minutesOf(startTime), minutesOf(endTime)) : 0;

/** `startTime` is inclusive and `endTime` is exclusive. `minutes` counts from midnight. */
export const isQuietTime = (minutes: number, quietHours: QuietHours) =>
  countMinutesUntil(minutesOf(quietHours.startTime), minutes) < countQuietMinutes(quietHours);

/** Applies quiet hours to instants in `timeZone`. */
export function createQuietWindow(timeZone: string, quietHours: QuietHours) {
  // Steps forward instead of converting the boundary time, which DST can skip or repeat.
  function findFirstInstant(isQuiet: boolean, from: Instant, until: Instant): Instant {
    const boundary = minutesOf(isQuiet ? quietHours.startTime : quietHours.endTime);
    let at = from;
    while (at < until) {
      const { minutes } = wallClock(at, timeZone);
      if (isQuietTime(minutes, quietHours) === isQuiet) return at;
      const maxStep = OFFSET_CHANGE_MINUTES - (minutes % OFFSET_CHANGE_MINUTES);
      at += Math.min(countMinutesUntil(minutes, boundary), maxStep) * MINUTE_MS - (at % MINUTE_MS);
    }
    return until;
  }

  return {
    isQuietAt: (at: Instant) => isQuietTime(wallClock(at, timeZone).minutes, quietHours),
    /** Returns `from` if it is outside the window, and otherwise the end of the window. */
    findEnd: (from: Instant) => findFirstInstant(false, from, Infinity),
    /** Returns the first quiet instant in the range, or `until` if there is none. */
    findStart: (from: Instant, until: Instant) =>
      countQuietMinutes(quietHours) === 0 ? until : findFirstInstant(true, from, until),
  };
}
