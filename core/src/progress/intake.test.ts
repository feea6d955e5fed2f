import { compareWithTarget, isOverTarget } from './intake';

const target = { kcal: 2000, proteinG: 150, carbsG: 200, fatG: 60 };

test.each([
  [1939, 'under'],
  [1940, 'onTarget'],
  [2000.4, 'onTarget'],
  [2001, 'over'],
  [2040, 'over'],
])('%d of 2000 kcal is %s', (kcal, expected) => {
  expect(compareWithTarget({ ...target, kcal }, target)).toBe(expected);
});

test.each([
  [60.4, false],
  [60.5, true],
])('%d of 60 g of fat is compared in whole grams', (fatG, expected) => {
  expect(isOverTarget({ ...target, fatG }, target, 'fatG')).toBe(expected);
});

test('protein is never over target', () => {
  expect(isOverTarget({ ...target, proteinG: 220 }, target, 'proteinG')).toBe(false);
});
