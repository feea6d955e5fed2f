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
/** Every zone changes its clocks on a quarter of an hour. */
const CLOCK_CHANGE_STEP = 15;

const minutesUntil = (from: number, to: number) => (to - from + DAY_MINUTES) % DAY_MINUTES;

/** Equal times mean no window. */
export const quietMinutes = ({ startTime, endTime, enabled }: QuietHours) =>
  enabled ? minutesUntil(minutesOf(startTime), minutesOf(endTime)) : 0;

/** The start is inside the window and the end is outside. `minutes` counts from midnight. */
export const isQuietTime = (minutes: number, quiet: QuietHours) =>
  minutesUntil(minutesOf(quiet.startTime), minutes) < quietMinutes(quiet);

/** Quiet hours as they fall in one time zone. */
export function quietHoursIn(timeZone: string, quiet: QuietHours) {
  // Walks forward instead of converting the edge's time, which a clock change can skip or repeat.
  function seek(inside: boolean, from: Instant, until: Instant): Instant {
    const edge = minutesOf(inside ? quiet.startTime : quiet.endTime);
    let at = from;
    while (at < until) {
      const { minutes } = wallClock(at, timeZone);
      if (isQuietTime(minutes, quiet) === inside) return at;
      const toNextStep = CLOCK_CHANGE_STEP - (minutes % CLOCK_CHANGE_STEP);
      at += Math.min(minutesUntil(minutes, edge), toNextStep) * MINUTE_MS - (at % MINUTE_MS);
    }
    return until;
  }

  return {
    covers: (at: Instant) => isQuietTime(wallClock(at, timeZone).minutes, quiet),
    /** The moment itself if it is outside the window, and otherwise the window's end. */
    endAfter: (from: Instant) => seek(false, from, Infinity),
    /** The first quiet moment between the two, or `until` if there is none. */
    startBetween: (from: Instant, until: Instant) => seek(true, from, until),
  };
}
