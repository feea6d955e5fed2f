import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { seedDiary } from '../support/diary';
import { becomePro } from '../support/pro';
import { expect, test } from '../support/screenshots';

const MUESLI = {
  name: 'Muesli',
  kind: 'dish',
  grams: 60,
  per100g: { kcal: 360, proteinG: 10, carbsG: 66, fatG: 6 },
};

const loadHistory = (page, dayCount) =>
  page.evaluate((count) => mesuraDev.loadSampleHistory(mesuraDev.runtime, count), dayCount);

test('fasting', async ({ app, page, t, captureScreen }) => {
  const openTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).tap();
  await app.open();
  await openTab('Fasting');
  await expect(app.text(t('fasting:history.emptyTitle'))).toBeVisible();
  await captureScreen('fasting-empty');
  await page.getByRole('radio', { name: t('fasting:schedules.custom') }).tap();
  await captureScreen('fasting-custom');
  await page.getByRole('radio', { name: t('fasting:omadSpoken') }).tap();
  await captureScreen('fasting-omad');
  await page.getByRole('radio', { name: '16:8' }).tap();

  await loadHistory(page, 30);
  await captureScreen('fasting-eating-window');
  await openTab('Today');
  await captureScreen('fasting-tile-eating-window');
  await app.advanceClock(4 * HOUR_MS + 40 * MINUTE_MS);
  await app.tap(t('fasting:start'));
  await captureScreen('fasting-safety-note');
  await app.tap(t('fasting:safety.confirm'));
  await expect(app.button(t('fasting:end'))).toBeVisible();
  await app.advanceClock(12 * HOUR_MS + 24 * MINUTE_MS);
  await captureScreen('fasting-tile-active');
  await seedDiary(page, { slot: 'breakfast', items: [MUESLI] });
  await app.button(t('fasting:keepFasting')).waitFor();
  await captureScreen('fasting-end-offer');
  await app.tap(t('fasting:keepFasting'));

  await openTab('Fasting');
  await captureScreen('fasting-active');
  await app.tap(t('fasting:end'));
  await captureScreen('fasting-end-early');
  await app.tap(t('fasting:keepFasting'));
  await app.tap(t('fasting:editTimes'));
  await page.getByLabel(t('fasting:editor.start.time')).fill('09:00');
  await app.tap(t('save'));
  await captureScreen('fasting-editor-overlap');
  await app.tap(t('close'));
  await captureScreen('discard-changes');
  await app.tap(t('discard.confirm'));

  await app.advanceClock(4 * HOUR_MS);
  await captureScreen('fasting-goal-reached');
  await page.getByRole('radio', { name: '18:6' }).tap();
  await captureScreen('fasting-plan-change');
  await app.tap(new RegExp(`^${t('fasting:planChange.next')}`));
  await page.getByRole('radio', { name: '16:8' }).tap();
  await app.tap(t('fasting:end'));
  await app.button(t('fasting:resume')).scrollIntoViewIfNeeded();
  await captureScreen('fasting-completed');

  await app.advanceClock(9 * HOUR_MS);
  await captureScreen('fasting-ready');
  await app.tap(t('fasting:start'));
  await app.button(t('fasting:end')).waitFor();
  await app.advanceClock(10 * HOUR_MS);
  await app.tap(t('fasting:end'));
  await app.tap(t('fasting:endEarly.confirm'));
  await captureScreen('fasting-ended-early');
  await app.tap(t('fasting:resume'));
  await app.button(t('fasting:end')).waitFor();

  await app.advanceClock(27 * HOUR_MS);
  await captureScreen('fasting-forgotten');
  await openTab('Today');
  await captureScreen('fasting-tile-forgotten');
  await app.tap(t('fasting:end'));
  await captureScreen('fasting-end-question');
  await app.tap(t('save'));
  await openTab('Fasting');
  await app.tap(t('fasting:history.title'));
  await captureScreen('fasting-history');
  await app.tap(t('fasting:history.add'));
  await captureScreen('fasting-editor');
});

test('progress', async ({ app, page, t, captureScreen }) => {
  const checkInLink = app.button(new RegExp(`^${t('checkIn:title')}`));
  const weightInput = page.getByRole('textbox', { name: t('progress:weight') });
  await app.open();
  await page.getByRole('tab', { name: t('tabs.Progress') }).tap();
  await checkInLink.waitFor();
  await captureScreen('progress-empty');
  await app.tap(t('progress:addWeight'));
  await captureScreen('progress-add-weight');
  await weightInput.fill('8');
  await weightInput.blur();
  await captureScreen('progress-add-weight-invalid');
  await weightInput.fill('83,5');
  await app.tap(t('save'));
  await captureScreen('progress-one-weigh-in');
  await becomePro(page);
  await app.button(t('undo')).waitFor({ state: 'hidden' });
  await checkInLink.tap();
  await captureScreen('check-in-empty');
  await app.tap(t('back'));

  await loadHistory(page, 400);
  for (const range of ['7d', '90d', 'all', '30d']) {
    await page.getByRole('radio', { name: t(`progress:rangesSpoken.${range}`) }).tap();
    await captureScreen(`progress-${range}`);
  }
  await page.getByRole('slider', { name: t('progress:trend.chart') }).tap();
  await page.getByRole('slider', { name: t('progress:intake.chart') }).tap();
  await captureScreen('progress-selection');
  await app.tap(t('seeAll'));
  await captureScreen('progress-entries');
  await app.tap(new RegExp(`^${t('yesterday')}`));
  await captureScreen('progress-edit-weight');
});

test('progress while loading and after a failed query', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await page.evaluate(() => {
    mesuraDev.runtime.weight.loadProgress = () =>
      new Promise((_, reject) => (globalThis.rejectProgressQuery = reject));
  });
  await page.getByRole('tab', { name: t('tabs.Progress') }).tap();
  await captureScreen('progress-loading');
  await page.evaluate(() => rejectProgressQuery(new Error('Simulated query failure')));
  await captureScreen('progress-failed');
});
