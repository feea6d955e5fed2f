import { openBarcodePage, scanSampleBarcode, selectCameraFrame } from '../support/barcode';
import { grantConsent } from '../support/coach';
import { getField } from '../support/diary';
import { pressShutter } from '../support/scan';
import { tour } from '../support/tour';

tour('barcode scanner and product sheet', async ({ app, page, shot, t }) => {
  await app.open();
  await openBarcodePage(app);
  await page.locator('video').waitFor();
  await shot('barcode-camera');

  await selectCameraFrame(app, 'Cereal');
  await app.text('Cheerios').waitFor();
  await shot('barcode-product');
  await app.tap(t('barcode:product.edit'));
  await shot('barcode-edit');
  await getField(page, t('macros.fatG')).clear();
  await app.tap(t('save'));
  await app.text(t('barcode:product.ownFood')).scrollIntoViewIfNeeded();
  await shot('barcode-own-food');
});

tour('typed barcode with the camera denied', async ({ app, page, shot, t }) => {
  await app.open();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Deny camera' }).click());
  await openBarcodePage(app);
  await shot('barcode-denied');

  await app.tap(t('barcode:input.open'));
  await getField(page, t('barcode:input.label')).fill('7501013106948');
  await app.tap(t('barcode:input.submit'));
  await shot('barcode-input-error');
  await getField(page, t('barcode:input.label')).fill('7501013106947');
  await app.tap(t('barcode:input.submit'));
  await app.text(t('barcode:product.liquidNote')).waitFor();
  await shot('barcode-drink');
});

tour('unknown barcode and label photo', async ({ app, backend, context, page, shot, t }) => {
  await app.open();
  await grantConsent(page);
  await scanSampleBarcode(app, 'Unknown product');
  await app.text(t('barcode:label.open')).waitFor();
  await shot('barcode-unknown');
  await context.setOffline(true);
  await shot('barcode-unknown-offline');
  await context.setOffline(false);

  await selectCameraFrame(app, 'No energy');
  await app.text(t('barcode:label.open')).click();
  await pressShutter(page);
  await app.text(t('barcode:label.failed')).waitFor();
  await shot('label-failed');

  await selectCameraFrame(app, 'Per serving');
  await app.tap(t('scan:actions.restart.photo'));
  await shot('label-camera');
  backend.model.queue({ hang: true });
  await pressShutter(page);
  await backend.model.untilAsked(2);
  await shot('label-progress');
  await app.tap(t('cancel'));

  await pressShutter(page);
  await app.text(t('barcode:label.filled')).waitFor();
  await shot('label-filled');
});
