import { searchCatalogue } from '../catalogue/catalogue';
import { createCatalogueScanFood } from '../recognition/catalogueStep';
import { setItemDetails } from './edits';
import { findRenamedFood, getSourceTag } from './sources';
import { buildReview, buildScanItem, TOFU } from './testing/fixtures';

function buildCatalogueItem(name, ...edits) {
  const food = createCatalogueScanFood(name, searchCatalogue(name, 'en')[0]);
  return buildReview([buildScanItem(name, 100, food.per100g.kcal, food)], ...edits).items[0];
}

const RICE = buildCatalogueItem('White rice');
const renameRice = (name) =>
  buildCatalogueItem('White rice', setItemDetails(RICE.id, { name, per100g: RICE.per100g }));

describe('getSourceTag', () => {
  test('tags a USDA food as USDA', () => {
    expect(getSourceTag(RICE)).toBe('usda');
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
  ])('offers the values of %s', (name, language) => {
    const [cake] = searchCatalogue('Chocolate cake', 'en');
    expect(findRenamedFood(RICE, name, language).per100g).toEqual(cake.per100g);
  });

  test.each(['white rice', 'cooked white rice', 'zzzqx', ''])('offers nothing for "%s"', (name) => {
    expect(findRenamedFood(RICE, name, 'en')).toBeUndefined();
  });
});
