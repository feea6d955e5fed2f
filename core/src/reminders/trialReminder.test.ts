import fc from 'fast-check';
import { clockTimeOf, DAY_MS, HOUR_MS } from '../days';
import { MAX_PENDING_COUNT } from './plan';
import { createQuietWindow } from './quietHours';
import { habits } from './reminder';
import {
  createPlan,
  createReminder,
  NIGHT,
  parseMadridWinterTime,
  planLocalTimes,
} from './testing/createPlan';

describe('the trial reminder', () => {
  const createCharge = (localTime) => ({
    firstChargeAt: parseMadridWinterTime(localTime),
    store: 'app_store',
  });

  test.each([
    ['12:45', 0, '12:45'],
    ['02:30', 0, '07:00'],
    ['23:30', 0, '21:00'],
    ['21:40', HOUR_MS, '21:00'],
  ])('of a charge at %s, with slackMs %i, is two days before at %s', (time, slackMs, expected) => {
    const trialCharge = createCharge(`2027-01-14T${time}`);
    expect(planLocalTimes({ trialCharge, slackMs })).toEqual([`2027-01-12 ${expected}`]);
  });

  test('is planned although earlier reminders exceed the pending limit', () => {
    const planned = createPlan({
      trialCharge: createCharge('2027-02-07T12:45'),
      reminders: habits.map((habit) => createReminder(habit, '15:00')),
    });
    expect([planned.length, planned.at(-1).kind]).toEqual([MAX_PENDING_COUNT, 'trial']);
  });

  test('is not repeated after an early delivery', () => {
    const now = parseMadridWinterTime('2027-01-12T21:30');
    expect(createPlan({ now, trialCharge: createCharge('2027-01-14T23:30') })).toEqual([]);
  });

  test('is delayed when new quiet hours would move it into the past', () => {
    const times = planLocalTimes({
      now: parseMadridWinterTime('2027-01-12T20:30'),
      quietHours: { ...NIGHT, startTime: '20:00' },
      trialCharge: createCharge('2027-01-14T21:00'),
      pending: [{ id: 'trial-end', at: parseMadridWinterTime('2027-01-12T21:00') }],
    });
    expect(times).toEqual(['2027-01-13 07:00']);
  });

  test('leaves at least a day to cancel, outside any quiet hours', () => {
    const clockTime = fc.integer({ min: 0, max: 1439 }).map(clockTimeOf);
    fc.assert(
      fc.property(clockTime, clockTime, clockTime, (startTime, endTime, chargeTime) => {
        const quietHours = { startTime, endTime, enabled: true };
        const trialCharge = createCharge(`2027-01-14T${chargeTime}`);
        const [{ at }] = createPlan({ quietHours, trialCharge });
        expect(trialCharge.firstChargeAt - at).toBeGreaterThan(DAY_MS);
        expect(createQuietWindow('Europe/Madrid', quietHours).isQuietAt(at)).toBe(false);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
