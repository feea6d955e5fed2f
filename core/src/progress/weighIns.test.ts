import { addDays } from '../days';
import { isSuspiciousReading } from './weighIns';

const TODAY = '2027-01-07';
const createWeighIn = (kg, daysAgo = 0) => ({ date: addDays(TODAY, -daysAgo), kg });

test.each([
  [83, 0, false],
  [78, 1, true],
  [58, 0, true],
  [110, 1, true],
  [74, 90, false],
  [58, 900, true],
])('for %d kg, %d days after 85 kg, isSuspiciousReading is %s', (kg, daysAgo, expected) => {
  expect(isSuspiciousReading(createWeighIn(kg), [createWeighIn(85, daysAgo)])).toBe(expected);
});

test('a first reading is not suspicious', () => {
  expect(isSuspiciousReading(createWeighIn(58), [])).toBe(false);
});

test('a mistyped weigh-in does not make the next reading suspicious', () => {
  const weighIns = [createWeighIn(85, 2), createWeighIn(58, 1)];
  expect(isSuspiciousReading(createWeighIn(85), weighIns)).toBe(false);
});
