import fc from 'fast-check';
import { addDays, DAY_MS, daysFrom, HOUR_MS, instantOf, MINUTE_MS, minutesOf } from '../days';
import { computeBestStreak, computeStreak } from './streak';

const MADRID = 'Europe/Madrid';
const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';

const anyZone = fc.constantFrom(
  MADRID,
  LOS_ANGELES,
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);
// Sequences that start on these dates cross the DST transitions of both hemispheres.
const anyFirstDay = fc.constantFrom(
  '2027-03-10',
  '2027-03-24',
  '2027-04-01',
  '2027-09-01',
  '2027-09-24',
  '2027-10-29',
);
const anyMinuteOfDay = fc.nat(24 * 60 - 1);

const toInstant = (day, time, timeZone = MADRID) => instantOf(day, minutesOf(time), timeZone);
const createFast = (endAt, timeZone = MADRID, hours = 16) => ({
  startAt: endAt - hours * HOUR_MS,
  endAt,
  targetHours: Math.min(hours, 16),
  timeZone,
});

/** One fast per entry of `endMinutes` on consecutive days, newest first. `null` skips a day. */
const createDailyFasts = (firstDay, endMinutes, timeZone = MADRID) =>
  daysFrom(firstDay, endMinutes.length)
    .flatMap((day, index) =>
      endMinutes[index] === null
        ? []
        : [createFast(instantOf(day, endMinutes[index], timeZone), timeZone)],
    )
    .reverse();

const thursdayToSaturday = createDailyFasts('2027-01-07', Array(3).fill(minutesOf('12:00')));

test.each([
  ['2027-01-10', '23:59', 3],
  ['2027-01-11', '00:00', 0],
])('after three fasts up to 9 January, the streak on %s at %s is %d', (day, time, expected) => {
  expect(computeStreak(thursdayToSaturday, toInstant(day, time), MADRID)).toBe(expected);
});

describe('a fast from Saturday 20:00 to Monday 09:00 after a streak of 3', () => {
  const now = toInstant('2027-01-11', '09:00');
  const longFast = createFast(now, MADRID, 37);

  test('keeps the streak but adds nothing while active', () => {
    const fasts = [{ ...longFast, endAt: null }, ...thursdayToSaturday];
    expect(computeStreak(fasts, now, MADRID)).toBe(3);
  });

  test('does not keep the streak once its timer has run until Tuesday', () => {
    const fasts = [{ ...longFast, endAt: null }, ...thursdayToSaturday];
    expect(computeStreak(fasts, now + DAY_MS, MADRID)).toBe(0);
  });

  test('adds Sunday and Monday once completed', () => {
    expect(computeStreak([longFast, ...thursdayToSaturday], now, MADRID)).toBe(5);
  });
});

describe('OMAD', () => {
  const createOmadFast = (goalDay, goalTime, extraMinutes) => {
    const goalAt = toInstant(goalDay, goalTime);
    const endAt = goalAt + extraMinutes * MINUTE_MS;
    return { startAt: goalAt - 23 * HOUR_MS, endAt, targetHours: 23, timeZone: MADRID };
  };
  const createThreeDays = (firstDay) => [
    createOmadFast(addDays(firstDay, 2), '23:30', 35),
    createOmadFast(addDays(firstDay, 1), '23:00', 5),
    createOmadFast(firstDay, '22:30', 5),
  ];

  test.each(['2027-01-07', '2027-03-26', '2027-10-29'])(
    'from %s, a third fast that reaches its goal at 23:30 and ends at 00:05 makes a streak of 3',
    (firstDay) => {
      const fasts = createThreeDays(firstDay);
      expect(computeStreak(fasts, fasts[0].endAt, MADRID)).toBe(3);
    },
  );

  test.each([
    ['2027-01-10', '23:50'],
    ['2027-01-11', '00:10'],
  ])('a fourth fast with its goal on %s at %s makes a streak of 4', (goalDay, goalTime) => {
    const fasts = [createOmadFast(goalDay, goalTime, 0), ...createThreeDays('2027-01-07')];
    expect(computeStreak(fasts, fasts[0].endAt, MADRID)).toBe(4);
  });
});

