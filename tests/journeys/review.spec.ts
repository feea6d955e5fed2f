import { grantConsent } from '../support/coach';
import { expectEatenKcal, getField } from '../support/diary';
import { expect, test } from '../support/journey';
import { getReviewItem, getSaveButton, scanWithCamera, typeItemGrams } from '../support/scan';
import { swipeHorizontally } from '../support/swipe';

const expectMealKcal = (page, kcal) => expect(getSaveButton(page)).toContainText(` ${kcal} kcal`);

const expectItemText = (page, name, text) => expect(getReviewItem(page, name)).toContainText(text);

async function enterTotalWeight({ app, page }, grams) {
  await app.tap('Weigh');
  await getField(page, 'Scale reading').fill(grams);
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

test('four foods, the totals and the controls show without scrolling', async ({ app, page }) => {
  const controlBox = await app.button('Ate all').boundingBox();
  const saveBox = await getSaveButton(page).boundingBox();
  const footerPadding = 12;
  expect(controlBox.y + controlBox.height).toBeLessThanOrEqual(saveBox.y - footerPadding);
});

test('a pin opens its food', async ({ page }) => {
  await page.getByTestId('food-pin').filter({ hasText: 'Broccoli' }).tap();
  await expect(page.getByRole('dialog', { name: 'Broccoli' })).toBeVisible();
});

test('the stepper changes the count', async ({ app, page }) => {
  await getReviewItem(page, 'Grilled salmon').tap();
  await app.tap('Increase Grilled salmon');
  await app.tap('Done');
  await expectItemText(page, 'Grilled salmon', '1½ fillets · 210 g');
});

test('an amount that becomes invalid while typing is not applied', async ({ app, page }) => {
  await getReviewItem(page, 'White rice').tap();
  await getField(page, 'Amount of White rice').fill('9');
  await getField(page, 'Amount of White rice').fill('99');
  await expect(app.button(/^208 kcal eaten/)).toBeVisible();
  await expect(app.button('Done')).toBeDisabled();
});

test('selecting an alternative replaces the low-confidence item', async ({ app }) => {
  await app.tap(/Or tzatziki\?$/);
  await app.tap('Tzatziki');
  await app.tap('Done');
  await expect(app.button('Tzatziki, 2 tbsp · 35 g, 34 kcal')).toBeVisible();
});

test('a swap from search keeps the grams', async ({ app, page }) => {
  await getReviewItem(page, 'White rice').tap();
  await app.tap('Swap');
  await app.tap('Search foods');
  await page.getByRole('textbox', { name: 'Search foods' }).fill('banana');
  await app
    .button(/^Banana/)
    .first()
    .tap();
  await app.tap('Done');
  await expectItemText(page, 'Banana', '160 g');
});

test('an item added from search counts towards the total', async ({ app, page }) => {
  await app.tap('Add');
  await app.tap('Search foods');
  await page.getByRole('textbox', { name: 'Search foods' }).fill('banana');
  await page
    .getByRole('checkbox', { name: /^Banana/ })
    .first()
    .tap();
  await app.tap(/^Add · /);
  await expectMealKcal(page, 650 + 105);
});

test('the item form changes the name and the nutrients', async ({ app, page }) => {
  await getReviewItem(page, 'Broccoli').tap();
  await app.tap(/kcal eaten/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Buttered broccoli');
  await page.getByRole('textbox', { name: 'Calories' }).fill('78');
  await app.tap('Save');
  await expect(page.getByRole('dialog', { name: 'Buttered broccoli' })).toContainText(
    /Your values.*78 kcal eaten/,
  );
});

test('renaming a food offers the values of the food with that name', async ({ app, page }) => {
  await getReviewItem(page, 'White rice').tap();
  await app.tap(/kcal eaten/);
  await getField(page, 'Name').fill('banana');
  await app.tap(/^Use the values of Banana/);
  await app.tap('Done');
  await expectMealKcal(page, 650 - 208 + 142);
});

test('a product with an unknown barcode is created and then added', async ({ app, page }) => {
  await app.tap('Add');
  await app.tap('Scan a barcode');
  await app.tap(/^Type/);
  await page.getByRole('textbox').fill('4006381333931');
  await page.keyboard.press('Enter');
  await getField(page, 'Name').fill('Rye crackers');
  await getField(page, 'Calories').fill('400');
  await app.tap('Save');
  await app.tap('Add');
  await expectMealKcal(page, '1,050');
});

test('an item removed by a swipe can be restored', async ({ app, page }) => {
  await swipeHorizontally(getReviewItem(page, 'Grilled salmon'), -180);
  await expectMealKcal(page, 650 - 288);
  await app.tap('Undo');
  await expectMealKcal(page, 650);
});

test('an oil level replaces the estimated oil', async ({ app, page }) => {
  await app.tap('Oil');
  await page.getByRole('radio', { name: 'Regular' }).tap();
  await app.tap('Done');
  await expectMealKcal(page, 650 - 44 + 124);
});

test('a weighed total rescales the items', async ({ app, page }) => {
  await enterTotalWeight({ app, page }, '830');
  await expectItemText(page, 'White rice', '320 g');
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

test('kept leftovers can be logged from Quick add', async ({ app, page }) => {
  await app.tap('Ate all');
  await page.getByRole('slider', { name: 'How much did you eat?' }).tap();
  await page.getByRole('switch', { name: 'Keep the rest as leftovers' }).tap();
  await app.tap('Done');
  await expectMealKcal(page, 325);
  await getSaveButton(page).tap();
  await app.tap('Add food');
  await app.tap(/^Add leftovers of Salmon/);
  await expectEatenKcal(page, 650);
});

test('a fix changes the foods and keeps an edited amount', async ({ app, page }) => {
  await typeItemGrams({ app, page }, 'White rice', '180,5');
  await submitFix({ app, page }, "that's quinoa, and there's no broccoli");
  await expectItemText(page, 'Quinoa', '180.5 g');
  await expect(getReviewItem(page, 'Broccoli')).toBeHidden();
});

test('a fix lists its changes and can be undone', async ({ app, page }) => {
  await submitFix({ app, page }, "that's quinoa");
  await expect(app.text('White rice → Quinoa')).toBeInViewport();
  await app.tap('Undo');
  await expectItemText(page, 'White rice', '160 g');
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
  await typeItemGrams({ app, page }, 'White rice', '180');
  await getSaveButton(page).tap();
  await scanWithCamera(page);
  await getReviewItem(page, 'White rice').tap();
  await app.tap('Your usual 180 g');
  await app.tap('Done');
  await expectItemText(page, 'White rice', '180 g');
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

test('closing the review keeps its edits', async ({ app, page }) => {
  await typeItemGrams({ app, page }, 'White rice', '170');
  await app.tap('Close');
  await app.tap(/Your scan is ready/);
  await expectItemText(page, 'White rice', '170 g');
});

for (const buttonName of ['Discard scan', 'Retake photo']) {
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
