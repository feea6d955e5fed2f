import {
  applySteppedGrams,
  applyTypedAmount,
  applyUnit,
  chooseUnit,
  computeQuantity,
  findHouseholdAmount,
  formatCount,
  getQuantityRule,
  getStepRule,
} from './amounts';
import { FLUID_OUNCE, GRAM, MILLILITRE, OUNCE, UNWEIGHED_PORTION } from './amountUnits';

const cup = { measure: 'cup', grams: 158 };
const tablespoon = { measure: 'tbsp', grams: 10 };
const taco = { measure: 'piece', grams: 85 };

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
  [118, GRAM, 1, 130],
  [30, GRAM, -1, 25],
  [5, GRAM, -1, 1],
  [1, GRAM, 1, 5],
  [4995, GRAM, 1, 5000],
  [158, cup, 1, 237],
  [79, cup, -1, 79],
  [60, tablespoon, 1, 70],
  [85, taco, 1, 170],
  [255, taco, -1, 170],
  [100, UNWEIGHED_PORTION, -1, 50],
  [200, UNWEIGHED_PORTION, 1, 300],
])('stepping %d g in %j in direction %d gives %d g', (grams, unit, direction, expectedGrams) => {
  const steppedGrams = grams + direction * getStepRule({ grams, unit }).step;
  expect(applySteppedGrams({ grams, unit }, steppedGrams).grams).toBe(expectedGrams);
});

test.each([
  ['12,5', GRAM, 12.5],
  ['12.5 g', GRAM, 12.5],
  ['1,5', cup, 237],
  ['1/2', cup, 79],
  ['4', OUNCE, 113.4],
  ['12', FLUID_OUNCE, 354.88],
])('typing "%s" with unit %j gives %d g', (typedText, unit, grams) => {
  expect(applyTypedAmount({ grams: 100, unit }, typedText)).toEqual({ grams, unit, typedText });
});

test.each([
  ['', GRAM, 'empty'],
  ['0', GRAM, 'outOfRange'],
  ['5001', GRAM, 'outOfRange'],
  ['40', cup, 'outOfRange'],
  ['1.200', GRAM, 'ambiguous'],
])('typing "%s" with unit %j sets problem %s and keeps the grams', (typedText, unit, problem) => {
  expect(applyTypedAmount({ grams: 100, unit }, typedText)).toMatchObject({ grams: 100, problem });
});

test.each([GRAM, OUNCE, FLUID_OUNCE, cup])('the limits shown for %j are accepted', (unit) => {
  for (const limit of Object.values(getQuantityRule(unit).range)) {
    expect(applyTypedAmount({ grams: 100, unit }, String(limit)).problem).toBeUndefined();
  }
});

test.each([
  [240, cup, 237],
  [200, cup, 158],
  [680, taco, 680],
  [200, OUNCE, 200],
])('switching %d g to unit %j gives %d g', (grams, unit, expectedGrams) => {
  expect(applyUnit({ grams, unit: GRAM }, unit).grams).toBe(expectedGrams);
});

test.each([
  [160, cup, 1],
  [200, cup, 1.27],
  [140, OUNCE, 4.9],
  [354.88, FLUID_OUNCE, 12],
])('%d g in %j has the quantity %d', (grams, unit, expected) => {
  expect(computeQuantity({ grams, unit })).toBe(expected);
});

test.each([
  [{ grams: 158 }, false, 'metric', cup],
  [{ grams: 158, unit: GRAM }, false, 'imperial', GRAM],
  [{ grams: 200 }, false, 'imperial', OUNCE],
  [{ grams: 200 }, true, 'metric', MILLILITRE],
  [{ grams: 200, unweighed: true }, false, 'metric', UNWEIGHED_PORTION],
])('chooseUnit for %j with isLiquid %s in %s', (portion, isLiquid, unitSystem, expected) => {
  expect(chooseUnit(portion, { portions: [cup], isLiquid }, unitSystem)).toEqual(expected);
});
