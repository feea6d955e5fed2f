import { nutrientsIn } from './portion';
import { buildIngredient, computeServing } from './recipe';
import { rice, salmon } from './testing/foods';

// 1,200 g and 1,986 kcal.
const ingredients = [
  { ...salmon, grams: 560 },
  { ...rice, grams: 640 },
];
const sauce = {
  name: 'Sauce',
  kind: 'dish',
  grams: 100,
  unweighed: true,
  per100g: { kcal: 214, proteinG: null, carbsG: null, fatG: null },
};

const computeTestServing = (overrides) =>
  computeServing('Salmon rice', { ingredients, servingCount: 6, cookedG: null, ...overrides });

test('a serving is an equal share of the ingredients', () => {
  const { serving } = computeTestServing();
  expect(serving).toMatchObject({ grams: 200, unit: { measure: 'serving', grams: 200 } });
  expect(nutrientsIn(serving).kcal).toBe(331);
});

test("a cooked weight changes a serving's grams but not its energy", () => {
  const { serving } = computeTestServing({ cookedG: 900 });
  expect([serving.grams, nutrientsIn(serving).kcal]).toEqual([150, 331]);
});

test('a recipe with only a cooked weight is measured in grams', () => {
  const { serving } = computeTestServing({ servingCount: null, cookedG: 1000 });
  expect([serving.grams, serving.unit, nutrientsIn(serving).kcal]).toEqual([100, undefined, 199]);
});

test('an ingredient without a weight makes the serving unweighed', () => {
  const { serving } = computeTestServing({ ingredients: [...ingredients, sauce], servingCount: 4 });
  expect([serving.unweighed, nutrientsIn(serving).kcal]).toEqual([true, 550]);
});

test('a macro that no ingredient has stays unknown', () => {
  expect(computeTestServing({ ingredients: [sauce] }).serving.per100g.proteinG).toBeNull();
});

test.each([
  ['noIngredients', { ingredients: [] }],
  ['noYield', { servingCount: null }],
  ['cookedWeightTooLow', { cookedG: 1.2 }],
  ['servingOutOfRange', { servingCount: 1, cookedG: 5001 }],
])('%s is reported for %j', (problem, overrides) => {
  expect(computeTestServing(overrides)).toEqual({ ok: false, problem });
});

test("an ingredient has none of a scan item's extra fields", () => {
  expect(buildIngredient({ ...rice, id: 'item', share: 0.5 })).toEqual(buildIngredient(rice));
});
