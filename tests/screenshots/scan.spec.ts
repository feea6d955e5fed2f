import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import {
  getReviewItem,
  getSaveButton,
  openScanPage,
  pickFromGallery,
  scanWithCamera,
} from '../support/scan';
import { expect, test } from '../support/screenshots';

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
