import { loadCatalogue } from '@mesura/backend/foodLibrary';
import fc from 'fast-check';
import { NO_RESTRICTIONS } from '../diet/restrictions';
import { computeMealBudget, listMacroExcesses } from './budget';
import { findNextSlot } from './nextSlot';
import { selectIdeas } from './selectIdeas';

beforeAll(loadCatalogue);

const RICE = {
  name: 'Rice',
  generic: 'white rice, cooked',
  grams: 200,
  kcal: 250,
  proteinG: 5,
  carbsG: 55,
  fatG: 1,
};
const CHICKEN = { name: 'Chicken breast', grams: 150, kcal: 250, proteinG: 46, carbsG: 0, fatG: 5 };
const OIL = { name: 'Olive oil', grams: 15, kcal: 133, proteinG: 0, carbsG: 0, fatG: 15 };
const FULL_DAY = { kcal: 2200, proteinG: 150, carbsG: 260, fatG: 60 };

const createIdea = (overrides = {}) => ({
  name: 'Bowl',
  ingredients: [RICE, CHICKEN, OIL],
  method: ['Cook and serve.'],
  ...overrides,
});

const runSelection = (
  candidates,
  { remaining = FULL_DAY, restrictions = {}, language = 'en' } = {},
) =>
  selectIdeas(
    candidates,
    { remaining, restrictions: { ...NO_RESTRICTIONS, ...restrictions } },
    language,
  ).ideas;

test('takes nutrients from the catalogue', () => {
  const [idea] = runSelection([createIdea({ ingredients: [RICE] })]);
  expect(idea).toMatchObject({ kcal: 260, ingredients: [{ values: 'catalogue' }] });
});

test('keeps the amounts of an idea that already fits', () => {
  const [idea] = runSelection([createIdea()]);
  expect(idea.ingredients.map(({ grams }) => grams)).toEqual([200, 150, 15]);
});

function assertForEachRemaining(assertIdea) {
  const remainingArbitrary = fc.record({
    kcal: fc.integer({ min: 100, max: 900 }),
    proteinG: fc.integer({ min: 10, max: 80 }),
    carbsG: fc.integer({ min: 10, max: 90 }),
    fatG: fc.integer({ min: 5, max: 40 }),
  });
  fc.assert(
    fc.property(remainingArbitrary, (remaining) => {
      assertIdea(runSelection([createIdea()], { remaining })[0], remaining);
    }),
    { seed: 7, numRuns: 300 },
  );
}

test('scales an idea to fit the remaining kcal', () => {
  assertForEachRemaining((idea, { kcal }) => expect(idea.kcal).toBeLessThanOrEqual(kcal));
});

test('exceeds a macro only at the minimum meal size', () => {
  assertForEachRemaining((idea, remaining) => {
    const isMinimumSize = idea.kcal <= computeMealBudget(remaining).minKcal + 1;
    expect(isMinimumSize ? [] : listMacroExcesses(idea, remaining)).toEqual([]);
  });
});

test('keeps a dinner a real meal when 2 g of fat remain', () => {
  const [idea] = runSelection([createIdea()], { remaining: { ...FULL_DAY, kcal: 876, fatG: 2 } });
  expect(idea.kcal).toBeGreaterThan(335);
});

test('limits an exceeded macro to a few grams in a lean meal', () => {
  const [idea] = runSelection([createIdea({ ingredients: [RICE, CHICKEN] })], {
    remaining: { ...FULL_DAY, fatG: -20 },
  });
  expect(idea.fatG).toBeLessThanOrEqual(5);
});

test.each([
  ['an ingredient', { ingredients: [{ ...OIL, name: 'Peanut oil' }] }],
  ['a generic name', { ingredients: [{ ...OIL, name: 'Oil', generic: 'peanut oil' }] }],
  ["an ingredient's declaration", { ingredients: [{ ...OIL, allergens: 'Soy, Peanuts' }] }],
  ["the meal's declaration", { allergens: ['peanut'] }],
])('rejects an idea with an allergen in %s', (_, overrides) => {
  expect(
    runSelection([createIdea(overrides)], { restrictions: { allergens: ['peanut'] } }),
  ).toEqual([]);
});

test('ignores keywords in the name and the method', () => {
  const idea = createIdea({
    name: 'Tomato pasta',
    ingredients: [{ ...RICE, name: 'Gluten-free pasta', generic: 'pasta, cooked' }],
    method: ['Boil the pasta.'],
  });
  expect(runSelection([idea], { restrictions: { allergens: ['gluten'] } })).toHaveLength(1);
});

test('keeps an idea that has a pinch of salt', () => {
  const salt = { name: 'Salt', grams: 0.5, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  expect(runSelection([createIdea({ ingredients: [RICE, salt] })])).toHaveLength(1);
});

test.each([
  ['no ingredients', { ingredients: [] }],
  ['no method', { method: [] }],
  ['9 kg of rice', { ingredients: [{ ...RICE, grams: 9000 }] }],
])('rejects an idea with %s', (_, overrides) => {
  expect(runSelection([createIdea(overrides)])).toEqual([]);
});

test('counts ideas with the same name once', () => {
  expect(runSelection([createIdea(), createIdea({ name: 'bowls' })])).toHaveLength(1);
});

test('prefers the three ideas that need the least scaling', () => {
  const lightIdeas = ['One', 'Two', 'Three'].map((name) =>
    createIdea({ name, ingredients: [RICE] }),
  );
  const ideas = runSelection([createIdea(), ...lightIdeas], {
    remaining: { ...FULL_DAY, kcal: 400 },
  });
  expect(ideas.map(({ name }) => name)).toEqual(['One', 'Two', 'Three']);
});

test.each([
  ['lunch', [], 'lunch'],
  ['lunch', ['lunch'], 'dinner'],
  ['dinner', ['dinner', 'snack'], 'snack'],
])('at %s with %j logged, the next slot is %s', (currentSlot, loggedSlots, expectedSlot) => {
  expect(findNextSlot(currentSlot, loggedSlots)).toBe(expectedSlot);
});
