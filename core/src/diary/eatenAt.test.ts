import { findEatenAt, fitTimeToSlot, getEntryPlacement } from './eatenAt';

const parseTime = (time) => Date.parse(`2027-01-07T${time}Z`);
const buildTimes = (slot, loggedTime, overrides = {}) => ({
  date: '2027-01-07',
  slot,
  loggedAt: parseTime(loggedTime),
  eatenAt: null,
  ...overrides,
});

test.each([
  ['breakfast', '12:30'],
  ['lunch', '15:45'],
  ['dinner', '00:30'],
  ['snack', '23:59'],
])('%s logged at %s was eaten then', (slot, time) => {
  expect(findEatenAt(buildTimes(slot, time), 'UTC')).toBe(parseTime(time));
});

test.each([
  ['breakfast', '21:30'],
  ['lunch', '21:30'],
  ['dinner', '09:00'],
])('%s logged at %s has no known time', (slot, time) => {
  expect(findEatenAt(buildTimes(slot, time), 'UTC')).toBeNull();
});

test('an entry logged for another day has no known time', () => {
  expect(findEatenAt(buildTimes('lunch', '13:00', { date: '2027-01-06' }), 'UTC')).toBeNull();
});

test('a given time is used even if it is unusual for the slot', () => {
  const eatenAt = parseTime('20:00');
  expect(findEatenAt(buildTimes('breakfast', '21:30', { eatenAt }), 'UTC')).toBe(eatenAt);
});

test("an unknown time is shown as the slot's default in the user's language", () => {
  expect(getEntryPlacement(buildTimes('lunch', '21:30'), 'UTC', 'es').time).toBe('14:00');
});

test.each([
  ['breakfast', '08:30'],
  ['snack', '21:30'],
])('changing a 21:30 meal to %s sets its time to %s', (slot, expectedTime) => {
  expect(fitTimeToSlot('21:30', slot, 'en')).toBe(expectedTime);
});
