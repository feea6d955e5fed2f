import { HOUR_MS } from '@mesura/core/days';
import fc from 'fast-check';
import { currentDay, type AllowanceDay } from './day';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'UTC',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
];
const request = fc.record({
  delayMs: fc.nat(30 * HOUR_MS),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

test('for any sequence of time zones, resets are at least 23 hours apart', () => {
  const property = fc.property(fc.array(request, { minLength: 2, maxLength: 12 }), (requests) => {
    let now = Date.parse('2027-03-12T00:00:00Z');
    let previousDay: AllowanceDay | undefined;
    for (const { delayMs, timeZone } of requests) {
      now += delayMs;
      const day = currentDay(previousDay, new Date(now), timeZone);
      if (previousDay && day !== previousDay) {
        expect(day.endsAt.getTime() - previousDay.endsAt.getTime()).toBeGreaterThanOrEqual(
          23 * HOUR_MS,
        );
      }
      previousDay = day;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('the 23-hour day of a daylight saving change ends at local midnight', () => {
  const previousDay = currentDay(undefined, new Date('2027-03-27T12:00:00+01:00'), 'Europe/Madrid');
  const day = currentDay(previousDay, new Date('2027-03-28T12:00:00+02:00'), 'Europe/Madrid');
  expect(day.endsAt).toEqual(new Date('2027-03-29T00:00:00+02:00'));
});
