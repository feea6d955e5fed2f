import { GRAM, listUnits } from './amountUnits';

const cup = { measure: 'cup', grams: 244 };
const solid = { portions: [cup, { measure: 'oz', grams: 28 }], isLiquid: false };
const liquid = { portions: [cup], isLiquid: true };

test.each([
  ['a solid', {}, solid, 'metric', ['cup', 'g', 'oz']],
  ['a solid', {}, solid, 'imperial', ['cup', 'oz', 'g']],
  ['a liquid', {}, liquid, 'metric', ['cup', 'ml', 'flOz']],
  ['a liquid logged in grams', { unit: GRAM }, liquid, 'metric', ['cup', 'ml', 'flOz', 'g']],
  ['an unweighed food', { unweighed: true }, solid, 'metric', ['portion']],
])('lists the units of %s', (_, food, foodMeasures, unitSystem, expected) => {
  expect(listUnits(food, foodMeasures, unitSystem).map(({ measure }) => measure)).toEqual(expected);
});
