import fc from 'fast-check';
import { nutrientsIn } from './portion';
import { oats } from './testing/foods';
import {
  applyPortionNutrients,
  computePortionValues,
  findMacroMismatch,
  isTooDense,
} from './typedNutrients';

const buildNutrients = (kcal, proteinG = null, carbsG = null, fatG = null) => ({
  kcal,
  proteinG,
  carbsG,
  fatG,
});

test.each([
  ['beer', buildNutrients(142, 1.5, 12, 0), 54],
  ['a difference of exactly 20%', buildNutrients(100, 30, 0, 0), null],
  ['a difference of 24%', buildNutrients(100, 31, 0, 0), 124],
  ['one blank macro', buildNutrients(142, 1.5, 12), null],
  ['known macros that already exceed the calories', buildNutrients(100, 90), 360],
  ['water', buildNutrients(0, 0, 0, 0), null],
])('findMacroMismatch for %s', (_, nutrients, expected) => {
  expect(findMacroMismatch(nutrients)).toBe(expected);
});

test.each([
  ['lard', buildNutrients(902, 0, 0, 100), false],
  ['an extra digit in kcal', buildNutrients(3790), true],
  ['macros heavier than the food', buildNutrients(480, 60, 60), true],
])('isTooDense in 100 g for %s', (_, nutrients, expected) => {
  expect(isTooDense(nutrients, 100)).toBe(expected);
});

test('calories without grams become an unweighed 100 g portion', () => {
  expect(computePortionValues(buildNutrients(350), 'portion', null)).toEqual({
    grams: 100,
    per100g: buildNutrients(350),
    unweighed: true,
  });
});

test('kcal typed for a portion are stored exactly for any weight', () => {
  const gramsArbitrary = fc.double({ min: 1, max: 5000, noNaN: true });
  fc.assert(
    fc.property(fc.nat(5000), gramsArbitrary, (kcal, grams) => {
      const portion = computePortionValues(buildNutrients(kcal), 'portion', grams);
      expect(nutrientsIn(portion).kcal).toBe(kcal);
    }),
    { seed: 1 },
  );
});

test('editing one nutrient keeps the exact per-100 g values of the others', () => {
  const edited = applyPortionNutrients(oats, { ...nutrientsIn(oats), fatG: 8 });
  expect(edited.per100g).toEqual({ ...oats.per100g, fatG: 10 });
});
