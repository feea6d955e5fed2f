import fc from 'fast-check';
import { addDays, dayOf, instantOf, isDay, mondayOf, nextMidnight, wallClock } from './days';

test('just after and just before midnight in Los Angeles are the same day', () => {
  expect(dayOf(Date.parse('2027-01-07T00:10-08:00'), 'America/Los_Angeles')).toBe('2027-01-07');
  expect(dayOf(Date.parse('2027-01-07T23:30-08:00'), 'America/Los_Angeles')).toBe('2027-01-07');
});

test('day arithmetic crosses months, years and leap days', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  expect(['2027-02-29', '2027-1-7', 'soon', '2027-01-07'].filter(isDay)).toEqual(['2027-01-07']);
});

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
