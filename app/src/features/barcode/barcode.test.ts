import { parseBarcode } from '@mesura/core/barcode/barcode';
import { oats } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

const CHEERIOS_BARCODE = '016000275263';

let runtime;
beforeEach(async () => {
  ({ runtime } = await openTestRuntime());
});

const findServing = async (text: string) =>
  (await runtime.barcodes.findMatch(parseBarcode(text).barcode))?.serving;

test('a bundled product starts at one serving', async () => {
  expect(await findServing(CHEERIOS_BARCODE)).toMatchObject({
    name: 'Cheerios',
    barcode: CHEERIOS_BARCODE,
    grams: 39,
    per100g: { kcal: 359, proteinG: 12.8, carbsG: 74.4, fatG: 6.4 },
  });
});

test('a bundled product without a serving size starts at 100 g', async () => {
  expect(await findServing('8410376010701')).toMatchObject({ grams: 100, servingG: null });
});

test('an unknown barcode has no match', async () => {
  expect(await findServing('96385074')).toBeUndefined();
});

test('an own Food overrides the bundled product', async () => {
  await runtime.foods.save({ ...oats, barcode: CHEERIOS_BARCODE });
  expect(await findServing(CHEERIOS_BARCODE)).toMatchObject({ per100g: oats.per100g });
});

test('a corrected product keeps its brand', async () => {
  await runtime.foods.save({ ...oats, barcode: CHEERIOS_BARCODE });
  const { product } = await runtime.barcodes.findMatch(CHEERIOS_BARCODE);
  expect(product.brand).toBe('General Mills');
});

test('deleting the own Food restores the bundled product', async () => {
  const { foods } = runtime;
  const foodId = await foods.save({ ...oats, barcode: CHEERIOS_BARCODE });
  await foods.remove(await foods.byId(foodId));
  expect(await findServing(CHEERIOS_BARCODE)).toMatchObject({ name: 'Cheerios' });
});

test.each([
  ['UPC-A', '042563008123', 'EAN-13', '0042563008123'],
  ['UPC-E', '04252614', 'UPC-A', '042100005264'],
  ['UPC-E', '04252614', 'EAN-13', '0042100005264'],
])('a Food saved as %s %s is found as %s %s', async (_, savedText, __, scannedText) => {
  const foodId = await runtime.foods.save({ ...oats, barcode: parseBarcode(savedText).barcode });
  expect(await findServing(scannedText)).toMatchObject({ foodId });
});
