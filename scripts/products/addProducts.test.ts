import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { portionOf } from '@mesura/core/nutrition';
import { addProducts } from './addProducts';
import { readProductFile, writeProductFile } from './productFile';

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

async function importText(text) {
  const folder = await mkdtemp(path.join(tmpdir(), 'mesura-products-'));
  const [from, into] = [path.join(folder, 'export.csv'), path.join(folder, 'products.json')];
  try {
    await writeFile(from, text);
    await writeProductFile(into, { credit: '', products: {} });
    return { ...(await addProducts(from, into)), ...(await readProductFile(into)) };
  } finally {
    await rm(folder, { recursive: true });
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
    '3 already in the product file',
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
  ['100 ml (86 g)', undefined],
  ['30 g', undefined],
])('a serving size of %s sets isLiquid to %s', async (servingSize, expected) => {
  const { products } = await importText(
    table([
      [...DUMP, 'serving_size'],
      ['96385074', '', 'Product', '42', '', '', '', servingSize],
    ]),
  );
  expect(products['96385074'].isLiquid).toBe(expected);
});
