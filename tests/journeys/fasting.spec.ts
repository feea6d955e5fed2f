import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { blockDatabase } from '../support/diary';
import { expect, test } from '../support/journey';

async function startFirstFast(app) {
  await app.tap('Start fast');
  await app.tap('Got it, start');
  await expect(app.button('End fast')).toBeVisible();
}

const logFood = (page) =>
  page.evaluate(async () => {
    const { calendar, diary } = mesuraDev.runtime;
    const per100g = { kcal: 379, proteinG: 13, carbsG: 68, fatG: 7 };
    const items = [{ name: 'Oats', kind: 'dish', grams: 80, per100g }];
    await diary.log({ date: calendar.today(), slot: 'lunch', source: 'manual', items });
  });

test.describe('on the Fasting tab', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await page.getByRole('tab', { name: 'Fasting' }).tap();
  });

  test('acceptance check 7: a 16:8 fast ended at 16 h 1 min is completed, with a streak of 1', async ({
    app,
  }) => {
    await startFirstFast(app);
    await app.advanceClock(16 * HOUR_MS + MINUTE_MS);
    await app.tap('End fast');

    await expect(app.button('Log first meal')).toBeVisible();
    await expect(app.text('1-day streak')).toBeVisible();
    await app.tap('History');
    await expect(app.button(/^16 h 0\d min.*Completed$/)).toBeVisible();
  });

  test('acceptance check 8: a fast ended at 10 h is broken and leaves the streak unchanged', async ({
    app,
  }) => {
    await startFirstFast(app);
    await app.advanceClock(16 * HOUR_MS);
    await app.tap('End fast');
    await expect(app.text('1-day streak')).toBeVisible();

    await app.tap('Start fast');
    await expect(app.button('End fast')).toBeVisible();
    await app.advanceClock(10 * HOUR_MS);
    await app.tap('End fast');
    await app.tap('End early');

    await expect(app.text('Ended early')).toBeVisible();
    await expect(app.text('1-day streak')).toBeVisible();
    await app.tap('History');
    await expect(app.button(/^10 h.*Ended early$/)).toBeVisible();
  });

  test('a fast that was ended by mistake is resumed', async ({ app }) => {
    await startFirstFast(app);
    await app.advanceClock(10 * HOUR_MS);
    await app.tap('End fast');
    await app.tap('End early');
    await app.tap('Ended by mistake? Resume');

    await expect(app.text(/^10 h.*elapsed$/)).toBeVisible();
  });

  test('declining the first safety note starts no fast', async ({ app, page }) => {
    await app.tap('Start fast');
    await expect(page.getByRole('dialog')).toContainText(/pregnant.*diabetes.*eating disorder/);
    await app.tap('Not now');
    await app.restart();

    expect(await page.evaluate(() => mesuraDev.runtime.fasting.store.getState().active)).toBeNull();
  });

  test('a custom schedule changes the goal of a backdated fast', async ({ app, page }) => {
    await app.tap('I started earlier');
    await page.getByLabel('Start time').fill('08:00');
    await app.tap('Save');
    await app.tap('Got it, start');
    await page.getByRole('radio', { name: 'Custom' }).tap();
    await app.tap('Decrease Fasting goal');
    await app.tap(/^For this fast too/);

    await expect(app.text('15:9 · goal at 23:00')).toBeVisible();
  });

  test('every stepper tap counts while a save is pending', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Custom' }).tap();
    await app.button('Decrease Fasting goal').waitFor();
    const unblockDatabase = await blockDatabase(page);
    for (let tapCount = 0; tapCount < 3; tapCount++) await app.tap('Decrease Fasting goal');
    await unblockDatabase();

    await expect(app.text('13 h fast, 11 h eating window')).toBeVisible();
  });

  test('a timer left running for days can be ended at its goal', async ({ app }) => {
    await startFirstFast(app);
    await app.advanceClock(120 * HOUR_MS);
    await app.tap('End fast');
    await app.tap('Save');

    await expect(app.text('No streak')).toBeVisible();
    await app.tap('History');
    await expect(app.button(/^16 h, Fri 8 Jan.*Completed$/)).toBeVisible();
  });

  test('ending a forgotten timer from the food offer asks when the fast ended', async ({
    app,
    page,
  }) => {
    await startFirstFast(app);
    await app.advanceClock(120 * HOUR_MS);
    await logFood(page);

    await expect(page.getByRole('radio', { name: /^At my goal time/ })).toBeChecked();
  });

  test('undoing the deletion of a forgotten timer restores it as active', async ({ app }) => {
    await startFirstFast(app);
    await app.advanceClock(120 * HOUR_MS);
    await app.tap('End fast');
    await app.tap('At another time');
    await app.tap('Delete fast');
    await expect(app.button('Start fast')).toBeVisible();
    await app.tap('Undo');

    await expect(app.button('End fast')).toBeVisible();
  });

  test('a fast starts from the last meal', async ({ app, page }) => {
    await logFood(page);
    await app.advanceClock(2 * HOUR_MS);
    await app.tap(/^Start from my last meal/);
    await app.tap('Got it, start');

    await expect(app.text(/^2 h.*elapsed$/)).toBeVisible();
  });

  test('a last meal logged yesterday is labelled with its day', async ({ app, page }) => {
    await logFood(page);
    await app.advanceClock(15 * HOUR_MS);

    await expect(app.button(/^Start from my last meal \(yesterday\s14:2\d\)$/)).toBeVisible();
  });

  test('the end of an active fast can be backdated', async ({ app, page }) => {
    await startFirstFast(app);
    await app.advanceClock(20 * HOUR_MS);
    await app.tap('Edit times');
    await page.getByLabel('Start time').fill('14:00');
    await page.getByRole('switch', { name: "I'm still fasting" }).tap();
    await page.getByLabel('End time').fill('07:30');
    await app.tap('Save');
    await app.tap('History');

    await expect(app.button(/^17 h 30 min.*Completed$/)).toBeVisible();
  });

  test('deleting a past fast removes it from the streak', async ({ app }) => {
    await app.tap('Add a past fast');
    await app.tap('Save');
    await expect(app.text('1-day streak')).toBeVisible();
    await app.tap('History');
    await app.tap(/Completed$/);
    await app.tap('Delete fast');
    await app.tap('Back');

    await expect(app.text('No streak')).toBeVisible();
  });
});

test('logging food during a fast offers to end it', async ({ app, page }) => {
  await app.open();
  await logFood(page);
  await startFirstFast(app);
  await app.advanceClock(3 * HOUR_MS);
  await app.tap('Add food');
  await page.getByRole('dialog').getByRole('button', { name: /Oats/ }).tap();
  await app.tap('Close');
  await app.tap(/^End at 17:2\d$/);

  await expect(app.button('Start fast')).toBeVisible();
});
