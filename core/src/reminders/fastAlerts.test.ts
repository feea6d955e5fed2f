import { HOUR_MS, MINUTE_MS } from '../days';
import {
  createFast,
  createPlan,
  createReminder,
  GOAL_ALERT,
  NIGHT,
  parseMadridWinterTime,
} from './testing/createPlan';

describe('"Still fasting?"', () => {
  const meals = ['breakfast', 'lunch', 'dinner'].map((habit) => createReminder(habit, '13:00'));
  const planStillFasting = (startTime, overrides) =>
    createPlan({ reminders: meals, activeFast: createFast(startTime), ...overrides }).filter(
      ({ title }) => title === 'still fasting',
    );

  test('is planned once, 3 h after the goal, and opens Fasting', () => {
    expect(planStillFasting('2027-01-06T20:00')).toMatchObject([
      { at: parseMadridWinterTime('2027-01-07T15:00'), opens: 'fasting' },
    ]);
  });

  test('follows 3 h after a goal alert that quiet hours delay', () => {
    expect(planStillFasting('2027-01-07T10:00')).toMatchObject([
      { at: parseMadridWinterTime('2027-01-08T10:00') },
    ]);
  });

  test('is not repeated after its delivery', () => {
    const now = parseMadridWinterTime('2027-01-07T15:01');
    expect(planStillFasting('2027-01-06T20:00', { now, timeZone: 'Asia/Tokyo' })).toEqual([]);
  });

  test('needs a meal or fast-end reminder', () => {
    const reminders = [createReminder('weigh_in', '07:30')];
    expect(planStillFasting('2027-01-06T20:00', { reminders })).toEqual([]);
  });
});

describe('a 06:00 goal alert that is held until 07:00', () => {
  const now = parseMadridWinterTime('2027-01-08T06:30');
  const input = {
    now,
    reminders: [GOAL_ALERT],
    activeFast: createFast('2027-01-07T14:00'),
    pending: [{ id: 'fast-goal', at: parseMadridWinterTime('2027-01-08T07:00') }],
  };

  test.each([
    ['quiet hours are disabled', { quietHours: { ...NIGHT, enabled: false } }],
    ['quiet hours are shortened', { quietHours: { ...NIGHT, endTime: '06:15' } }],
    ['the zone changes', { timeZone: 'Asia/Tokyo' }],
    ['alarms are inexact', { quietHours: { ...NIGHT, enabled: false }, slackMs: HOUR_MS }],
  ])('is delivered in a minute when it is released and %s', (_, overrides) => {
    expect(createPlan({ ...input, ...overrides })).toMatchObject([
      { id: 'fast-goal', at: now + MINUTE_MS },
      { id: 'still-fasting' },
    ]);
  });

  test('is not postponed by a second plan within that minute', () => {
    const pending = [{ id: 'fast-goal', at: now + 1000 }];
    const quietHours = { ...NIGHT, enabled: false };
    expect(createPlan({ ...input, quietHours, pending })[0].at).toBe(now + 1000);
  });
});
