import { HOUR_MS } from '@mesura/core/days';
import { broccoli, oats, rice, salmon } from '../../core/src/diary/testing/foods';
import { grantConsent } from '../support/coach';
import { getField, openDiaryRow, seedDiary } from '../support/diary';
import { expect, test } from '../support/journey';
import { becomePro } from '../support/pro';

/** `pauseAt` accepts only a time that is still in the page's future. */
const PAUSE_LEAD_MS = 5000;
const TAP_INTERVAL_MS = 150;

/**
 * Taps `button`, then the same position once `nextView` is shown. The page's timers are paused
 * meanwhile, so the interval between the taps does not depend on the machine's speed.
 */
async function doubleTap(button, nextView) {
  const { clock, touchscreen } = button.page();
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await clock.pauseAt(Date.now() + PAUSE_LEAD_MS);
  await touchscreen.tap(x + width / 2, y + height / 2);
  // Query results arrive in a timeout, and a sheet needs animation frames to reach its position.
  await expect.poll(() => clock.runFor(1).then(() => nextView.isVisible())).toBe(true);
  await clock.runFor(TAP_INTERVAL_MS);
  await touchscreen.tap(x + width / 2, y + height / 2);
  await clock.resume();
}

/** The read is queued behind any write that a tap started. */
const readEntries = (page) => page.evaluate(() => mesuraDev.runtime.diary.entriesOn('2027-01-07'));

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  // Sheets open without an animation, which paused timers would stop.
  await page.emulateMedia({ reducedMotion: 'reduce' });
});

test('a double tap on Continue skips no onboarding step', async ({ app, page }) => {
  await app.install();
  await app.tap('Continue without account');
  await app.tap('Continue');
  await page.getByRole('radio', { name: /^Fat loss/ }).tap();
  await app.tap('Continue');
  await page.getByRole('radio', { name: /^Male/ }).tap();
  await doubleTap(app.button('Continue'), getField(page, 'Height'));
  await expect(app.text('4 of 8')).toBeVisible();
});

test.describe('after onboarding', () => {
  test.beforeEach(({ app }) => app.open());

  test('a double tap on Add food logs no suggestion', async ({ app, page }) => {
    await seedDiary(page, { date: '2027-01-06', items: [oats] });
    await doubleTap(app.button('Add food'), app.button('Add Oats'));
    expect(await readEntries(page)).toEqual([]);
  });

  test("a double tap on an item's Done does not save and close its meal", async ({ app, page }) => {
    await seedDiary(page, { mealName: 'Salmon plate', items: [salmon, rice, broccoli] });
    await openDiaryRow(page, 'Salmon plate');
    await app.tap(/^Broccoli, .*kcal$/);
    await doubleTap(app.button('Done'), app.button('Repeat'));
    await expect(app.button('Repeat')).toBeVisible();
  });

  test('a double tap on Repeat does not submit the sheet that it opens', async ({ app, page }) => {
    await seedDiary(page, { mealName: 'Salmon plate', items: [salmon, rice] });
    await openDiaryRow(page, 'Salmon plate');
    await doubleTap(app.button('Repeat'), app.button('Repeat meal'));
    expect(await readEntries(page)).toHaveLength(2);
  });

  for (const tabName of ['Today', 'Fasting']) {
    test(`a double tap on End fast starts no new fast on ${tabName}`, async ({ app, page }) => {
      await page.getByRole('tab', { name: tabName }).tap();
      await app.tap('Start fast');
      await app.tap('Got it, start');
      await app.button('End fast').waitFor();
      await app.advanceClock(17 * HOUR_MS);
      await doubleTap(app.button('End fast'), app.button('Start fast'));

      const activeFast = await page.evaluate(async () => {
        await mesuraDev.runtime.fasting.load();
        return mesuraDev.runtime.fasting.store.getState().active;
      });
      expect(activeFast).toBeNull();
    });
  }

  test('a double tap on Estimate meal does not cancel the scan', async ({ app, backend, page }) => {
    await grantConsent(page);
    await becomePro(page);
    backend.model.queue({ hang: true });
    await app.tap('Add food');
    await app.tap('Describe a meal');
    await getField(page, 'What did you eat?').fill('rice');
    await doubleTap(app.button('Estimate meal'), app.button('Cancel'));
    await expect(app.text('Working out your meal')).toBeVisible();
  });
});
