import { servingOfFood } from '@mesura/core/diary/food';
import { oats, rice } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

const placement = { date: '2027-01-07', slot: 'lunch' };
const barcode = '042563008123';

async function openWithOwnFood(portion = oats) {
  const { diary, foods } = (await openTestRuntime()).runtime;
  const { entries } = await diary.logOwnFood(portion, placement);
  const [food] = await foods.all();
  return { diary, foods, food, entries };
}

test('editing a Food leaves past entries unchanged', async () => {
  const { diary, foods, food, entries } = await openWithOwnFood();
  await foods.save({ ...servingOfFood(food), name: 'Porridge', per100g: rice.per100g });
  expect(await foods.all()).toMatchObject([{ name: 'Porridge', kcalPer100g: 130 }]);
  expect(await diary.entriesOn(placement.date)).toEqual(entries);
});

test('deleting a Food leaves past entries unchanged', async () => {
  const { diary, foods, food, entries } = await openWithOwnFood();
  await foods.remove(food);
  expect(await foods.all()).toEqual([]);
  expect(await diary.entriesOn(placement.date)).toEqual(entries);
});

test('undo restores a deleted Food', async () => {
  const { foods, food } = await openWithOwnFood();
  const { undo } = await foods.remove(food);
  await undo();
  expect(await foods.all()).toEqual([food]);
});

test.each([
  ['the same values', { ...oats, grams: 40 }, 1],
  ['different values', { ...rice, name: oats.name }, 2],
])('logging the same name with %s', async (_, portion, expectedFoodCount) => {
  const { diary, foods } = await openWithOwnFood();
  await diary.logOwnFood(portion, placement);
  expect(await foods.all()).toHaveLength(expectedFoodCount);
});

test('logging a known barcode updates its Food', async () => {
  const { diary, foods, food } = await openWithOwnFood({ ...oats, barcode });
  await diary.logOwnFood({ ...rice, barcode }, placement);
  expect(await foods.byBarcode(barcode)).toMatchObject({ id: food.id, name: 'White rice' });
});

test('undoing the entry of a new barcode deletes its Food', async () => {
  const { diary, foods } = (await openTestRuntime()).runtime;
  const { undo } = await diary.logOwnFood({ ...oats, barcode }, placement);
  await undo();
  expect(await foods.all()).toEqual([]);
});

test('undoing the entry of a known barcode restores its Food', async () => {
  const { diary, foods, food } = await openWithOwnFood({ ...oats, barcode });
  const { undo } = await diary.logOwnFood({ ...rice, barcode }, placement);
  await undo();
  expect(await foods.all()).toEqual([food]);
});

describe('favourites', () => {
  test('keep their amount and unit', async () => {
    const { foods } = (await openTestRuntime()).runtime;
    const portion = { ...rice, grams: 316, unit: { measure: 'cup', grams: 158 } };
    await foods.setFavorite(portion, true);
    expect(await foods.listFavorites()).toMatchObject([portion]);
  });

  test('are removed whatever the amount', async () => {
    const { foods } = (await openTestRuntime()).runtime;
    await foods.setFavorite(rice, true);
    await foods.setFavorite({ ...rice, grams: 50 }, false);
    expect(await foods.listFavorites()).toEqual([]);
  });

  test('keep their count of servings when the serving size is corrected', async () => {
    const { foods, food } = await openWithOwnFood({ ...oats, servingG: 40 });
    const serving = servingOfFood(food);
    await foods.setFavorite(
      { ...serving, grams: 80, unit: { measure: 'serving', grams: 40 } },
      true,
    );
    await foods.save({ ...serving, servingG: 50 });
    expect(await foods.listFavorites()).toMatchObject([{ grams: 100, unit: { grams: 50 } }]);
  });

  test('omit a deleted Food', async () => {
    const { foods, food } = await openWithOwnFood();
    await foods.setFavorite(servingOfFood(food), true);
    await foods.remove(food);
    expect(await foods.listFavorites()).toEqual([]);
  });
});
