import { statSync } from 'node:fs';
import { LIBRARY_PATH, openFoodLibrary } from '@mesura/backend/foodLibrary';
import { parseBarcode } from '@mesura/core/barcode/barcode';
import { getDisplayName } from '@mesura/core/catalogue/food';
import { encodeFood } from '@mesura/core/catalogue/foodRow';
import { languages } from '@mesura/core/language';
import releasedIds from '../../tests/fixtures/catalogue-ids-v1.json';
import { buildCatalogue } from './buildCatalogue';
import { products } from './products.json';

let allFoods;
let everydayFoods;
beforeAll(async () => {
  allFoods = await (await openFoodLibrary()).listAllFoods();
  everydayFoods = allFoods.filter(({ source }) => source === 'everyday');
});

const listDuplicates = (values: string[]) =>
  [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);

test('foods.db is up to date with every source but FoodData Central', () => {
  const serializeFood = (food) => JSON.stringify(encodeFood(food));
  const storedRows = new Set(allFoods.map(serializeFood));
  const builtRows = buildCatalogue([], []).map(serializeFood);
  expect(builtRows.filter((row) => !storedRows.has(row))).toEqual([]);
});

test('has every id that a version 1 diary can store', () => {
  const ids = new Set(allFoods.map(({ id }) => id));
  expect(releasedIds.filter((id) => !ids.has(id))).toEqual([]);
});

test('has at least 20,000 foods', () => {
  expect(allFoods.length).toBeGreaterThanOrEqual(20_000);
});

test('is at most 12 MB', () => {
  expect(statSync(LIBRARY_PATH).size).toBeLessThanOrEqual(12_000_000);
});

test('has at least 600 everyday foods', () => {
  expect(everydayFoods.length).toBeGreaterThanOrEqual(600);
});

test.each(languages)('has unique %s names for everyday foods', (language) => {
  expect(listDuplicates(everydayFoods.map(({ name }) => name[language]))).toEqual([]);
});

test.each([
  /\b(zumo|patata(?!s? bravas)|soja|cacahuete|sésamo|bocadillo|gamba|guisante|gofre|anacardo)s?\b/i,
  /\b(de bote|perrito|batido de|pipas|gominolas|copos de)\b/i,
])('has no everyday food whose Mexican name matches %s', (pattern) => {
  const names = everydayFoods.map((food) =>
    getDisplayName(food, { language: 'es', regionCode: 'MX' }),
  );
  expect(names.filter((name) => pattern.test(name))).toEqual([]);
});

test('has a household portion for every everyday food', () => {
  expect(everydayFoods.filter(({ portions }) => portions.length === 0)).toEqual([]);
});

test('has no catalogue food above 900 kcal or 100 g of macros per 100 g', () => {
  const impossibleFoods = allFoods.filter(
    ({ source, per100g: { kcal, proteinG, carbsG, fatG } }) =>
      source !== 'product' && !(kcal <= 900 && proteinG + carbsG + fatG <= 100 + 1e-9),
  );
  expect(impossibleFoods.map(({ name }) => name.en)).toEqual([]);
});

test('every committed product has a normalised barcode', () => {
  const barcodes = Object.keys(products);
  expect(barcodes.map((barcode) => parseBarcode(barcode).barcode)).toEqual(barcodes);
});

test('every committed product names its source', () => {
  expect(Object.values(products).filter(({ source }) => !source.startsWith('https://'))).toEqual(
    [],
  );
});
