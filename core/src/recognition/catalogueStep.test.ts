import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { resolveFood } from './catalogueStep';

beforeAll(loadCatalogue);

const COOKED_RICE = { kcal: 140, proteinG: 2.5, carbsG: 30, fatG: 0.5 };
const DRY_RICE = { kcal: 360, proteinG: 7, carbsG: 80, fatG: 0.6 };

test('takes catalogue values that agree with the estimate', () => {
  expect(resolveFood({ name: 'Steamed rice', per100g: COOKED_RICE }, 'en')).toEqual({
    name: 'Steamed rice',
    kind: 'grain',
    per100g: { kcal: 130, proteinG: 2.7, carbsG: 28.2, fatG: 0.3 },
    values: 'catalogue',
    catalogueId: '20045',
  });
});

test('matches by the generic name when the display name is unknown', () => {
  const estimate = { name: 'Arrocito', generic: 'white rice, cooked', per100g: COOKED_RICE };
  expect(resolveFood(estimate, 'es').catalogueId).toBe('20045');
});

test('matches a Spanish display name without a generic name', () => {
  const estimate = { name: 'Arroz blanco cocido', per100g: COOKED_RICE };
  expect(resolveFood(estimate, 'es').catalogueId).toBe('20045');
});

test.each([
  ['the name is unknown', 'Rice with saffron and squid', COOKED_RICE],
  ['the calories disagree', 'Rice', DRY_RICE],
  ['the macros disagree', 'Rice', { kcal: 130, proteinG: 25, carbsG: 0, fatG: 3 }],
])('keeps the estimate when %s', (_, name, per100g) => {
  expect(resolveFood({ name, per100g }, 'en')).toMatchObject({ values: 'estimate', per100g });
});

test.each([
  [{ kcal: 220, proteinG: 6, carbsG: 45, fatG: 3 }, '18363'],
  [{ kcal: 165, proteinG: 6, carbsG: 11, fatG: 11 }, 'spanish-omelette'],
])('resolves the ambiguous "Tortilla" with estimate %j to %s', (per100g, expectedId) => {
  const food = resolveFood({ name: 'Tortilla', per100g }, 'es');
  expect(food.catalogueId).toBe(expectedId);
});

test('links a food whose calories differ by over 10%, and keeps the estimate', () => {
  const per100g = { ...COOKED_RICE, kcal: 146 };
  expect(resolveFood({ name: 'Rice', per100g }, 'en')).toMatchObject({
    values: 'estimate',
    per100g,
    catalogueId: '20045',
  });
});

test('adds the added fat to the catalogue values', () => {
  const per100g = { kcal: 80, proteinG: 2.3, carbsG: 7, fatG: 5.4 };
  const food = resolveFood({ name: 'Cooked broccoli', per100g, addedFatRatio: 0.05 }, 'en');
  expect(food.per100g.kcal).toBeCloseTo(0.95 * 35 + 0.05 * 884);
});

test('does not add fat that the catalogue values already include', () => {
  const per100g = { kcal: 190, proteinG: 13, carbsG: 1, fatG: 15 };
  const food = resolveFood({ name: 'Fried egg', per100g, addedFatRatio: 0.01 }, 'en');
  expect(food.per100g.kcal).toBe(196);
});