test('a stored fast of 829 h counts only on the day of its goal', () => {
  const fast = createFast(toInstant('2027-02-20', '12:00'), MADRID, 829);
  expect(computeStreak([fast], fast.endAt, MADRID)).toBe(0);
  expect(computeBestStreak([fast])).toBe(1);
});

test('in any zone and across DST transitions, the best streak is the longest run of days', () => {
  const anyEndMinutes = fc.array(fc.option(anyMinuteOfDay, { freq: 4 }), { size: 'medium' });
  fc.assert(
    fc.property(anyZone, anyFirstDay, anyEndMinutes, (timeZone, firstDay, endMinutes) => {
      const runs = endMinutes
        .map((minutes) => (minutes === null ? ' ' : 'x'))
        .join('')
        .split(' ');
      expect(computeBestStreak(createDailyFasts(firstDay, endMinutes, timeZone))).toBe(
        Math.max(...runs.map(({ length }) => length)),
      );
    }),
    { seed: 1 },
  );
});

test('two fasts that end on the same day count once', () => {
  const fasts = [
    createFast(toInstant('2027-01-07', '23:00'), MADRID, 12),
    createFast(toInstant('2027-01-07', '08:00')),
  ];
  expect(computeStreak(fasts, toInstant('2027-01-07', '23:30'), MADRID)).toBe(1);
});

test('a date skipped by crossing the date line is not a missed day', () => {
  const fasts = [
    createFast(toInstant('2027-01-09', '12:00', SYDNEY), SYDNEY),
    createFast(toInstant('2027-01-07', '12:00', LOS_ANGELES), LOS_ANGELES),
  ];
  expect(computeStreak(fasts, fasts[0].endAt, SYDNEY)).toBe(2);
});

test('in any zone and across DST transitions, the streak is the last run of consecutive days', () => {
  const anyEndMinutes = fc.array(fc.option(anyMinuteOfDay, { freq: 8 }), {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  });
  fc.assert(
    fc.property(anyZone, anyFirstDay, anyEndMinutes, (timeZone, firstDay, endMinutes) => {
      const now = toInstant(addDays(firstDay, endMinutes.length - 1), '23:59', timeZone);
      // No fast today is not yet a missed day.
      const decidedDays = endMinutes.at(-1) === null ? endMinutes.slice(0, -1) : endMinutes;
      const expected = decidedDays.length - 1 - decidedDays.lastIndexOf(null);
      expect(computeStreak(createDailyFasts(firstDay, endMinutes, timeZone), now, timeZone)).toBe(
        expected,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('changing the current zone does not change the streak', () => {
  const anyEndMinutes = fc.array(anyMinuteOfDay, { minLength: 1 });
  fc.assert(
    fc.property(
      anyZone,
      anyZone,
      anyFirstDay,
      anyEndMinutes,
      (oldZone, newZone, firstDay, endMinutes) => {
        const fasts = createDailyFasts(firstDay, endMinutes, oldZone);
        expect(computeStreak(fasts, fasts[0].endAt + 12 * HOUR_MS, newZone)).toBe(
          endMinutes.length,
        );
      },
    ),
    { seed: 1 },
  );
});

test('a fast every 24 hours keeps the streak across a change of zone', () => {
  fc.assert(
    fc.property(
      anyZone,
      anyZone,
      anyMinuteOfDay,
      fc.integer({ min: 1, max: 9 }),
      (oldZone, newZone, minutes, travelIndex) => {
        const firstEndAt = instantOf('2027-01-04', minutes, oldZone);
        const fasts = Array.from({ length: 10 }, (_, index) =>
          createFast(firstEndAt + index * DAY_MS, index < travelIndex ? oldZone : newZone),
        ).reverse();
        // Westward travel can put two of the fasts on one date.
        expect([9, 10]).toContain(computeStreak(fasts, fasts[0].endAt, newZone));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
