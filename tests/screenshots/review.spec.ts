import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import { getField } from '../support/diary';
import {
  getReviewItem,
  getSaveButton,
  openScanPage,
  pickFromGallery,
  scanWithCamera,
} from '../support/scan';
import { expect, test } from '../support/screenshots';

const SALMON = 'Grilled salmon|Salmón a la plancha';
const RICE = 'White rice|Arroz blanco';
const SAUCE = 'Creamy dill sauce|Salsa de eneldo';

async function scanPlate(page, plateId) {
  await openScanPage(page);
  await pickFromGallery(page, getPlateImagePath(plateId));
}

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
});

test('review and one food', async ({ app, page, captureScreen, t }) => {
  await scanWithCamera(page);
  await expect(getSaveButton(page)).toBeVisible();
  await captureScreen('review');

  await getReviewItem(page, SALMON).tap();
  await page.getByRole('radio', { name: '½' }).tap();
  await captureScreen('review-food');
  await app.tap(t('done'));

  await getReviewItem(page, SAUCE).tap();
  await captureScreen('review-food-flagged');
  await app.tap(t('review:item.swap'));
  await captureScreen('review-food-swap');
  await app.tap(t('close'));
  await app.tap(t('remove'));

  await getReviewItem(page, RICE).tap();
  await app.tap(new RegExp(t('review:item.kcalEaten')));
  await getField(page, t('addFood:form.name')).fill('Quinoa');
  await captureScreen('review-food-renamed');
  await app.tap(t('save'));
  await app.tap(t('done'));
  await captureScreen('review-adjusted');
});

test("the meal's sheets", async ({ app, page, captureScreen, t }) => {
  await scanWithCamera(page);
  const buttonsBySheet = {
    range: /\d–\d/,
    details: t('review:details.title'),
    oil: t('review:oil.action'),
    share: t('review:share.action'),
    add: t('review:add.action'),
  };
  for (const [sheetName, buttonName] of Object.entries(buttonsBySheet)) {
    await app.tap(buttonName);
    await captureScreen(`review-${sheetName}`);
    await app.tap(t('close'));
  }
  await app.tap(t('scan:actions.discard'));
  await captureScreen('review-discard');
  await app.tap(t('discard.cancel'));
  await app.tap(t('review:add.action'));
  await app.tap(t('review:add.barcode'));
  await captureScreen('review-pick-barcode');
});

test('review after a fix', async ({ app, page, captureScreen, t }) => {
  await scanWithCamera(page);
  await getReviewItem(page, RICE).tap();
  await app.tap(new RegExp(`^${t('increase', { label: `(${RICE})` })}`));
  await app.tap(t('done'));
  await app.tap(t('review:weight.action'));
  await page.getByRole('textbox').fill('100');
  await app.tap(t('done'));
  await captureScreen('review-weight-conflict');
  await page.getByRole('textbox').fill('520');
  await app.tap(t('done'));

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
  await getReviewItem(page, RICE).tap();
  await app.button(/^(Your usual|Tus) 240/).scrollIntoViewIfNeeded();
  await captureScreen('review-usual-amount');
});

test('review of a mixed meal over the target', async ({ app, page, captureScreen, t }) => {
  await page.evaluate(() => mesuraDev.sampleDiary.exceedTarget(mesuraDev.runtime));
  await scanPlate(page, 'bowl');
  const macroExcess = `${t('macros.carbsG')} 4 g, ${t('macros.fatG')} 17 g`;
  await expect(page.getByRole('group', { name: macroExcess })).toBeVisible();
  await captureScreen('review-mixed');
  await app.text(t('review:remaining.today.over')).scrollIntoViewIfNeeded();
  await captureScreen('review-mixed-over-target');
});

test('foods arriving', async ({ backend, page, captureScreen }) => {
  backend.model.queue({ maxLength: 600, streamEnd: 'hang' });
  await scanWithCamera(page);
  await expect(page.getByTestId('food-pin')).toHaveCount(2);
  await captureScreen('review-arriving');
});

test('review of a plate on a kitchen scale', async ({ app, page, captureScreen, t }) => {
  await scanPlate(page, 'scale');
  await expect(getSaveButton(page)).toBeVisible();
  await captureScreen('review-scale-offer');
  await app.tap(t('review:weight.offer.withPlate'));
  await getField(page, t('review:weight.plate')).fill('320');
  await captureScreen('review-plate-weight');
});
