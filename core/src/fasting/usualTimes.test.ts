import { HOUR_MS } from '../days';
import { findUsualFastTimes } from './usualTimes';

function createFast(startTime, hours = 16) {
  const startAt = Date.parse(`2027-01-05T${startTime}:00Z`);
  return { targetHours: 16, startAt, endAt: startAt + hours * HOUR_MS, timeZone: 'UTC' };
}

test('finds the middle of start times on both sides of midnight', () => {
  const fasts = ['23:30', '23:50', '00:20'].map((time) => createFast(time));
  expect(findUsualFastTimes(fasts)).toEqual({ start: '23:50', end: '15:50' });
});

test('requires three completed fasts', () => {
  const fasts = [createFast('20:00'), createFast('20:00'), createFast('20:00', 2)];
  expect(findUsualFastTimes(fasts)).toBeNull();
});
