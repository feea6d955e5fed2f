import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { findProduct } from '@mesura/core/barcode/products';
import { portionOf } from '@mesura/core/nutrition';
import { writeLibrary } from '../catalogue/writeLibrary';
import { addProducts } from './addProducts';

const DUMP = [
  'code',
  'url',
  'product_name',
  'energy-kcal_100g',
  'energy_100g',
  'proteins_100g',
  'fat_100g',
];
const table = (rows, delimiter = '\t') => rows.map((row) => row.join(delimiter)).join('\n');

async function importText(text, selection = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'mesura-products-'));
  const exportPath = path.join(directory, 'export.csv');
  const libraryPath = path.join(directory, 'foods.db');
  try {
    await writeFile(exportPath, text);
    await writeLibrary(libraryPath, []);
    const report = await addProducts(exportPath, libraryPath, selection);
    const library = await openFoodLibrary(libraryPath);
    const products = {};
    for (const { id } of await library.listAllFoods())
      products[id] = await findProduct(library, id);
    return { ...report, products };
  } finally {
    await rm(directory, { recursive: true });
  }
}

test('80 g of a product with only 1,586 kJ per 100 g is 303 kcal', async () => {
  const { products } = await importText(
    table([DUMP, ['0042563008123', '', 'Oats', '', '1586', '13', '']]),
  );
  expect(portionOf(products['042563008123'].per100g, 80)).toEqual({
    kcal: 303,
    proteinG: 10.4,
    carbsG: null,
    fatG: null,
  });
});

test('each dropped row is reported with its line and cause', async () => {
  const { added, dropped } = await importText(
    table([
      DUMP,
      ['96385074', '', '"Stray quote', '100'],
      ['96385074', '', 'Twice', '100'],
      ['042563008123', '', 'No energy', '', '', '5'],
      ['042563008123', '', 'Oil spray', '0', '0', '0', '90'],
      ['042563008123', '', '', '100'],
      ['042563008124', '', 'Mistyped', '100'],
      ['4.02E+12', '', 'Rounded', '100'],
    ]),
  );
  expect(added).toBe(1);
  expect(
    Object.entries(dropped).map(([reason, { firstLines }]) => `${firstLines} ${reason}`),
  ).toEqual([
    '3 already in the library',
    '4 no energy value',
    '5 impossible nutrient values',
    '6 no name',
    '7 not a valid barcode',
    '8 a spreadsheet rounded the barcode; use the export as downloaded',
  ]);
});

test('an export saved by a Spanish spreadsheet gives the same products', async () => {
  const url = 'https://world.openfoodfacts.org/product/8410376010701/galleta';
  const clean = table([
    DUMP,
    ['8410376010701', url, 'María', '408', '', '6.5'],
    ['042563008123', '', 'Piña', '50'],
  ]);
  const saved = table(
    [
      ['Mis productos'],
      [],
      DUMP,
      ['8,41E+12', url, 'María', '408', '', '6,5'],
      [],
      ['42563008123', '', '"Piña"', '50'],
    ],
    ';',
  );
  const { products } = await importText(clean);
  expect(Object.keys(products)).toHaveLength(2);
  expect((await importText(`\uFEFF${saved.replaceAll('\n', '\r\n')}`)).products).toEqual(products);
});

test("a search export's values per serving become values per 100 g", async () => {
  const { products, dropped } = await importText(
    table([
      [
        'code',
        'product_name_es',
        'serving_size',
        'nutrition_data_per',
        'energy-kcal_value',
        'fat_value',
        'fat_unit',
      ],
      ['96385074', '"Barrita\nde avena"', '1 barrita (40 g)', 'serving', '160', '500', 'mg'],
      ['042563008123', 'Sopa', '1 taza', 'serving', '90', '', ''],
    ]),
  );
  expect(products['96385074']).toMatchObject({
    name: 'Barrita de avena',
    servingG: 40,
    per100g: { kcal: 400, fatG: 1.3 },
  });
  expect(Object.keys(dropped)).toEqual(['values are per serving, and the serving has no weight']);
});

test('a file that is no export is refused', async () => {
  await expect(importText('name,kcal\nOats,379')).rejects.toThrow('no header with a "code" column');
});

test.each([
  ['1 can (330 ml)', true],
  ['100 ml (86 g)', false],
  ['30 g', false],
])('a serving size of %s sets isLiquid to %s', async (servingSize, expected) => {
  const { products } = await importText(
    table([
      [...DUMP, 'serving_size'],
      ['96385074', '', 'Product', '42', '', '', '', servingSize],
    ]),
  );
  expect(products['96385074'].isLiquid).toBe(expected);
});

test.each([
  ['kJ entered as kcal', ['1586', '13', '7', '60', ''], 0],
  ['energy that the macros explain', ['379', '13', '7', '60', ''], 1],
  ['energy that alcohol explains', ['231', '0', '0', '0', '40'], 1],
])('with %s, %j adds %d products', async (_, values, expectedCount) => {
  const nutrients = ['energy-kcal', 'proteins', 'fat', 'carbohydrates', 'alcohol'];
  const header = ['code', 'product_name', ...nutrients.map((name) => `${name}_100g`)];
  const { added } = await importText(table([header, ['96385074', 'Product', ...values]]));
  expect(added).toBe(expectedCount);
});

describe('selection', () => {
  const EXPORT = table([
    ['code', 'product_name', 'energy-kcal_100g', 'countries_tags', 'unique_scans_n'],
    ['96385074', 'Rare', '100', 'en:spain,en:mexico', '2'],
    ['042563008123', 'Popular', '100', 'en:united-states', '90'],
  ]);

  test.each([
    [{ countryCodes: ['MX'] }, ['Rare']],
    [{ countryCodes: ['us'] }, ['Popular']],
    [{ limit: 1 }, ['Popular']],
  ])('%j keeps %j', async (selection, expectedNames) => {
    const { products } = await importText(EXPORT, selection);
    expect(Object.values(products).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('rejects an unknown country code', async () => {
    await expect(importText(EXPORT, { countryCodes: ['Mexico'] })).rejects.toThrow('country code');
  });
});
