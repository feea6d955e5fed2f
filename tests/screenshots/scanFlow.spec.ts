import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import { becomePro, pressStoreControl } from '../support/pro';
import {
  getSaveButton,
  openScanPage,
  pickFromGallery,
  pressShutter,
  scanWithCamera,
  spendFreeScans,
} from '../support/scan';
import { expect, test } from '../support/screenshots';

const getDraftRow = (app, title) => app.button(new RegExp(`^${title}`));

/** Queues `reply`, and holds it until the returned function is called. */
function queueHeldReply(backend, reply) {
  let releaseReply;
  backend.model.queue({ ...reply, until: new Promise((resolve) => (releaseReply = resolve)) });
  return releaseReply;
}

test('camera and scan failures', async ({ app, backend, context, page, captureScreen, t }) => {
  await app.open();
  await openScanPage(page);
  await expect(app.button(t('scan:camera.shutter'))).toBeEnabled();
  await captureScreen('scan-camera');

  await app.tap(t('scan:note.add'));
  await captureScreen('scan-note');
  await app.tap(t('done'));

  await pressShutter(page);
  await expect(app.button(t('scan:consent.allow'))).toBeVisible();
  await captureScreen('scan-consent');
  const releaseReply = queueHeldReply(backend, { refusal: 'No.' });
  backend.model.queue({ status: 503 }, '{"items":[]}');
  await app.tap(t('scan:consent.allow'));
  await backend.model.untilAsked();
  await captureScreen('scan-progress');
  releaseReply();
  await expect(app.text(t('scan:failure.unusable.photo'))).toBeVisible();
  await captureScreen('scan-unrecognized');
  await app.tap(t('scan:actions.restart.photo'));

  for (const name of ['scan-unavailable', 'scan-no-food']) {
    await pressShutter(page);
    await expect(app.text(t('scan:failure.unrecognized'))).toBeVisible();
    await captureScreen(name);
    await app.tap(t('scan:actions.restart.photo'));
  }

  await pickFromGallery(page, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(app.text(t('scan:failure.unreadablePhoto'))).toBeVisible();
  await captureScreen('scan-unreadable');

  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Deny camera' }).tap());
  await captureScreen('scan-denied');
  await context.setOffline(true);
  await captureScreen('scan-offline');
});

test('scan refused at the free limit', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await openScanPage(page);
  await spendFreeScans(page);
  await pressShutter(page);
  await expect(app.button(t('terms'))).toBeVisible();
  await app.tap(t('close'));
  await expect(app.text(t('scan:failure.upgrade.scans.title'))).toBeVisible();
  await captureScreen('scan-free-limit');

  await becomePro(page);
  await expect(app.text(t('scan:failure.unblocked.proTitle'))).toBeVisible();
  await captureScreen('scan-pro-arrived');
  await app.tap(t('retry'));
  await expect(getSaveButton(page)).toBeVisible();
});

test("scan refused by the server's AI budget", async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await pressStoreControl(app, 'Spend the AI budget');
  await scanWithCamera(page);
  await expect(app.text(t('scan:failure.budgetSpent'))).toBeVisible();
  await captureScreen('scan-budget-spent');
});

test('describe a meal', async ({ app, backend, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await becomePro(page);
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.describe'));
  await captureScreen('describe-empty');

  await app.tap(t('scan:describe.examples.poultry', { weight: '180 g' }));
  const releaseReply = queueHeldReply(backend, { refusal: 'No.' });
  await app.tap(t('scan:describe.submit'));
  await backend.model.untilAsked();
  await captureScreen('describe-progress');

  releaseReply();
  await expect(app.text(t('scan:failure.unrecognized'))).toBeVisible();
  await captureScreen('describe-failed');
  await app.tap(t('scan:actions.restart.description'));

  await app.tap(t('scan:describe.submit'));
  await expect(getSaveButton(page)).toBeVisible();
  await captureScreen('describe-review');
});

test('several photos and drafts on Today', async ({
  app,
  backend,
  context,
  page,
  captureScreen,
  t,
}) => {
  await app.open();
  await grantConsent(page);
  await openScanPage(page);
  await page.getByRole('switch', { name: t('scan:photos.several') }).tap();
  await pickFromGallery(page, ['salmon', 'pasta', 'eggs'].map(getPlateImagePath));
  await expect(app.button(t('scan:photos.submit', { count: 3 }))).toBeVisible();
  await pressShutter(page);
  await expect(app.button(t('scan:photos.submit', { count: 4 }))).toBeVisible();
  await captureScreen('scan-several-photos');

  await context.setOffline(true);
  await app.tap(t('scan:photos.submit', { count: 4 }));
  await getDraftRow(app, t('scan:draft.title.waiting')).scrollIntoViewIfNeeded();
  await captureScreen('today-draft-waiting');
  await getDraftRow(app, t('scan:draft.title.waiting')).tap();
  await captureScreen('scan-waiting');
  await app.tap(t('scan:actions.scanLater'));

  backend.model.queue({ cutOff: true, maxLength: 700 });
  await context.setOffline(false);
  await getDraftRow(app, t('scan:draft.title.incomplete')).tap();
  await captureScreen('scan-incomplete');
  await app.tap(t('retry'));
  await expect(app.text(t('scan:incomplete.title'))).toBeHidden();
  await expect(getSaveButton(page)).toBeVisible();
  await app.tap(t('close'));
  await getDraftRow(app, t('scan:draft.title.ready')).scrollIntoViewIfNeeded();
  await captureScreen('today-draft-ready');
});

test('foods arriving', async ({ app, backend, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  backend.model.queue({ maxLength: 600, streamEnd: 'hang' });
  await scanWithCamera(page);
  await expect(app.text(t('review:progress.foodCount', { count: 2 }))).toBeVisible();
  await captureScreen('scan-foods-arriving');
  await app.tap(t('review:progress.leave'));
  await getDraftRow(app, t('scan:draft.title.scanning')).scrollIntoViewIfNeeded();
  await captureScreen('today-draft-scanning');
});

test('an added photo', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await scanWithCamera(page);
  await expect(getSaveButton(page)).toBeVisible();
  await app.tap(t('scan:photos.addTitle'));
  await expect(app.button(t('scan:camera.shutter'))).toBeEnabled();
  await captureScreen('scan-add-photo');
  await pickFromGallery(page, getPlateImagePath('eggs'));
  await expect(app.button(t('review:fix.dismiss'))).toBeVisible();
  await captureScreen('scan-added-photo');
});
