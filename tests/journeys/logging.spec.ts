import { broccoli, oats, rice, salmon } from '../../core/src/diary/testing/foods';
import {
  blockDatabase,
  expectEatenKcal,
  fillFields,
  getField,
  seedDiary,
  startActionCounter,
} from '../support/diary';
import { expect, test } from '../support/journey';

const YESTERDAY = '2027-01-06';

test.beforeEach(({ app }) => app.open());

test.describe('Manual', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('Add food');
    await app.tap('Manual');
  });

  test('acceptance check 2: 80 g of oats at 379 kcal per 100 g shows 303 kcal', async ({
    app,
    page,
  }) => {
    await fillFields(page, { Name: 'Oats', Amount: '80', Calories: '379' });
    await app.tap('Add to lunch · 303 kcal');
    await expectEatenKcal(page, 303);
  });

  test('mismatched macros show a warning but save the typed calories', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'This portion' }).tap();
    await fillFields(page, { Name: 'Beer', Amount: '330', Calories: '142' });
    await fillFields(page, { Protein: '1,5', Carbs: '12', Fat: '0' });
    await expect(page.getByRole('alert')).toContainText('add up to 54 kcal, not 142 kcal');
    await app.tap(/^Add to lunch/);
    await expectEatenKcal(page, 142);
  });

  test('grams out of range block the save and show the limits', async ({ app, page }) => {
    await fillFields(page, { Name: 'Oats', Amount: '5001', Calories: '379' });
    await app.tap('Add to lunch');
    await expect(page.getByRole('alert')).toHaveText('Enter between 1 and 5000 g.');
    await expectEatenKcal(page, 0);
  });

  test('a negative macro blocks the save', async ({ app, page }) => {
    await fillFields(page, { Name: 'Oats', Amount: '80', Calories: '379', Fat: '-7' });
    await app.tap(/^Add to lunch/);
    await expect(page.getByRole('alert')).toContainText('Enter between 0 and');
    await expectEatenKcal(page, 0);
  });

  test("the typed macros fill Today's three bars and the meal's heading", async ({ app, page }) => {
    await fillFields(page, { Name: 'Oats', Amount: '200', Calories: '379' });
    await fillFields(page, { Protein: '13', Carbs: '68', Fat: '7' });
    await app.tap(/^Add to lunch/);
    for (const name of [/^Protein: 26 of 153/, /^Carbs: 136 of 264/, /^Fat: 14 of 62/]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
    await expect(page.getByRole('group', { name: /^Protein 26\sg, Carbs 136\sg/ })).toBeVisible();
  });

  test('leaving with typed text asks for confirmation', async ({ app, page }) => {
    await fillFields(page, { Name: 'Oats' });
    await app.tap('Back');
    await app.tap('Keep editing');
    await expect(getField(page, 'Name')).toHaveValue('Oats');
  });
});

test.describe('action counts, offline', () => {
  test.beforeEach(({ context }) => context.setOffline(true));

  test('logging two foods eaten before takes 3 actions', async ({ app, page }) => {
    await seedDiary(page, { date: YESTERDAY, items: [salmon, rice] });
    const getActionCount = await startActionCounter(page);
    await app.tap('Add food');
    await app.tap('Add Salmon');
    await app.tap('Add White rice');

    await expectEatenKcal(page, 288 + 208);
    expect(await getActionCount()).toBe(3);
  });

  test('logging calories only takes 3 actions', async ({ app, page }) => {
    const getActionCount = await startActionCounter(page);
    await app.tap('Add food');
    await getField(page, 'Calories').fill('1.200');
    await app.tap('Add calories');

    await expect(app.button(/^Quick calories, \d\d:\d\d, 1,200 kcal$/)).toBeVisible();
    expect(await getActionCount()).toBe(3);
  });
});

test.describe('Quick add', () => {
  test('Undo removes a repeated meal', async ({ app, page }) => {
    await seedDiary(page, { date: YESTERDAY, mealName: 'Salmon plate', items: [salmon, rice] });
    await app.tap('Add food');
    await app.tap('Add Salmon plate');
    await expectEatenKcal(page, 496);
    await app.tap('Undo adding Salmon plate');
    await expectEatenKcal(page, 0);
  });

  test('loading the suggestions does not move the options above them', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const otherFoods = ['Barley', 'Millet'].map((name) => ({ ...oats, name }));
    await seedDiary(page, { items: [salmon, rice, broccoli, oats, ...otherFoods] });
    const unblockDatabase = await blockDatabase(page);
    await app.tap('Add food');
    await app.button('Search').tap({ trial: true });
    const loadingBox = await app.button('Search').boundingBox();
    await unblockDatabase();
    await app.button('Show more').waitFor();
    expect(await app.button('Search').boundingBox()).toEqual(loadingBox);
  });

  test('logs leftovers to the selected slot', async ({ app, page }) => {
    await seedDiary(page, { date: YESTERDAY, items: [{ ...rice, leftoverG: 100 }] });
    await app.tap('Add food');
    await app.tap('Meal: Lunch');
    await page.getByRole('radio', { name: 'Dinner' }).tap();
    await app.tap('Add leftovers of White rice');
    await app.tap('Close');
    await expect(app.text('Dinner').locator('..')).toContainText('130');
  });
});
