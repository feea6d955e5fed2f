import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import sharp from 'sharp';
import { grantConsent } from '../support/coach';
import { expectEatenKcal, getDiaryRow } from '../support/diary';
import { expect, test } from '../support/journey';
import { becomePro, buyOnPaywall } from '../support/pro';
import {
  getReviewItem,
  getSaveButton,
  openScanPage,
  pickFromGallery,
  pressShutter,
  scanWithCamera,
  spendFreeScans,
} from '../support/scan';

const UNRECOGNIZED_MESSAGE = "Couldn't recognise this meal — add it manually.";

test.describe('AI consent', () => {
  test('granting it continues the scan', async ({ app, page }) => {
    await app.open();
    await scanWithCamera(page);
    await app.tap('Allow');
    await expect(getSaveButton(page)).toBeVisible();
  });

  test('declining it sends nothing to the model', async ({ app, backend, page }) => {
    await app.open();
    await scanWithCamera(page);
    await app.tap('Not now');
    await pressShutter(page);
    await expect(app.button('Allow')).toBeVisible();
    expect(backend.model.requests).toEqual([]);
  });
});

test.describe('with AI consent', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await grantConsent(page);
  });

  test('a camera photo becomes one meal in Today in four taps', async ({ page }) => {
    await openScanPage(page);
    await pressShutter(page);
    await getSaveButton(page).tap();
    await expect(getDiaryRow(page, 'Salmon, rice and broccoli')).toBeVisible();
    await expectEatenKcal(page, 650);
  });

  test('a gallery photo becomes one meal in Today', async ({ page }) => {
    await openScanPage(page);
    await pickFromGallery(page, getPlateImagePath('pasta'));
    await getSaveButton(page).tap();
    await expect(getDiaryRow(page, 'Spaghetti bolognese')).toContainText('4 items');
  });

  test('the note is applied to the scan', async ({ app, page }) => {
    await openScanPage(page);
    await app.tap('Add a note');
    await page.getByRole('textbox').fill("180 g rice, half is my partner's");
    await app.tap('Done');
    await pressShutter(page);
    await expect(getReviewItem(page, 'White rice')).toContainText('180 g');
    await expect(app.button('Part eaten: 50%')).toBeVisible();
  });

  test('acceptance check 10: offline, the scan shows the offline message and manual logging works', async ({
    app,
    context,
    page,
  }) => {
    await context.setOffline(true);
    await openScanPage(page);
    await expect(app.text("You're offline")).toBeVisible();

    await app.tap('Add manually');
    await page.getByRole('textbox', { name: 'Name' }).fill('Oats');
    await page.getByRole('textbox', { name: 'Amount' }).fill('80');
    await page.getByRole('textbox', { name: 'Calories' }).fill('379');
    await app.tap(/^Add to lunch/);
    await expectEatenKcal(page, 303);
  });

  test('a denied camera offers to open the system settings', async ({ app, page }) => {
    await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Deny camera' }).tap());
    await openScanPage(page);
    // The browser's System port shows an alert in place of the settings.
    const alertMessages = [];
    page.on('dialog', (dialog) => {
      alertMessages.push(dialog.message());
      void dialog.dismiss();
    });
    await app.tap('Open settings');
    await expect.poll(() => alertMessages).toEqual([expect.stringContaining('system settings')]);
  });

  test('a cut-off model reply shows the failure message and uses no scan', async ({
    app,
    backend,
    page,
  }) => {
    backend.model.queue({ cutOff: true, text: '{"items":[{"name":"Ri' });
    await scanWithCamera(page);
    await expect(app.text(UNRECOGNIZED_MESSAGE)).toBeVisible();
    await page.evaluate(() => mesuraDev.runtime.subscription.refreshAllowance());
    await expect(app.text('No scan used · 3 of 3 left today')).toBeVisible();
  });

  test('after a refusal, Try again sends the same photo', async ({ app, backend, page }) => {
    backend.model.queue({ refusal: 'No.' });
    await scanWithCamera(page);
    await app.tap('Try again');
    await expect(getSaveButton(page)).toBeVisible();
    const [first, second] = backend.model.requests;
    expect(second.body).toEqual(first.body);
  });

  test('a photo without food can be retaken', async ({ app, page }) => {
    await openScanPage(page);
    await pickFromGallery(page, getPlateImagePath('desk'));
    await expect(app.text(UNRECOGNIZED_MESSAGE)).toBeVisible();
    await expect(app.text("We couldn't see any food or drink in this photo.")).toBeVisible();
    await app.tap('Retake photo');
    await pressShutter(page);
    await expect(getSaveButton(page)).toBeVisible();
  });

  test('with no scans left, the Paywall opens before the camera', async ({ app, page }) => {
    await spendFreeScans(page);
    await page.evaluate(() => mesuraDev.runtime.subscription.refreshAllowance());
    await openScanPage(page);
    await buyOnPaywall(app);
    await expect(app.button('Take photo')).toBeEnabled();
  });

  test('a 429 on the fourth scan opens the Paywall, and buying resumes with the same photo', async ({
    app,
    page,
  }) => {
    await openScanPage(page);
    await spendFreeScans(page);
    await pickFromGallery(page, getPlateImagePath('eggs'));
    await buyOnPaywall(app);
    await expect(page.getByRole('heading', { name: 'Eggs and avocado toast' })).toBeVisible();
  });

  test('a described meal opens in the review', async ({ app, page }) => {
    await becomePro(page);
    await app.tap('Add food');
    await app.tap('Describe a meal');
    await page.getByRole('textbox', { name: 'What did you eat?' }).fill('chicken with 180 g rice');
    await app.tap('Estimate meal');
    await expect(getReviewItem(page, 'Chicken breast')).toBeVisible();
    await expect(getReviewItem(page, 'White rice')).toContainText('180 g');
  });

  test('the dev notice flags a scripted reply to an unknown photo', async ({ app, page }) => {
    const buffer = await sharp(getPlateImagePath('bowl')).negate().png().toBuffer();
    await openScanPage(page);
    await pickFromGallery(page, { name: 'photo.png', mimeType: 'image/png', buffer });
    await expect(app.text('This answer is scripted')).toBeVisible();
  });
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('2.4 g of fat in a fenced reply is shown as 2,4 and stored as 2.4', async ({
    app,
    backend,
    page,
  }) => {
    const item = {
      name: 'Postre de la casa',
      grams: '100',
      kcal: 58,
      proteinG: 4,
      carbsG: 5,
      fatG: 2.4,
      confidence: 0.9,
    };
    backend.model.queue(`\`\`\`json\n${JSON.stringify({ items: [item] })}\n\`\`\``);
    await app.open();
    await grantConsent(page);
    await scanWithCamera(page);
    await getReviewItem(page, 'Postre de la casa').tap();
    await app.tap(/consumidas/);
    await expect(page.getByRole('textbox', { name: 'Grasas' })).toHaveValue('2,4');
    await app.tap('Guardar');
    await app.tap('Listo');
    await getSaveButton(page).tap();

    await expectEatenKcal(page, 58);
    const [entry] = await page.evaluate(() => mesuraDev.runtime.diary.entriesOn('2027-01-07'));
    expect(entry.fatG).toBe(2.4);
  });
});
