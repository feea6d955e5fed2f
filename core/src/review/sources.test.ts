import { loadCatalogue, openFoodLibrary } from '@mesura/backend/foodLibrary';
import { findFoodsByName } from '../catalogue/nameLookup';
import { createCatalogueScanFood } from '../recognition/catalogueStep';
import { setItemDetails } from './edits';
import { findRenamedFood, getSourceTag } from './sources';
import { buildReview, buildScanItem, TOFU } from './testing/fixtures';

function buildCatalogueItem(name, ...edits) {
  const food = createCatalogueScanFood(name, findFoodsByName(name, 'en')[0]);
  return buildReview([buildScanItem(name, 100, food.per100g.kcal, food)], ...edits).items[0];
}

let library;
let rice;
beforeAll(async () => {
  [library] = await Promise.all([openFoodLibrary(), loadCatalogue()]);
  rice = buildCatalogueItem('White rice');
});

const renameRice = (name) =>
  buildCatalogueItem('White rice', setItemDetails(rice.id, { name, per100g: rice.per100g }));

describe('getSourceTag', () => {
  test('tags a USDA food as USDA', () => {
    expect(getSourceTag(rice)).toBe('usda');
  });

  test('tags a catalogue recipe as an estimate', () => {
    expect(getSourceTag(buildCatalogueItem('Bolognese sauce'))).toBe('estimate');
  });

  test('tags a scanned product by its label', () => {
    expect(getSourceTag({ ...TOFU, barcode: '0042563008123' })).toBe('label');
  });

  test('drops USDA from a renamed food', () => {
    expect(getSourceTag(renameRice('Chocolate cake'))).toBe('estimate');
  });

  test('keeps USDA when only the case of the name changes', () => {
    expect(getSourceTag(renameRice('White Rice'))).toBe('usda');
  });
});

describe('findRenamedFood', () => {
  test.each([
    ['Chocolate cake', 'en'],
    ['pastel de chocolate', 'es'],
  ])('offers the values of %s', async (name, language) => {
    const [cake] = findFoodsByName('Chocolate cake', 'en');
    expect((await findRenamedFood(library, rice, name, language)).per100g).toEqual(cake.per100g);
  });

  test.each(['white rice', 'cooked white rice', 'zzzqx', ''])(
    'offers nothing for "%s"',
    async (name) => {
      expect(await findRenamedFood(library, rice, name, 'en')).toBeUndefined();
    },
  );
});
