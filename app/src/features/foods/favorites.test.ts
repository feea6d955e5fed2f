import { rice } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

async function correctFavoriteProduct() {
  const { foods } = (await openTestRuntime()).runtime;
  const product = { ...rice, barcode: '8410344700003' };
  await foods.setFavorite(product, true);
  await foods.save({ ...product, per100g: { ...product.per100g, kcal: 99 } });
  return foods;
}

test('a favourite product gets the values of a later correction', async () => {
  const foods = await correctFavoriteProduct();
  expect(await foods.listFavorites()).toMatchObject([{ per100g: { kcal: 99 } }]);
});

test('a favourite product can be removed after a correction', async () => {
  const foods = await correctFavoriteProduct();
  const [favorite] = await foods.listFavorites();
  await foods.setFavorite(favorite, false);
  expect(await foods.listFavorites()).toEqual([]);
});
