import {
  openBarcodePage,
  scanSampleBarcode,
  selectCameraFrame,
  spendFreeLabels,
} from '../support/barcode';
import { grantConsent } from '../support/coach';
import { getField } from '../support/diary';
import { pressShutter } from '../support/scan';
import { test } from '../support/screenshots';

test('barcode scanner and product sheet', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await openBarcodePage(app);
  await page.locator('video').waitFor();
  await captureScreen('barcode-camera');

  await selectCameraFrame(app, 'Cereal');
  await app.text('Cheerios').waitFor();
  await captureScreen('barcode-product');
  await app.tap(t('barcode:product.edit'));
  await captureScreen('barcode-edit');
  await getField(page, t('macros.fatG')).clear();
  await app.tap(t('save'));
  await app.text(t('barcode:product.ownFood')).scrollIntoViewIfNeeded();
  await captureScreen('barcode-own-food');
});

test('typed barcode with the camera denied', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Deny camera' }).tap());
  await openBarcodePage(app);
  await captureScreen('barcode-denied');

  await app.tap(t('barcode:input.open'));
  await getField(page, t('barcode:input.label')).fill('7501013106948');
  await app.tap(t('barcode:input.submit'));
  await captureScreen('barcode-input-error');
  await getField(page, t('barcode:input.label')).fill('7501013106947');
  await app.tap(t('barcode:input.submit'));
  await app.text(t('barcode:product.liquidNote')).waitFor();
  await captureScreen('barcode-drink');
});

test('unknown barcode and label photo', async ({
  app,
  backend,
  context,
  page,
  captureScreen,
  t,
}) => {
  await app.open();
  await grantConsent(page);
  await scanSampleBarcode(app, 'Unknown product');
  await app.text(t('barcode:label.open')).waitFor();
  await captureScreen('barcode-unknown');
  await context.setOffline(true);
  await captureScreen('barcode-unknown-offline');
  await context.setOffline(false);

  await selectCameraFrame(app, 'No energy');
  await app.text(t('barcode:label.open')).tap();
  await pressShutter(page);
  await app.text(t('barcode:label.failed')).waitFor();
  await captureScreen('label-failed');

  await selectCameraFrame(app, 'Per serving');
  await app.tap(t('scan:actions.restart.photo'));
  await captureScreen('label-camera');
  backend.model.queue({ hang: true });
  await pressShutter(page);
  await backend.model.untilAsked(2);
  await captureScreen('label-progress');
  await app.tap(t('cancel'));

  await pressShutter(page);
  await app.text(t('barcode:label.filled')).waitFor();
  await captureScreen('label-filled');
});

test('the Paywall at the label photo limit', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await scanSampleBarcode(app, 'Unknown product');
  await app.text(t('barcode:label.open')).tap();
  await spendFreeLabels(page);
  await pressShutter(page);
  await app.text(t('subscription:plans.yearly.name')).waitFor();
  await captureScreen('paywall-labels');
});
