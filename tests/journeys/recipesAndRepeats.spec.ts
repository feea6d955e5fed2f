import { oats, rice, salmon } from '../../core/src/diary/testing/foods';
import {
  expectEatenKcal,
  fillFields,
  getDiaryRow,
  getField,
  seedDiary,
  startActionCounter,
} from '../support/diary';
import { expect, test } from '../support/journey';

const YESTERDAY = '2027-01-06';

const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

/** One serving is 150 g and 248 kcal. */
const seedRecipe = (page) =>
  page.evaluate((recipe) => mesuraDev.runtime.foods.saveRecipe({ name: 'Salmon rice', recipe }), {
    ingredients: [salmon, rice],
    servingCount: 2,
    cookedG: null,
  });

test.beforeEach(({ app }) => app.open());

test("yesterday's breakfast takes 1 action", async ({ app, page }) => {
  await seedDiary(page, { date: YESTERDAY, slot: 'breakfast', items: [oats, rice] });
  const getActionCount = await startActionCounter(page);
  await app.tap('Same as yesterday · 511 kcal, Breakfast');

  await expectEatenKcal(page, 511);
  expect(await getActionCount()).toBe(1);
});

test("a recipe's serving takes 3 actions", async ({ app, page }) => {
  await seedRecipe(page);
  const getActionCount = await startActionCounter(page);
  await app.tap('Add food');
  await selectRadio(page, 'Recipes');
  await app.tap('Add Salmon rice');

  await expectEatenKcal(page, 248);
  expect(await getActionCount()).toBe(3);
});

test('a selection saved as a recipe is logged as one serving', async ({ app, page }) => {
  await seedDiary(page, { date: YESTERDAY, items: [salmon, rice] });
  await app.tap('Add food');
  await app.tap('Search');
  for (const { name } of [salmon, rice]) await page.getByRole('checkbox', { name }).first().tap();
  await app.tap('Save as recipe');
  await fillFields(page, { 'Recipe name': 'Salmon rice', Servings: '4' });
  await app.tap('Save recipe');
  await app.tap('Add · 124 kcal');

  await expect(getDiaryRow(page, 'Salmon rice, 1 serving')).toBeVisible();
});

test('grams of a recipe follow its edited cooked weight', async ({ app, page }) => {
  await seedRecipe(page);
  await app.tap('Add food');
  await app.tap('Search');
  await selectRadio(page, 'Recipes');
  await app.tap('Edit Salmon rice');
  await getField(page, /^Cooked weight/).fill('248');
  await app.tap('Save recipe');
  await page.getByRole('checkbox', { name: /^Salmon rice.*124/ }).tap();
  await selectRadio(page, 'g');
  await getField(page, /Salmon rice/).fill('200');
  await app.tap(/^Add · /);

  await expectEatenKcal(page, 400);
});

test('a mixed meal is saved as a recipe with an added ingredient', async ({ app, page }) => {
  await seedDiary(page, { date: YESTERDAY, items: [oats] });
  await seedDiary(page, { source: 'photo', mealName: 'Salmon plate', items: [salmon, rice] });
  await getDiaryRow(page, 'Salmon plate').tap();
  await app.tap(/^Lunch · Today/);
  await app.tap('Save as recipe');
  await app.tap('Add ingredients');
  await page.getByRole('checkbox', { name: 'Oats' }).tap();
  await app.tap(/^Add · /);
  await getField(page, 'Servings').fill('2');
  await app.tap('Save recipe');
  await app.text('Recipe saved: Salmon plate').waitFor();

  const [{ recipe }] = await page.evaluate(() => mesuraDev.runtime.foods.all());
  expect(recipe.ingredients).toMatchObject([salmon, rice, oats]);
});

test('Undo returns a moved meal to its day', async ({ app, page }) => {
  await seedDiary(page, { items: [salmon, rice] });
  await app.tap('Copy, move or save Lunch');
  await selectRadio(page, 'Move to');
  await page.getByLabel('Date', { exact: true }).fill(YESTERDAY);
  await app.tap('Move meal');
  await expectEatenKcal(page, 0);
  await app.tap('Undo');

  await expectEatenKcal(page, 496);
});

test('an Add sheet that stays open past midnight logs to its own day', async ({ app, page }) => {
  await seedDiary(page, { date: YESTERDAY, items: [oats] });
  await app.tap('Add food');
  await app.advanceClock(10 * 3_600_000);
  await app.tap('Add Oats');
  await app.button('Undo adding Oats').waitFor();

  const entries = await page.evaluate(() => mesuraDev.runtime.diary.entriesOn('2027-01-07'));
  expect(entries).toMatchObject([{ name: 'Oats' }]);
});
