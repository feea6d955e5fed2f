import {
  openBarcodePage,
  scanSampleBarcode,
  selectCameraFrame,
  spendFreeLabels,
} from '../support/barcode';
import { grantConsent } from '../support/coach';
import { expectEatenKcal, getField, startActionCounter } from '../support/diary';
import { expect, test } from '../support/journey';
import { buyOnPaywall } from '../support/pro';
import { openScanPage, pressShutter } from '../support/scan';

const getProductSheet = (page, name = 'Cheerios') => page.getByRole('dialog', { name });
const getAddButton = (page) => getProductSheet(page).getByRole('button', { name: 'Add to lunch' });

async function submitTypedCode(app, page, text: string) {
  await app.tap('Type the code');
  await getField(page, 'Barcode number').fill(text);
  await app.tap('Find product');
}

test.beforeEach(({ app }) => app.open());

test('acceptance check 4: a known barcode shows its name and per-100 g macros, and saves', async ({
  app,
  page,
}) => {
  await scanSampleBarcode(app, 'Cereal');
  await expect(getProductSheet(page)).toMatchAriaSnapshot(`
    - heading "Cheerios"
    - 'group "Calories. Per 100 g: 359 kcal. In 39 g: 140 kcal"'
    - 'group "Protein. Per 100 g: 12.8 g. In 39 g: 5 g"'
    - 'group "Carbs. Per 100 g: 74.4 g. In 39 g: 29 g"'
    - 'group "Fat. Per 100 g: 6.4 g. In 39 g: 2.5 g"'
    - text: /Open Food Facts/
  `);

  await getAddButton(page).tap();
  await expectEatenKcal(page, 140);
  const entries = await page.evaluate(() => mesuraDev.runtime.diary.entriesOn('2027-01-07'));
  expect(entries).toMatchObject([{ name: 'Cheerios', source: 'barcode', barcode: '016000275263' }]);
});

test('acceptance check 5: an unknown barcode opens the manual form with the code', async ({
  app,
  page,
}) => {
  await scanSampleBarcode(app, 'Unknown product');
  await expect(getField(page, 'Barcode')).toHaveValue('2000000012346');
});

test('a barcode with an amount takes 4 actions', async ({ app, page }) => {
  await selectCameraFrame(app, 'Cereal');
  const getActionCount = await startActionCounter(page);
  await openBarcodePage(app);
  await getField(page, 'Amount of Cheerios').fill('1.5');
  await getAddButton(page).tap();
  await expectEatenKcal(page, 210);
  expect(await getActionCount()).toBe(4);
});

test('a product added after a miss is found by the next scan', async ({ app, page }) => {
  await scanSampleBarcode(app, 'Unknown product');
  await getField(page, 'Name').fill('Oats');
  await getField(page, 'Amount').fill('80');
  await getField(page, 'Calories').fill('379');
  await app.tap(/^Add to lunch ·/);
  await openBarcodePage(app);
  await expect(getProductSheet(page, 'Oats')).toBeVisible();
});

test('edited values replace the bundled ones on the product sheet', async ({ app, page }) => {
  await scanSampleBarcode(app, 'Cereal');
  await app.tap('Edit values');
  await getField(page, 'Calories').fill('400');
  await app.tap('Save');
  await expect(page.getByLabel('Calories. Per 100 g: 400 kcal. In 39 g: 156 kcal')).toBeVisible();
});

test('an amount out of range cannot be saved', async ({ app, page }) => {
  await scanSampleBarcode(app, 'Cereal');
  await getField(page, 'Amount of Cheerios').fill('5001');
  await expect(getAddButton(page)).toBeDisabled();
});

