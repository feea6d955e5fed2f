import { oats } from '../../core/src/diary/testing/foods';
import { grantConsent } from '../support/coach';
import {
  expectEatenKcal,
  fillFields,
  getDiaryRow,
  getField,
  startActionCounter,
} from '../support/diary';
import { expect, test } from '../support/journey';
import { becomePro } from '../support/pro';

const ADD_BUTTON = /^Add · /;

const waitForResults = (page) => expect(page.locator('[aria-busy=true]')).toHaveCount(0);
const getResult = (page, name) =>
  page.getByRole('checkbox').filter({ has: page.getByText(name, { exact: true }) });

async function selectChip(page, name) {
  await page.getByRole('radio', { name, exact: true }).tap();
  await waitForResults(page);
}

async function selectFood(page, query, name) {
  await getField(page, 'Search foods').fill(query);
  await waitForResults(page);
  await expect(page.getByRole('heading', { name: 'Common foods' })).toBeHidden();
  await getResult(page, name).tap();
}

test.beforeEach(({ app }) => app.open());

test('two searched foods with amounts take 7 actions', async ({ app, page }) => {
  const getActionCount = await startActionCounter(page);
  await app.tap('Add food');
  await app.tap('Search');
  await expect(getField(page, 'Search foods')).toBeFocused();
  // Unlike `fill`, the keyboard neither focuses the field nor clears it.
  await page.keyboard.type('200g white rice');
  await getResult(page, 'White rice').filter({ hasText: '200 g' }).tap();
  await page.keyboard.type('2 bananas');
  await getResult(page, 'Banana').filter({ hasText: '2 medium' }).tap();
  await app.tap(ADD_BUTTON);

  await expectEatenKcal(page, 260 + 210);
  expect(await getActionCount()).toBe(7);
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
    await expect(page.getByRole('checkbox').first()).toHaveText(/cheese/i);
    await expect(page.getByRole('checkbox')).toHaveCount(9);
    await expect(async () => {
      await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
      expect(await page.getByRole('checkbox').count()).toBe(20);
    }).toPass();
  });

  test("the diary shows the food's own unit", async ({ app, page }) => {
    await selectFood(page, 'white rice', 'White rice');
    await app.tap('Increase White rice');
    await app.tap(ADD_BUTTON);
    await expect(getDiaryRow(page, 'White rice, 1½ cups')).toBeVisible();
  });

  test('an invalid amount from an earlier query blocks the save', async ({ app, page }) => {
    await selectFood(page, 'banana', 'Banana');
    await selectChip(page, 'g');
    await getField(page, 'Amount of Banana').fill('6000');
    await selectFood(page, 'white rice', 'White rice');
    await app.tap(ADD_BUTTON);
    await expect(page.getByRole('dialog')).toContainText('Enter between 1 and 5000 g.');
    await expectEatenKcal(page, 0);
  });

  test('a name without spaces wraps before the calories', async ({ app, page }) => {
    const name = 'Hafer'.repeat(12);
    await page.evaluate((portion) => mesuraDev.runtime.foods.save(portion), { ...oats, name });
    await getField(page, 'Search foods').fill(name);
    const row = page.getByRole('checkbox', { name });
    const nameBox = await app.text(name).boundingBox();
    const kcalBox = await row.getByText(/^\d+$/).boundingBox();
    expect(nameBox.x + nameBox.width).toBeLessThanOrEqual(kcalBox.x);
  });

  test('lists an edited own food with its new values', async ({ app, page }) => {
    await selectChip(page, 'My foods');
    await app.tap('Edit Oats');
    await fillFields(page, { Name: 'Porridge', Calories: '400' });
    await app.tap('Save');
    await expect(page.getByRole('checkbox')).toHaveText(/^Porridge.*400$/);
  });

  test('"Also save to My foods" applies an entry edit to the own food', async ({ app, page }) => {
    await selectChip(page, 'My foods');
    await page.getByRole('checkbox').tap();
    await app.tap(ADD_BUTTON);
    await getDiaryRow(page, 'Oats').tap();
    await fillFields(page, { Name: 'Porridge' });
    await page.getByRole('switch', { name: 'Also save to My foods' }).tap();
    await app.tap('Save');

    await app.tap('Add food');
    await app.tap('Search');
    await selectChip(page, 'My foods');
    await expect(page.getByRole('checkbox')).toHaveText(/^Porridge/);
  });

  test('"Also save to My foods" keeps a serving size set after logging', async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'Oats' }).tap();
    await app.tap(ADD_BUTTON);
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
    await selectChip(page, 'My foods');
    await app.tap('Edit Oats');
    await app.tap('Delete');
    await expect(app.text('No foods here yet')).toBeVisible();
  });

  test('a starred food is listed under Favorites with its amount', async ({ app, page }) => {
    await selectFood(page, '200g white rice', 'White rice');
    await app.tap('Add White rice to favorites');
    await page.getByRole('checkbox', { checked: true }).tap();
    await app.tap('Clear search');
    await selectChip(page, 'Favorites');
    await expect(page.getByRole('checkbox')).toHaveText([/^White rice200 g/]);
  });

  test('a typed food with no weight joins the selection and can be tripled', async ({
    app,
    page,
  }) => {
    await selectFood(page, '100g banana', 'Banana');
    await getField(page, 'Search foods').fill('xuixo');
    await app.tap('Type it in');
    await selectChip(page, 'Per serving');
    await fillFields(page, { Calories: '300' });
    await app.tap('Save');
    await getField(page, 'Amount of Xuixo').fill('3');
    await app.tap(ADD_BUTTON);
    await expect(getDiaryRow(page, 'Xuixo, 3 portions')).toBeVisible();
    await expectEatenKcal(page, 89 + 900);
  });

  test('an estimate is selected and can be logged', async ({ app, page }) => {
    await grantConsent(page);
    await becomePro(page);
    await getField(page, 'Search foods').fill('180 g xuixo rice');
    await app.tap('Estimate it');
    await app.tap(ADD_BUTTON);
    await expect(getDiaryRow(page, 'White rice, 180 g')).toBeVisible();
  });
});
