import { everydayFoods, otherFoods } from '@mesura/core/catalogue/foodTables';
import { languages } from '@mesura/core/language';
import bundle from '../../core/src/catalogue/foods.generated.json';
import { buildCatalogue } from './buildCatalogue';

const labelledFoods = everydayFoods.getAll();
const allFoods = [...labelledFoods, ...otherFoods.getAll()];
const listDuplicates = (values: string[]) =>
  [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);

test('foods.generated.json is up to date with `npm run catalogue`', () => {
  expect(JSON.stringify(bundle) === JSON.stringify(buildCatalogue())).toBe(true);
});

test('has at least 600 everyday foods', () => {
  expect(labelledFoods.length).toBeGreaterThanOrEqual(600);
});

test('has unique ids', () => {
  expect(listDuplicates(allFoods.map(({ id }) => id))).toEqual([]);
});

test.each(languages)('has unique %s names for everyday foods', (language) => {
  expect(listDuplicates(labelledFoods.map(({ name }) => name[language]))).toEqual([]);
});

test('has a household portion for every everyday food', () => {
  expect(labelledFoods.filter(({ portions }) => portions.length === 0)).toEqual([]);
});

test('has no food above 900 kcal or 100 g of macros per 100 g', () => {
  const impossibleFoods = allFoods.filter(
    ({ per100g: { kcal, proteinG, carbsG, fatG } }) =>
      !(kcal <= 900 && proteinG + carbsG + fatG <= 100 + 1e-9),
  );
  expect(impossibleFoods.map(({ description }) => description)).toEqual([]);
});
