import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import { becomePro, pressStoreControl } from '../support/pro';
import {
  getReviewItem,
  getSaveButton,
  openScanPage,
  pickFromGallery,
  pressShutter,
  scanWithCamera,
  spendFreeScans,
} from '../support/scan';
import { expect, test } from '../support/screenshots';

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
  backend.model.queue({ hang: true }, { refusal: 'No.' }, { status: 503 });
  await app.tap(t('scan:consent.allow'));
  await backend.model.untilAsked();
  await captureScreen('scan-progress');
  await app.tap(t('cancel'));

  for (const name of ['scan-unrecognized', 'scan-unavailable']) {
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
  await app.tap(t('scan:actions.restart.photo'));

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

test('scan review', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await scanWithCamera(page);
  await expect(getSaveButton(page)).toBeVisible();
  await expect(getReviewItem(page, /^(Grilled salmon|Salmón a la plancha)$/)).toBeInViewport();
  await captureScreen('review-top');
  await app.tap(t('close'));
  await captureScreen('review-discard');
  await app.tap(t('discard.cancel'));

  await app.tap(/\d–\d/);
  await captureScreen('review-range');
  await app.tap(t('close'));
  await app.tap(t('review:details.title'));
  await captureScreen('review-details');
  await app.tap(t('done'));
  await app.tap(t('review:flaggedCount', { total: 1 }));
  await captureScreen('review-items');

  await app.tap(/^(Creamy dill sauce|Salsa de eneldo) .*kcal$/);
  await captureScreen('review-item-sheet');
  await app.tap(t('remove'));
  await app.tap(new RegExp(`^${t('increase', { label: '(White rice|Arroz blanco)' })}`));
  await page.getByRole('switch', { name: t('review:weight.toggle') }).tap();
  await page.getByRole('textbox').fill('100');
  await app.tap(t('done'));
  await captureScreen('review-weight-conflict');
  await page.getByRole('textbox').fill('450');
  await app.tap(t('done'));
  await page.getByRole('slider').tap();
  await captureScreen('review-adjusted');

  await app.tap(t('review:fix.title'));
  await captureScreen('review-fix');
  await page.getByRole('textbox').fill('Mmm');
  await app.tap(t('review:fix.submit'));
  await expect(app.text(t('review:fix.unchangedFree'))).toBeVisible();
  await captureScreen('review-fix-unchanged');
  await page.getByRole('textbox').fill('120 g quinoa, no broccoli, banana');
  await app.tap(t('review:fix.submit'));
  await expect(app.button(t('review:fix.dismiss'))).toBeInViewport();
  await captureScreen('review-fix-changes');
  await app.tap(t('review:weight.question.removed.yes'));
  await page
    .getByRole('group', { name: t('review:fix.applied') })
    .getByRole('button', { name: t('undo') })
    .tap();
  await getSaveButton(page).tap();

  await scanWithCamera(page);
  await app.button(/^(Your usual|Tus) 170/).scrollIntoViewIfNeeded();
  await captureScreen('review-usual-amount');
});

test('review of a mixed meal over the target', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await page.evaluate(() => mesuraDev.sampleDiary.exceedTarget(mesuraDev.runtime));
  await openScanPage(page);
  await pickFromGallery(page, getPlateImagePath('bowl'));
  await expect(app.text(t('review:remaining.today.over'))).toBeVisible();
  const macroExcess = `${t('macros.carbsG')} 4 g, ${t('macros.fatG')} 17 g`;
  await expect(page.getByRole('group', { name: macroExcess })).toBeVisible();
  await captureScreen('review-mixed-over-target');
  await getReviewItem(page, 'Guacamole').scrollIntoViewIfNeeded();
  await captureScreen('review-mixed-items');
});

test('describe a meal', async ({ app, backend, page, captureScreen, t }) => {
  await app.open();
  await grantConsent(page);
  await becomePro(page);
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.describe'));
  await captureScreen('describe-empty');

  await app.tap(t('scan:describe.examples.poultry'));
  backend.model.queue({ hang: true }, { refusal: 'No.' });
  await app.tap(t('scan:describe.submit'));
  await backend.model.untilAsked();
  await captureScreen('describe-progress');
  await app.tap(t('cancel'));

  await app.tap(t('scan:describe.submit'));
  await expect(app.text(t('scan:failure.unrecognized'))).toBeVisible();
  await captureScreen('describe-failed');
  await app.tap(t('scan:actions.restart.description'));

  await app.tap(t('scan:describe.submit'));
  await expect(getSaveButton(page)).toBeVisible();
  await captureScreen('describe-review');
});
