import fc from 'fast-check';
import {
  addDays,
  clockTimeOf,
  DAY_MS,
  dayOf,
  getWeekStart,
  HOUR_MS,
  instantOf,
  isDay,
  nextMidnight,
  wallClock,
} from './days';

test('just after and just before midnight in Los Angeles are the same day', () => {
  expect(dayOf(Date.parse('2027-01-07T00:10-08:00'), 'America/Los_Angeles')).toBe('2027-01-07');
  expect(dayOf(Date.parse('2027-01-07T23:30-08:00'), 'America/Los_Angeles')).toBe('2027-01-07');
});

test('day arithmetic crosses months, years and leap days', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(['2027-02-29', '2027-1-7', 'soon', '2027-01-07'].filter(isDay)).toEqual(['2027-01-07']);
});

test.each([
  [1, '2026-12-28'],
  [6, '2027-01-02'],
  [7, '2027-01-03'],
])(
  'with first weekday %d, the week of Sunday 2027-01-03 starts on %s',
  (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-03', firstWeekday)).toBe(expected);
  },
);

test('a skipped time moves forward and a repeated one is its first occurrence', () => {
  expect(instantOf('2027-03-28', 150, 'Europe/Madrid')).toBe(Date.parse('2027-03-28T03:30+02:00'));
  expect(instantOf('2027-10-31', 150, 'Europe/Madrid')).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

test('the next midnight is the first instant of the next day in any zone', () => {
  const zones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const { day } = wallClock(instant, zone);
      const midnight = nextMidnight(instant, zone);
      expect([dayOf(midnight - 1, zone), dayOf(midnight, zone)]).toEqual([day, addDays(day, 1)]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Europe/Madrid', '2027-03-28T01:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['America/St_Johns', '2010-03-14T03:31Z'],
  ['America/Recife', '2000-10-15T02:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'],
])('wallClock equals Intl around the offset change in %s at %s', (timeZone, changeTime) => {
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  for (const distanceMs of [-8 * DAY_MS, -3 * DAY_MS, -HOUR_MS, -1, 0, HOUR_MS, 3 * DAY_MS]) {
    const instant = Date.parse(changeTime) + distanceMs;
    const { day, minutes } = wallClock(instant, timeZone);
    expect(`${day} ${clockTimeOf(minutes)}`).toBe(intl.format(instant));
  }
});