test('offline, the photo camera switches to a working barcode scanner', async ({
  app,
  context,
  page,
}) => {
  await selectCameraFrame(app, 'Drink');
  await context.setOffline(true);
  await openScanPage(page);
  await app.tap('Scan barcode');
  await expect(page.getByLabel('Calories. Per 100 ml: 42 kcal. In 330 ml: 139 kcal')).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.beforeEach(async ({ app }) => {
    await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Deny camera' }).tap());
    await openBarcodePage(app);
  });

  test('the page offers to open the system settings', async ({ app }) => {
    await expect(app.button('Open settings')).toBeVisible();
  });

  test('a typed code with spaces finds the product', async ({ app, page }) => {
    await submitTypedCode(app, page, '8 410376 010701');
    await expect(getProductSheet(page, 'Galleta María')).toBeVisible();
  });

  test('a mistyped code names the check digit', async ({ app, page }) => {
    await submitTypedCode(app, page, '8410376010702');
    await expect(app.text(/check digit/)).toBeVisible();
  });
});

test.describe('label photo', () => {
  async function openLabelCamera(app, frameTitle: string) {
    await selectCameraFrame(app, frameTitle);
    await app.tap(/^Scan the nutrition label/);
  }

  test.beforeEach(async ({ app, page }) => {
    await grantConsent(page);
    await scanSampleBarcode(app, 'Unknown product');
    await getField(page, 'Barcode').waitFor();
  });

  test('fills in a form that can be saved', async ({ app, page }) => {
    await openLabelCamera(app, 'Per serving');
    await pressShutter(page);
    await app.tap(/^Add to lunch ·/);
    await expectEatenKcal(page, 220);
    expect(await page.evaluate(() => mesuraDev.runtime.foods.all())).toMatchObject([
      {
        name: 'Maple granola',
        barcode: '2000000012346',
        servingG: 50,
        kcalPer100g: 440,
        fatPer100g: 16,
      },
    ]);
  });

  test("saves the label's serving size, not the amount eaten", async ({ app, page }) => {
    await getField(page, 'Amount').fill('80');
    await openLabelCamera(app, 'Per serving');
    await pressShutter(page);
    await app.tap(/^Add to lunch ·/);
    await expectEatenKcal(page, 352);
    expect(await page.evaluate(() => mesuraDev.runtime.foods.all())).toMatchObject([
      { servingG: 50 },
    ]);
  });

  test('keeps a typed name and amount', async ({ app, page }) => {
    await getField(page, 'Name').fill('My oats');
    await getField(page, 'Amount').fill('80');
    await openLabelCamera(app, 'Per 100 g, kJ only');
    await pressShutter(page);
    await expect(app.button('Add to lunch · 303 kcal')).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('My oats');
  });

  test('deletes the captured and the uploaded file', async ({ app, page }) => {
    const deletedUris = await page.evaluateHandle(() => {
      const uris = new Set();
      mesuraDev.runtime.services.files.discard = async (uri) => void uris.add(uri);
      return uris;
    });
    await openLabelCamera(app, 'Per serving');
    await pressShutter(page);
    await app.text(/^Filled in from the label/).waitFor();
    await expect.poll(() => deletedUris.evaluate((uris) => uris.size)).toBe(2);
  });

  test('names the cause when the label has no energy value', async ({ app, page }) => {
    await openLabelCamera(app, 'No energy');
    await pressShutter(page);
    await expect(app.text(/^The calories aren't visible/)).toBeVisible();
  });

  test('does not show the photo scan allowance', async ({ app, page }) => {
    const scansLeft = app.text(/3 of 3 left/);
    await openLabelCamera(app, 'No energy');
    await app.button('Take photo').waitFor();
    await expect(scansLeft).toHaveCount(0);
    await pressShutter(page);
    await app.button('Retake photo').waitFor();
    await expect(scansLeft).toHaveCount(0);
  });

  test('opens the Paywall on a 429, and resumes after a purchase', async ({ app, page }) => {
    await openLabelCamera(app, 'Per serving');
    await spendFreeLabels(page);
    await pressShutter(page);
    await app.text(/^You've used today's.10.labels$/).waitFor();
    await buyOnPaywall(app);
    await expect(getField(page, 'Calories')).toHaveValue('440');
  });
});
