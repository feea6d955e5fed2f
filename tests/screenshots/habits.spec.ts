import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { expect } from '../support/journey';
import { becomePro } from '../support/pro';
import { tour } from '../support/tour';

const loadHistory = (page, dayCount) =>
  page.evaluate((count) => mesuraDev.loadSampleHistory(mesuraDev.runtime, count), dayCount);
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

tour('fasting', async ({ app, page, t, shot }) => {
  const openTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click();
  await app.open();
  await openTab('Fasting');
  await expect(app.text(t('fasting:history.emptyTitle'))).toBeVisible();
  await shot('fasting-empty');
  await page.getByRole('radio', { name: t('fasting:schedules.custom') }).click();
  await shot('fasting-custom');
  await page.getByRole('radio', { name: '16:8' }).click();

  await loadHistory(page, 30);
  await shot('fasting-eating-window');
  await openTab('Today');
  await shot('fasting-tile-eating-window');
  await app.advanceClock(4 * HOUR_MS + 40 * MINUTE_MS);
  await app.tap(t('fasting:start'));
  await shot('fasting-safety-note');
  await app.tap(t('fasting:safety.confirm'));
  await expect(app.button(t('fasting:end'))).toBeVisible();
  await app.advanceClock(12 * HOUR_MS + 24 * MINUTE_MS);
  await shot('fasting-tile-active');
  await page.evaluate(() => mesuraDev.sampleDiary.exceedTarget(mesuraDev.runtime));
  await shot('fasting-end-offer');
  await app.tap(t('fasting:keepFasting'));

  await openTab('Fasting');
  await shot('fasting-active');
  await app.tap(t('fasting:end'));
  await shot('fasting-end-early');
  await app.tap(t('fasting:keepFasting'));
  await app.tap(new RegExp(`^${t('fasting:times.started')}`));
  await page.getByLabel(t('fasting:editor.start.time')).fill('09:00');
  await app.tap(t('save'));
  await shot('fasting-editor-overlap');
  await app.tap(t('close'));
  await app.tap(t('discard.confirm'));

  await app.advanceClock(4 * HOUR_MS);
  await shot('fasting-goal-reached');
  await app.tap(t('seeAll'));
  await shot('fasting-history');
  await app.tap(t('fasting:history.add'));
  await shot('fasting-editor');
});

tour('progress', async ({ app, page, t, shot }) => {
  const suggestionTitle = page.getByRole('heading', { name: t('progress:suggestion.title') });
  const weightInput = page.getByRole('textbox', { name: t('progress:weight') });
  await app.open();
  await page.getByRole('tab', { name: t('tabs.Progress') }).click();
  await suggestionTitle.waitFor();
  await shot('progress-empty');
  await app.tap(t('progress:addWeight'));
  await shot('progress-add-weight');
  await weightInput.fill('8');
  await weightInput.blur();
  await shot('progress-add-weight-invalid');
  await weightInput.fill('83,5');
  await app.tap(t('save'));
  await shot('progress-one-weigh-in');
  await becomePro(page);
  await scrollToTop(suggestionTitle);
  await shot('progress-suggestion-collecting');

  await loadHistory(page, 400);
  await expect(app.text(t('progress:suggestion.expenditure'))).toBeVisible();
  await scrollToTop(suggestionTitle);
  await shot('progress-suggestion');
  for (const range of ['7d', '90d', 'all', '30d']) {
    await page.getByRole('radio', { name: t(`progress:rangesSpoken.${range}`) }).click();
    await shot(`progress-${range}`);
  }
  await page.getByRole('slider', { name: t('progress:trend.chart') }).click();
  await page.getByRole('slider', { name: t('progress:intake.chart') }).click();
  await shot('progress-selection');
  await app.tap(t('seeAll'));
  await shot('progress-entries');
  await app.tap(new RegExp(`^${t('yesterday')}`));
  await shot('progress-edit-weight');
});

tour('progress while loading and after a failed query', async ({ app, page, t, shot }) => {
  await app.open();
  await page.evaluate(() => {
    mesuraDev.runtime.weight.loadProgress = () =>
      new Promise((_, reject) => (globalThis.rejectProgressQuery = reject));
  });
  await page.getByRole('tab', { name: t('tabs.Progress') }).click();
  await shot('progress-loading');
  await page.evaluate(() => rejectProgressQuery(new Error('Simulated query failure')));
  await shot('progress-failed');
});
