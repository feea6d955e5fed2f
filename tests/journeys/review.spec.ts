import { grantConsent } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { expect, test } from '../support/journey';
import { getReviewItem, getSaveButton, scanWithCamera } from '../support/scan';
import { swipeHorizontally } from '../support/swipe';

const expectMealKcal = (page, kcal) => expect(getSaveButton(page)).toContainText(` ${kcal} kcal`);

async function typeRiceGrams({ app, page }, grams) {
  await app.tap(/^White rice: /);
  await page.getByRole('textbox', { name: 'Amount of White rice' }).fill(grams);
  await app.tap('Done');
}

async function enterTotalWeight({ app, page }, grams) {
  await page.getByRole('switch', { name: 'I weighed it' }).tap();
  await page.getByRole('textbox', { name: 'Total weight' }).fill(grams);
  await app.tap('Done');
}

async function submitFix({ app, page }, words) {
  await app.tap('Fix it');
  await page.getByRole('textbox', { name: "What's wrong?" }).fill(words);
  await app.tap('Update meal');
}

// The sample plate: salmon 288, rice 208, broccoli 28 and sauce 126 (44 of it oil): 650 kcal in 415 g.
test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
  await scanWithCamera(page);
  await expectMealKcal(page, 650);
});

test('selecting an alternative replaces the low-confidence item', async ({ app, page }) => {
  await app.tap('1 to check');
  await app.tap('Tzatziki');
  await expect(getReviewItem(page, 'Tzatziki')).toContainText('35 g');
  await expect(app.button('1 to check')).toBeHidden();
});

test('a swap from search keeps the grams', async ({ app, page }) => {
  await app.tap(/^White rice .*kcal$/);
  await app.tap('Search foods');
  await page.getByRole('textbox', { name: 'Search foods' }).fill('banana');
  await app
    .button(/^Banana/)
    .first()
    .tap();
  await expect(app.button('Banana: 160 g')).toBeVisible();
});

test('an item added from search counts towards the total', async ({ app, page }) => {
  await app.tap('Add an item');
  await page.getByRole('textbox', { name: 'Search foods' }).fill('banana');
  await page
    .getByRole('checkbox', { name: /^Banana/ })
    .first()
    .tap();
  await app.tap('Add');
  await expectMealKcal(page, 650 + 105);
});

test('the item form changes the name and the nutrients', async ({ app, page }) => {
  await app.tap(/^Broccoli .*kcal$/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Buttered broccoli');
  await page.getByRole('textbox', { name: 'Calories' }).fill('78');
  await app.tap('Done');
  await expect(app.button(/^Buttered broccoli Your values 78\s+kcal$/)).toBeVisible();
});

test('an item removed by a swipe can be restored', async ({ app, page }) => {
  await swipeHorizontally(getReviewItem(page, 'Grilled salmon'), -180);
  await expectMealKcal(page, 650 - 288);
  await app.tap('Undo');
  await expectMealKcal(page, 650);
});

test('an oil level replaces the estimated oil', async ({ page }) => {
  await page.getByRole('radio', { name: 'Regular' }).tap();
  await expectMealKcal(page, 650 - 44 + 124);
});

test('a weighed total rescales the items', async ({ app, page }) => {
  await enterTotalWeight({ app, page }, '830');
  await expect(app.button('White rice: 320 g')).toBeVisible();
});

test('removing a food from a weighed plate asks whether it was on the scale', async ({
  app,
  page,
}) => {
  await enterTotalWeight({ app, page }, '415');
  await submitFix({ app, page }, 'no broccoli');
  await app.tap('Yes, I left it');
  await expect(app.text(/on the scale/)).toBeHidden();
  await expectMealKcal(page, 650 - 28);
});

test('the uneaten share can be logged from Quick add', async ({ app, page }) => {
  await page.getByRole('slider', { name: 'How much did you eat?' }).tap();
  await expectMealKcal(page, 325);
  await getSaveButton(page).tap();
  await app.tap('Add food');
  await app.tap(/^Add leftovers of Salmon/);
  await expectEatenKcal(page, 650);
});

test('a fix changes the foods and keeps an edited amount', async ({ app, page }) => {
  await typeRiceGrams({ app, page }, '180,5');
  await submitFix({ app, page }, "that's quinoa, and there's no broccoli");
  await expect(app.button('Quinoa: 180.5 g')).toBeVisible();
  await expect(getReviewItem(page, 'Broccoli')).toBeHidden();
});

test('a fix lists its changes and can be undone', async ({ app, page }) => {
  await submitFix({ app, page }, "that's quinoa");
  await expect(app.text('White rice → Quinoa')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.button('White rice: 160 g')).toBeVisible();
});

test('a fix that changes nothing says so', async ({ app, page }) => {
  await submitFix({ app, page }, 'looks good');
  await expect(app.text(/changed nothing, so it didn't use a fix/)).toBeVisible();
});

test('a fix uses no additional scan', async ({ app, page }) => {
  await submitFix({ app, page }, 'no broccoli');
  await expectMealKcal(page, 650 - 28);
  await app.tap('Retake photo');
  await app.tap('Discard');
  await page.evaluate(() => mesuraDev.runtime.subscription.refreshAllowance());
  await expect(app.text('2 of 3 left today')).toBeVisible();
});

test('a failed fix leaves the meal unchanged', async ({ app, backend, page }) => {
  backend.model.queue({ status: 503 });
  await submitFix({ app, page }, 'no broccoli');
  await expect(app.text(/your meal is unchanged/)).toBeVisible();
  await app.tap('Close');
  await expectMealKcal(page, 650);
});

test('a corrected amount is offered on the next scan', async ({ app, page }) => {
  await typeRiceGrams({ app, page }, '180');
  await getSaveButton(page).tap();
  await scanWithCamera(page);
  await app.tap('Your usual 180 g');
  await expect(app.button('White rice: 180 g')).toBeVisible();
});

test('a double tap on Save stores the meal once', async ({ page }) => {
  await getSaveButton(page).tap({ trial: true });
  const { x, y, width, height } = await getSaveButton(page).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expectEatenKcal(page, 650);
  expect(await page.evaluate(() => mesuraDev.runtime.diary.entriesOn('2027-01-07'))).toHaveLength(
    4,
  );
});

test('closing an edited review asks for confirmation', async ({ app }) => {
  await app.tap('Increase White rice');
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.button('White rice: 170 g')).toBeVisible();
});

for (const buttonName of ['Close', 'Retake photo']) {
  test(`${buttonName} asks before discarding an unedited review`, async ({ app }) => {
    await app.tap(buttonName);
    await expect(app.text('Discard this meal?')).toBeVisible();
  });
}

test('the meal is saved under the name and slot chosen in its details', async ({ app, page }) => {
  await app.tap('Meal details');
  await page.getByRole('textbox', { name: 'Meal name' }).fill('Friday fish');
  await page.getByRole('radio', { name: 'Dinner' }).tap();
  await app.tap('Done');
  await getSaveButton(page).tap();
  await expect(app.text('Added to dinner: Friday fish')).toBeVisible();
});
