import {
  applySteppedGrams,
  applyTypedAmount,
  applyUnit,
  findHouseholdAmount,
  formatCount,
  getStepRule,
} from './amounts';

const cup = { measure: 'cup', grams: 158 };
const tablespoon = { measure: 'tbsp', grams: 10 };

test.each([
  [160, { unit: cup, count: 1 }],
  [237, { unit: cup, count: 1.5 }],
  [30, { unit: tablespoon, count: 3 }],
  [200, null],
])('findHouseholdAmount maps %d g to %j', (grams, expected) => {
  expect(findHouseholdAmount(grams, [cup, tablespoon])).toEqual(expected);
});

test.each([
  [0.25, '¼'],
  [1.5, '1½'],
  [2, '2'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [{ grams: 118 }, 1, 130],
  [{ grams: 30 }, -1, 25],
  [{ grams: 5 }, -1, 1],
  [{ grams: 1 }, 1, 5],
  [{ grams: 4995 }, 1, 5000],
  [{ grams: 158, unit: cup }, 1, 237],
  [{ grams: 79, unit: cup }, -1, 79],
  [{ grams: 60, unit: tablespoon }, 1, 70],
])('stepping %j in direction %d gives %d g', (draft, direction, expectedGrams) => {
  const steppedGrams = draft.grams + direction * getStepRule(draft).step;
  expect(applySteppedGrams(draft, steppedGrams).grams).toBe(expectedGrams);
});

test.each([
  ['12,5', undefined, 12.5],
  ['12.5 g', undefined, 12.5],
  ['1,5', cup, 237],
  ['1/2', cup, 79],
])('typing "%s" with unit %j gives %d g', (typedText, unit, grams) => {
  expect(applyTypedAmount({ grams: 100, unit }, typedText)).toEqual({ grams, unit, typedText });
});

test.each([
  ['', undefined, 'empty'],
  ['0', undefined, 'outOfRange'],
  ['5001', undefined, 'outOfRange'],
  ['40', cup, 'outOfRange'],
  ['1.200', undefined, 'ambiguous'],
])('typing "%s" with unit %j sets problem %s and keeps the grams', (typedText, unit, problem) => {
  expect(applyTypedAmount({ grams: 100, unit }, typedText)).toMatchObject({ grams: 100, problem });
});

test.each([
  [240, cup, 237],
  [200, cup, 158],
  [200, undefined, 200],
])('switching %d g to unit %j gives %d g', (grams, unit, expectedGrams) => {
  expect(applyUnit({ grams }, unit).grams).toBe(expectedGrams);
});
