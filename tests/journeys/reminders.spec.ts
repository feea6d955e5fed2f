import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { openDiaryRow, seedDiary } from '../support/diary';
import { expect, test } from '../support/journey';
import { buyOnPaywall, storeEvent } from '../support/pro';

const RICE = {
  name: 'Rice',
  kind: 'dish',
  grams: 100,
  per100g: { kcal: 100, proteinG: 3, carbsG: 20, fatG: 1 },
};

const getSwitch = (page, name) => page.getByRole('switch', { name });
const getNotification = (page) => page.getByRole('status', { name: 'Notification' });
const tapNotification = (page, title) => getNotification(page).getByText(title).tap();
const countPending = (page) =>
  page.evaluate(async () => (await mesuraDev.runtime.services.push.pending()).length);
const listHealthSamples = (page) =>
  page.evaluate(() => mesuraDev.runtime.services.healthStore.records.getState().samples);
const pressDevAction = (app, name) =>
  app.inDevPanel((panel) => panel.getByRole('button', { name }).tap());

async function openReminders(app) {
  await app.tap('Settings');
  await app.tap(/^Reminders/);
}

test('acceptance check 9: a meal reminder at 23:00 does not fire in quiet hours 22:00–07:00', async ({
  app,
  page,
}) => {
  await app.open();
  await openReminders(app);
  await expect(app.button(/^Quiet hours/)).toContainText('22:00–07:00');
  await app.tap(/^Dinner/);
  await page.getByLabel('Time', { exact: true }).fill('23:00');
  await expect(page.getByRole('alert')).toContainText("won't be sent");
  await app.tap('Save');
  await expect(getSwitch(page, 'Dinner')).toBeChecked();

  await app.advanceClock(DAY_MS);
  expect(await countPending(page)).toBe(0);
  await expect(getNotification(page)).toBeHidden();

  // Control: the same reminder fires once the window no longer covers it.
  await app.tap(/^Quiet hours/);
  await page.getByLabel('From', { exact: true }).fill('23:30');
  await expect.poll(() => countPending(page)).toBeGreaterThan(0);
  await app.advanceClock(DAY_MS);
  await expect(getNotification(page)).toContainText('Time for dinner');
});

test('tapping a reminder opens its screen', async ({ app, page }) => {
  await app.open();
  await openReminders(app);
  for (const name of ['Weigh-in', 'Fast start', 'Snack']) await getSwitch(page, name).tap();
  await expect(app.text('Today 17:00')).toBeVisible();

  await app.advanceClock(3 * HOUR_MS);
  await tapNotification(page, 'Had a snack?');
  await expect(app.button(/^Scan photo/)).toBeVisible();

  await app.advanceClock(3 * HOUR_MS);
  await tapNotification(page, 'Time to start your fast');
  await expect(page.getByRole('tab', { name: 'Fasting', selected: true })).toBeVisible();

  await app.advanceClock(12 * HOUR_MS);
  await tapNotification(page, 'Time to weigh in');
  await expect(page.getByRole('heading', { name: 'Add weight' })).toBeVisible();
});

test('the weekdays fit in one row at a width of 360', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.open();
  await openReminders(app);
  await app.tap(/^Dinner/);
  const weekdays = page.getByRole('checkbox');
  await expect(weekdays).toHaveCount(7);

  const rowOffsets = await weekdays.evaluateAll((elements) =>
    elements.map(({ offsetTop }) => offsetTop),
  );
  expect(new Set(rowOffsets).size).toBe(1);
});

test('the denied banner shows until notifications are allowed', async ({ app }) => {
  await app.open();
  await pressDevAction(app, 'Deny notifications');
  await openReminders(app);
  await expect(app.text('Notifications are off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await pressDevAction(app, 'Allow notifications');
  await expect(app.text('Notifications are off')).toBeHidden();
});

test('deleting a synced entry removes its health sample', async ({ app, page }) => {
  await app.open();
  await app.tap('Settings');
  await getSwitch(page, 'Health sync').tap();
  await app.tap('Back');
  await seedDiary(page, { items: [RICE] });
  await expect.poll(() => listHealthSamples(page)).toMatchObject([{ name: 'Rice', carbsG: 20 }]);

  await openDiaryRow(page, 'Rice');
  await app.tap(/^Delete/);
  await expect.poll(() => listHealthSamples(page)).toEqual([]);
});

test('denying health access turns the toggle off', async ({ app, page }) => {
  await app.open();
  await app.tap('Settings');
  await getSwitch(page, 'Health sync').tap();
  await expect(getSwitch(page, 'Health sync')).toBeChecked();
  await pressDevAction(app, 'Deny health access');
  await expect(getSwitch(page, 'Health sync')).not.toBeChecked();

  await getSwitch(page, 'Health sync').tap();
  await app.tap('Not now');
  await expect(getSwitch(page, 'Health sync')).not.toBeChecked();
});

test('AI notifications are locked, resume after a purchase and stop after a refund', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Settings');
  await getSwitch(page, 'AI notifications').tap();
  await buyOnPaywall(app);
  await app.tap(/^Allow/);
  await expect(app.text(/You have 2,226 kcal left today/)).toBeVisible();

  await seedDiary(page, { items: [RICE] });
  await expect(app.text(/You have 2,126 kcal left today/)).toBeVisible();
  await app.advanceClock(5 * HOUR_MS);
  await expect(getNotification(page)).toContainText('2,126 kcal left');

  await storeEvent(page, 'refund');
  await expect(getSwitch(page, 'Send AI notifications')).not.toBeChecked();
  await expect.poll(() => countPending(page)).toBe(0);
});
