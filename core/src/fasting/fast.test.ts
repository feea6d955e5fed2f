import { alignEndWithStart, stateOf } from './fast';
import { findPlanByHours, presetPlan } from './plan';

const startAt = Date.parse('2027-01-06T20:00:45Z');
const pickedAt = Date.parse('2027-01-07T12:00:00Z');

test('a 16 h fast started at 20:00:45 is completed when its end is picked as 12:00', () => {
  const endAt = alignEndWithStart(pickedAt, startAt, Date.parse('2027-01-07T15:00:00Z'));
  expect(stateOf({ ...presetPlan('16_8'), startAt, endAt })).toBe('completed');
});

test('an end picked in the current minute is not moved into the future', () => {
  const now = Date.parse('2027-01-07T12:00:10Z');
  expect(alignEndWithStart(pickedAt, startAt, now)).toBe(now);
});

test.each([
  [16, '16_8'],
  [17, 'custom'],
  [23, 'omad'],
])('a goal of %d h maps to the schedule %s', (targetHours, schedule) => {
  expect(findPlanByHours(targetHours)).toEqual({ schedule, targetHours });
});
