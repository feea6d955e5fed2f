import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import { getField } from '../support/diary';
import { expect, test } from '../support/journey';
import { getSaveButton, openScanPage, pickFromGallery } from '../support/scan';

/** The scale in this photo reads 735 g. */
async function scanPlateOnScale(page) {
  await grantConsent(page);
  await openScanPage(page);
  await pickFromGallery(page, getPlateImagePath('scale'));
}

async function enterPlateWeight({ app, page }, weight) {
  await app.tap('Yes, with the plate');
  await getField(page, 'Empty plate').fill(weight);
  await app.tap('Done');
}

test("a remembered plate makes the scale's reading one tap", async ({ app, page }) => {
  await app.open();
  await scanPlateOnScale(page);
  await enterPlateWeight({ app, page }, '320');
  await getSaveButton(page).tap();

  await scanPlateOnScale(page);
  await app.tap('Yes, my 320 g plate');
  await expect(app.button('Total weight: 415 g')).toBeVisible();
});

test('weights are typed and shown in ounces with imperial units', async ({ app, page }) => {
  await app.open({ units: 'imperial' });
  await scanPlateOnScale(page);
  await enterPlateWeight({ app, page }, '10');
  await expect(app.button('Total weight: 15.9 oz')).toBeVisible();
});
