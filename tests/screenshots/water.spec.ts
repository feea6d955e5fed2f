import { expect, test } from '../support/screenshots';

test('water', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await app.tap(t('water:tile.open'));
  await expect(app.text(t('water:entries.empty'))).toBeVisible();
  await captureScreen('water-empty');
  await app.tap(new RegExp(`^${t('water:goalMl.title')}`));
  await page.getByRole('textbox', { name: t('water:amount') }).fill('90000');
  await app.tap(t('save'));
  await captureScreen('water-goal-invalid');
  await app.tap(t('close'));
  await app.tap(t('discard.confirm'));

  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
  await expect(app.text(t('water:entries.title'))).toBeVisible();
  await captureScreen('water');
  await app.tap(t('back'));
  await app.tap(new RegExp(`^${t('water:title')}, `));
  await captureScreen('water-tile-added');
  await app.tap(t('undo'));
  await page.getByRole('tab', { name: t('tabs.Progress') }).tap();
  await page.getByRole('slider', { name: t('water:progress.chart') }).scrollIntoViewIfNeeded();
  await captureScreen('water-progress');

  await page.evaluate(() => mesuraDev.runtime.water.updateSettings({ isHidden: true }));
  await page.getByRole('tab', { name: t('tabs.Today') }).tap();
  await captureScreen('water-tile-hidden');
});
