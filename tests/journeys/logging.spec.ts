import { broccoli, oats, rice, salmon } from '../../core/src/diary/testing/foods';
import {
  blockDatabase,
  expectEatenKcal,
  getDiaryRow,
  getField,
  seedDiary,
  startActionCounter,
} from '../support/diary';
import { expect, test } from '../support/journey';

const YESTERDAY = '2027-01-06';

async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

async function selectFood(page, query, name) {
  await getField(page, 'Search foods').fill(query);
  await expect(page.getByRole('heading', { name: 'Common foods' })).toBeHidden();
  await page
    .getByRole('checkbox')
    .filter({ has: page.getByText(name, { exact: true }) })
    .tap();
}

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

  test("the typed macros fill Today's three bars", async ({ app, page }) => {
    await fillFields(page, { Name: 'Oats', Amount: '200', Calories: '379' });
    await fillFields(page, { Protein: '13', Carbs: '68', Fat: '7' });
    await app.tap(/^Add to lunch/);
    for (const name of [/^Protein: 26 of 153/, /^Carbs: 136 of 264/, /^Fat: 14 of 62/]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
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

  test('searching and logging two foods with amounts takes 9 actions', async ({ app, page }) => {
    const getActionCount = await startActionCounter(page);
    await app.tap('Add food');
    await app.tap('Search');
    await selectFood(page, 'banana', 'Banana');
    await getField(page, 'Amount of Banana').fill('100');
    await selectFood(page, 'white rice', 'White rice');
    await getField(page, 'Amount of White rice').fill('200');
    await app.tap('Add to lunch');

    await expectEatenKcal(page, 89 + 260);
    expect(await getActionCount()).toBe(9);
  });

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
    await seedDiary(page, { items: [salmon, rice, broccoli, oats] });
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

test.describe('Search', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.evaluate((portion) => mesuraDev.runtime.foods.save(portion), oats);
    await app.tap('Add food');
    await app.tap('Search');
  });

  test('scrolling renders the results below the window', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await getField(page, 'Search foods').fill('cheese');
    // FlatList always renders its first 10 rows.
    await expect(page.getByRole('checkbox')).toHaveCount(10);
    await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('checkbox')).toHaveCount(12);
  });

  test('logs a food by household measure', async ({ app, page }) => {
    await selectFood(page, 'white rice', 'White rice');
    await page.getByRole('radio', { name: 'cup · 158 g' }).tap();
    await app.tap('Increase White rice');
    await app.tap('Add to lunch');
    await expect(getDiaryRow(page, 'White rice, 237 g')).toBeVisible();
  });

  test('an invalid amount from an earlier query blocks the save', async ({ app, page }) => {
    await selectFood(page, 'banana', 'Banana');
    await getField(page, 'Amount of Banana').fill('6000');
    await selectFood(page, 'white rice', 'White rice');
    await app.tap('Add to lunch');
    await expect(page.getByRole('dialog')).toContainText('Enter between 1 and 5000 g.');
    await expectEatenKcal(page, 0);
  });

  test('a name without spaces wraps before the calories', async ({ app, page }) => {
    const name = 'Hafer'.repeat(12);
    await page.evaluate((portion) => mesuraDev.runtime.foods.save(portion), { ...oats, name });
    await getField(page, 'Search foods').fill(name);
    const row = page.getByRole('checkbox', { name });
    const nameBox = await app.text(name).boundingBox();
    const kcalBox = await row.getByText(/^\d+\skcal$/).boundingBox();
    expect(nameBox.x + nameBox.width).toBeLessThanOrEqual(kcalBox.x);
  });

  test('lists an edited own food with its new values', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'My foods' }).tap();
    await app.tap('Edit Oats');
    await fillFields(page, { Name: 'Porridge', Calories: '400' });
    await app.tap('Save');
    await expect(page.getByRole('checkbox')).toHaveText(/Porridge.*400\u00a0kcal/);
  });

  test('"Also save to My foods" applies an entry edit to the own food', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'My foods' }).tap();
    await page.getByRole('checkbox').tap();
    await app.tap('Add to lunch');
    await getDiaryRow(page, 'Oats').tap();
    await fillFields(page, { Name: 'Porridge' });
    await page.getByRole('switch', { name: 'Also save to My foods' }).tap();
    await app.tap('Save');

    await app.tap('Add food');
    await app.tap('Search');
    await page.getByRole('radio', { name: 'My foods' }).tap();
    await expect(page.getByRole('checkbox')).toHaveText(/^Porridge/);
  });

  test('"Also save to My foods" keeps a serving size set after logging', async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'Oats' }).tap();
    await app.tap('Add to lunch');
    await page.evaluate((portion) => mesuraDev.runtime.foods.save(portion), {
      ...oats,
      servingG: 40,
    });
    await getDiaryRow(page, 'Oats').tap();
    await fillFields(page, { Protein: '12' });
    await page.getByRole('switch', { name: 'Also save to My foods' }).tap();
    await app.tap('Save');
    await app.text('Changes saved').waitFor();

    const ownFoods = await page.evaluate(() => mesuraDev.runtime.foods.all());
    expect(ownFoods).toMatchObject([{ proteinPer100g: 12, servingG: 40 }]);
  });

  test('no longer lists a deleted own food', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'My foods' }).tap();
    await app.tap('Edit Oats');
    await app.tap('Delete');
    await expect(app.text('No foods here yet')).toBeVisible();
  });
});
