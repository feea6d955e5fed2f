import fc from 'fast-check';
import { isWithin, roundTo } from './numbers';
import {
  cmFrom,
  computeDisplayedChangeKg,
  feetAndInches,
  HEIGHT_CM_RANGE,
  heightRule,
  kgFrom,
  unitSystems,
  WEIGHT_KG_RANGE,
  weightIn,
  weightRule,
} from './units';

test('182.5 cm is 6 ft 0 in, not 5 ft 12 in', () => {
  expect(feetAndInches(182.5)).toEqual({ feet: 6, inches: 0 });
});

test('a weight in pounds survives conversion to kilograms and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 552, max: 7716 }), (tenths) => {
      const pounds = tenths / 10;
      expect(roundTo(weightIn('imperial', kgFrom('imperial', pounds)), 1)).toBe(pounds);
    }),
    { seed: 1 },
  );
});

describe.each(unitSystems)('%s limits', (units) => {
  test.each(['min', 'max'])('the displayed %s weight is within the stored range', (bound) => {
    expect(isWithin(kgFrom(units, weightRule(units).range[bound]), WEIGHT_KG_RANGE)).toBe(true);
  });

  test.each(['min', 'max'])('the displayed %s height is within the stored range', (bound) => {
    expect(isWithin(cmFrom(units, heightRule(units).range[bound]), HEIGHT_CM_RANGE)).toBe(true);
  });
});

test.each([
  ['metric', 82.94, 82.96, 0.1],
  ['metric', 84.86, 84.94, 0],
  ['imperial', 83.5, 83.8, 0.6],
])(
  'in %s units, %d kg to %d kg is displayed as a change of %d',
  (units, fromKg, toKg, expected) => {
    expect(weightIn(units, computeDisplayedChangeKg(units, fromKg, toKg))).toBeCloseTo(expected, 6);
  },
);
