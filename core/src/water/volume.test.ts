import { isWithin, sum } from '../numbers';
import { parseNumber } from '../parseNumber';
import {
  computeRemainingMl,
  convertFromMl,
  convertToMl,
  getVolumeRule,
  volumeUnits,
  WATER_AMOUNT_ML_RANGE,
  WATER_GOAL_ML_RANGE,
} from './volume';

test('every amount in tenths of a fluid ounce reads back as it was typed', () => {
  const amounts = Array.from({ length: 2000 }, (_, index) => (index + 1) / 10);
  const readBack = amounts.map((amount) => convertFromMl('flOz', convertToMl('flOz', amount)));
  expect(readBack).toEqual(amounts);
});

test.each(volumeUnits)('the displayed limits in %s are within the stored ranges', (unit) => {
  for (const mlRange of [WATER_AMOUNT_ML_RANGE, WATER_GOAL_ML_RANGE]) {
    const { min, max } = getVolumeRule(unit, mlRange).range;
    expect(isWithin(convertToMl(unit, min), mlRange)).toBe(true);
    expect(isWithin(convertToMl(unit, max), mlRange)).toBe(true);
  }
});

test('a total that is displayed as the goal leaves nothing remaining', () => {
  const totalMl = sum(Array(8).fill(236.58));
  expect(computeRemainingMl('flOz', totalMl, convertToMl('flOz', 64))).toBe(0);
});

test.each([
  ['ml', '2,000', 2000],
  ['ml', '2.000', 2000],
  ['ml', '1,5 litros', 1500],
  ['ml', '8 fl oz', 237],
  ['flOz', '12 oz', 12],
  ['flOz', '500ml', 16.9],
])('a field in %s reads "%s" as %d', (unit, text, expected) => {
  const { value } = parseNumber(text, getVolumeRule(unit, WATER_AMOUNT_ML_RANGE));
  expect(convertFromMl(unit, convertToMl(unit, value))).toBe(expected);
});
