import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { grantConsent, stockPantry } from '../support/coach';
import { becomePro } from '../support/pro';
import { getSaveButton, openScanPage, scanWithCamera, spendFreeScans } from '../support/scan';
import { expect, test } from '../support/screenshots';

// `npm run docs:images` composes the README's images from these captures.

const PANTRY_QUANTITIES = { chicken: '400 g', rice: '1 kg', spinach: '300 g', eggs: '6' };

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
});

test('tabs with the sample month', async ({ app, page, t, captureScreen }) => {
  const openTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).tap();
  await captureScreen('sample-today');
  await openTab('Progress');
  await app.text(t('progress:trend.title')).waitFor();
  await captureScreen('sample-progress');

  await openTab('Coach');
  for (const [index, suggestion] of ['progress', 'dinner'].entries()) {
    await app.tap(t(`coach:suggestions.${suggestion}`));
    await expect(app.button(t('coach:report.action'))).toHaveCount(index + 1);
  }
  await captureScreen('sample-coach');

  await openTab('Fasting');
  await app.advanceClock(5 * HOUR_MS + 40 * MINUTE_MS);
  await app.tap(t('fasting:start'));
  await app.tap(t('fasting:safety.confirm'));
  await app.button(t('fasting:end')).waitFor();
  await app.advanceClock(12 * HOUR_MS + 24 * MINUTE_MS);
  await captureScreen('sample-fasting');
});

test('scan and Pro with the sample month', async ({ app, page, t, captureScreen }) => {
  await spendFreeScans(page);
  await page.evaluate(() => mesuraDev.runtime.subscription.refresh());
  await openScanPage(page);
  await app.text(t('subscription:plans.yearly.name')).waitFor();
  await captureScreen('sample-paywall');

  await becomePro(page);
  await app.restart();
  await stockPantry(
    page,
    Object.entries(PANTRY_QUANTITIES).map(([staple, quantity]) => ({
      name: t(`pantry:staples.${staple}`),
      quantity,
    })),
  );
  await app.tap(t('pantry:title'));
  await app.tap(t('pantry:ideas.request'));
  await expect(app.text(t('pantry:ideas.log'))).toHaveCount(3);
  await captureScreen('sample-ideas');

  await app.tap(t('back'));
  await scanWithCamera(page);
  await getSaveButton(page).waitFor();
  await captureScreen('sample-review');
});
