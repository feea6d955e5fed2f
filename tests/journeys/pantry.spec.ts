import { grantConsent, logLunch, stockPantry } from '../support/coach';
import { getDiaryRow } from '../support/diary';
import { expect, test } from '../support/journey';
import { becomePro, buyOnPaywall } from '../support/pro';

const PANTRY = ['Chicken', 'Rice', 'Spinach', 'Eggs'].map((name) => ({ name }));

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
});

test('adds, edits and deletes a pantry item offline', async ({ app, page, context }) => {
  await context.setOffline(true);
  await app.tap('Pantry & Ideas');
  await app.tap('Add to pantry');
  await page.getByRole('textbox', { name: 'Food' }).fill('Chickpeas');
  await app.tap('Save');

  await app.tap('Chickpeas');
  await page.getByRole('textbox', { name: 'Amount (optional)' }).fill('2 cans');
  await app.tap('Save');

  await app.tap('Chickpeas 2 cans');
  await app.tap('Delete');
  await expect(app.text('What do you have at home?')).toBeVisible();
});

test('shows three ideas after a purchase', async ({ app, page }) => {
  await stockPantry(page, PANTRY);
  await app.tap('Pantry & Ideas');
  await app.tap('Get meal ideas');
  await buyOnPaywall(app);

  await expect(app.button(/^Log /)).toHaveCount(3);
});

test('logs an idea as one meal in one tap', async ({ app, page }) => {
  await becomePro(page);
  await stockPantry(page, PANTRY);
  await app.tap('Pantry & Ideas');
  await app.tap('Get meal ideas');
  await app.tap('Log Chicken, rice and spinach bowl');
  await expect(app.text('Logged')).toBeVisible();

  await app.tap('Back');
  await expect(getDiaryRow(page, 'Chicken, rice and spinach bowl')).toBeVisible();
});

test('logging an idea returns Today from a past day to the logged day', async ({ app, page }) => {
  await becomePro(page);
  await stockPantry(page, PANTRY);
  await page.getByRole('radio', { name: 'Tuesday, 5 January' }).tap();
  await app.tap('Pantry & Ideas');
  await app.tap('Get meal ideas');
  await app.tap('Log Chicken, rice and spinach bowl');
  await app.tap('Back');

  await expect(app.text('Thursday, 7 January')).toBeVisible();
});

test('leaves an allergen set in Settings out of the ideas', async ({ app, page }) => {
  await becomePro(page);
  await stockPantry(page, PANTRY);
  await app.tap('Settings');
  await app.tap('Diet and allergies');
  await page.getByRole('switch', { name: 'Egg' }).tap();
  await app.tap('Save');
  await expect(app.text('1 excluded')).toBeVisible();
  await app.tap('Back');
  await app.tap('Pantry & Ideas');
  await app.tap('Get meal ideas');

  await expect(app.button(/^Log /)).toHaveCount(3);
  await expect(app.button(/^Log .*eggs/i)).toHaveCount(0);
});

test('asks for a pantry item before requesting ideas', async ({ app }) => {
  await app.tap('Pantry & Ideas');
  await app.tap('Get meal ideas');

  await expect(app.text(/^Add at least one food/)).toBeVisible();
});

test('requests ideas when tapped before the pantry list has loaded', async ({ app, page }) => {
  await becomePro(page);
  await stockPantry(page, PANTRY);
  await app.tap('Pantry & Ideas');
  await app.text(/left today$/).waitFor();
  await page.evaluate(() => {
    const query = mesuraDev.runtime.queryClient.getQueryCache().find({ queryKey: ['pantry'] });
    query.setState({ status: 'pending', data: undefined });
  });
  await app.tap('Get meal ideas');

  await expect(app.button(/^Log /)).toHaveCount(3);
});

test('explains that no meal fits a day over target', async ({ app, page }) => {
  await logLunch(page, { kcal: 2400, proteinG: 120, carbsG: 280, fatG: 88 });
  await app.tap('Pantry & Ideas');

  await expect(app.text("You've reached today's target")).toBeVisible();
});

test('offline, the ideas section shows the offline message', async ({ app, page, context }) => {
  await becomePro(page);
  await stockPantry(page, PANTRY);
  await app.tap('Pantry & Ideas');
  await context.setOffline(true);

  await expect(app.text("You're offline")).toBeVisible();
});
