import { clockTimeOf, wallClock, type ClockTime } from '../days';
import { sum } from '../numbers';
import { DAY_MINUTES } from '../reminders/quietHours';
import { stateOf, type Fast } from './fast';

const MIN_FAST_COUNT = 3;

function computeClockDistance(first: number, second: number) {
  const difference = Math.abs(first - second);
  return Math.min(difference, DAY_MINUTES - difference);
}

/** The medoid on the clock face, because a median is wrong for times on both sides of midnight. */
function findTypicalTime(minutes: number[]): ClockTime {
  const sumDistances = (candidate: number) =>
    sum(minutes.map((other) => computeClockDistance(candidate, other)));
  return clockTimeOf(
    minutes.reduce((best, candidate) =>
      sumDistances(candidate) < sumDistances(best) ? candidate : best,
    ),
  );
}

/** Returns when the completed `fasts` typically start and end, or `null` if there are too few. */
export function findUsualFastTimes(fasts: (Fast & { timeZone: string })[]) {
  const times = fasts.flatMap(({ timeZone, ...fast }) =>
    fast.endAt !== null && stateOf(fast) === 'completed'
      ? { start: wallClock(fast.startAt, timeZone), end: wallClock(fast.endAt, timeZone) }
      : [],
  );
  if (times.length < MIN_FAST_COUNT) return null;
  return {
    start: findTypicalTime(times.map(({ start }) => start.minutes)),
    end: findTypicalTime(times.map(({ end }) => end.minutes)),
  };
}
