import { oats, rice, salmon } from '../../core/src/diary/testing/foods';
import {
  expectEatenKcal,
  getCalorieRing,
  getDiaryRow,
  getField,
  openDiaryRow,
  seedDiary,
} from '../support/diary';
import { expect, test } from '../support/journey';
import { getReviewItem, getSaveButton, typeItemGrams } from '../support/scan';
import { swipeHorizontally } from '../support/swipe';

const TEN_HOURS_MS = 10 * 60 * 60 * 1000;
const selectRadio = (page, name) => page.getByRole('radio', { name }).tap();

test.describe('with one entry', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await seedDiary(page, { items: [oats] });
  });

  test('acceptance check 3: deleting it shows 0 kcal and the empty state', async ({
    app,
    page,
  }) => {
    await openDiaryRow(page, 'Oats');
    await app.tap('Delete');
    await expectEatenKcal(page, 0);
    await expect(app.text('Nothing logged yet')).toBeVisible();
  });

  test('Undo restores it after a delete', async ({ app, page }) => {
    await openDiaryRow(page, 'Oats');
    await app.tap('Delete');
    await app.tap('Undo');
    await expectEatenKcal(page, 303);
  });

  test('opening another page dismisses the Undo toast', async ({ app, page }) => {
    await openDiaryRow(page, 'Oats');
    await app.tap('Delete');
    await app.button('Undo').waitFor();
    await app.tap('Settings');
    await app.text('Language').waitFor();
    expect(await app.button('Undo').count()).toBe(0);
  });

  test('it survives a restart', async ({ app, page }) => {
    await app.restart();
    await expect(getDiaryRow(page, 'Oats, 80 g')).toBeVisible();
  });

  test('edited calories scale with a new amount', async ({ app, page }) => {
    await openDiaryRow(page, 'Oats');
    await getField(page, 'Calories').fill('320');
    await getField(page, 'Amount of Oats').fill('12,5');
    await app.tap('Save');
    await expectEatenKcal(page, 50);
  });

  test('an edited macro scales with a new amount while Calories is blank', async ({ page }) => {
    await openDiaryRow(page, 'Oats');
    await getField(page, 'Protein').fill('20');
    await getField(page, 'Calories').fill('');
    await getField(page, 'Amount of Oats').fill('40');
    await expect(getField(page, 'Protein')).toHaveValue('10');
  });

  test('the editor moves it to another date', async ({ app, page }) => {
    await openDiaryRow(page, 'Oats');
    await getField(page, 'Date').fill('2027-01-05');
    await app.tap('Save');
    await selectRadio(page, 'Tuesday, 5 January, logged');
    await expectEatenKcal(page, 303);
  });

  test('Today rolls over at midnight', async ({ app, page }) => {
    await app.advanceClock(TEN_HOURS_MS);
    await expect(app.text('Friday, 8 January')).toBeVisible();
    await expectEatenKcal(page, 0);
  });

  test('yesterday keeps its target after the target changes', async ({ app, page }) => {
    await app.advanceClock(TEN_HOURS_MS);
    await page.evaluate(() => mesuraDev.runtime.profile.update({ kcalTarget: 2000 }));
    await expect(getCalorieRing(page)).toHaveAttribute('aria-valuetext', '0 of 2,000 kcal');
    await selectRadio(page, 'Thursday, 7 January');
    await expect(getCalorieRing(page)).toHaveAttribute('aria-valuetext', '303 of 2,226 kcal');
  });

  test('exceeding the target shows the excess', async ({ app, page }) => {
    await seedDiary(page, { items: [{ ...salmon, grams: 1000 }] });
    await expect(app.text('Over target').locator('..')).toContainText('137');
  });
});

test.describe('date navigation', () => {
  test.beforeEach(({ app }) => app.open());

  test('swiping the week strip to the left shows the next week', async ({ app, page }) => {
    await swipeHorizontally(page.getByRole('radio', { name: 'Saturday' }), -150);
    await expect(app.text('14 January')).toBeVisible();
  });

  test('food is logged to a day selected in the calendar', async ({ app, page }) => {
    await app.tap(/Choose a day/);
    await app.tap('Previous month');
    await selectRadio(page, 'Friday, 25 December 2026');
    await app.tap('Add to dinner');
    await getField(page, 'Calories').fill('900');
    await app.tap('Add calories');
    await expectEatenKcal(page, 900);
    await app.tap('Back to today');
    await expectEatenKcal(page, 0);
  });
});

test.describe('with a saved meal', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await seedDiary(page, { source: 'photo', mealName: 'Salmon plate', items: [salmon, rice] });
    await openDiaryRow(page, 'Salmon plate');
  });

  test("typing an item's amount updates the total", async ({ app, page }) => {
    await typeItemGrams({ app, page }, 'White rice', '100');
    await getSaveButton(page).tap();
    await expectEatenKcal(page, 288 + 130);
  });

  test('a searched food is added as an item', async ({ app, page }) => {
    await app.tap('Add');
    await app.tap('Search foods');
    await page.getByRole('checkbox', { name: 'Banana' }).tap();
    await app.tap(/^Add · /);
    await getSaveButton(page).tap();
    await expect(getDiaryRow(page, 'Salmon plate')).toContainText('3 items');
  });

  test('it moves to another date', async ({ app, page }) => {
    await app.tap(/^Lunch · Today/);
    await getField(page, 'Date').fill('2027-01-06');
    await app.tap('Done');
    await app.tap('Save to yesterday');
    await selectRadio(page, 'Wednesday, 6 January, logged');
    await expectEatenKcal(page, 496);
  });

  test('closing it after an edit asks for confirmation', async ({ app, page }) => {
    await typeItemGrams({ app, page }, 'White rice', '100');
    await app.tap('Close');
    await expect(app.text('Discard your changes?')).toBeVisible();
  });

  test('it is repeated as a second row', async ({ app, page }) => {
    await app.tap('Repeat');
    await selectRadio(page, 'Dinner');
    await app.tap('Repeat meal');
    await expect(getDiaryRow(page, 'Salmon plate')).toHaveCount(2);
  });

  test('it cannot be saved without any item', async ({ app, page }) => {
    for (const name of ['Salmon', 'White rice']) {
      await getReviewItem(page, name).tap();
      await app.tap('Remove');
    }
    await expect(getSaveButton(page)).toBeDisabled();
  });

  test('it is deleted with all its items', async ({ app }) => {
    await app.tap('Delete');
    await expect(app.text('Nothing logged yet')).toBeVisible();
  });
});
