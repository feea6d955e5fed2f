import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { grantConsent } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { expect, test } from '../support/journey';
import {
  getReviewItem,
  getSaveButton,
  openScanPage,
  pickFromGallery,
  pressShutter,
  scanWithCamera,
} from '../support/scan';

const listDrafts = (page) =>
  page.evaluate(() => mesuraDev.runtime.scan.drafts.store.getState().drafts);

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
});

test('a scan interrupted by a restart resumes and waits on Today', async ({
  app,
  backend,
  page,
}) => {
  backend.model.queue({ hang: true });
  await scanWithCamera(page);
  await backend.model.untilAsked();
  await page.reload();
  await app.tap(/^Your scan is ready, 4 foods/);
  await getSaveButton(page).tap();
  await expectEatenKcal(page, 650);
});

test('a food that is opened while others arrive stays open and keeps its edit', async ({
  app,
  backend,
  page,
}) => {
  backend.model.queue({ tokensPerSecond: 150 });
  await scanWithCamera(page);
  await getReviewItem(page, 'Grilled salmon').tap();
  await expect.poll(() => listDrafts(page)).toMatchObject([{ status: 'ready' }]);
  await page.getByRole('radio', { name: 'None' }).tap();
  await app.tap('Done');
  await getSaveButton(page).tap();
  await expectEatenKcal(page, 362);
});

test('cancelling a pending scan discards it and returns to the camera', async ({
  app,
  backend,
  page,
}) => {
  backend.model.queue({ hang: true });
  await scanWithCamera(page);
  await backend.model.untilAsked();
  await app.tap('Cancel');
  await expect(app.button('Take photo')).toBeEnabled();
  expect(await listDrafts(page)).toEqual([]);
});

test('a photo taken offline is scanned when the connection returns', async ({
  app,
  context,
  page,
}) => {
  await context.setOffline(true);
  await openScanPage(page);
  await app.tap('Take it now, scan later');
  await pickFromGallery(page, getPlateImagePath('pasta'));
  await expect(app.button(/^Waiting for a connection, Expires/)).toBeVisible();
  await context.setOffline(false);
  await expect(app.button(/^Your scan is ready/)).toBeVisible();
});

test('five gallery photos are refused', async ({ app, page }) => {
  await openScanPage(page);
  await pickFromGallery(page, ['salmon', 'pasta', 'eggs', 'bowl', 'desk'].map(getPlateImagePath));
  await expect(app.text('One scan takes up to 4 photos.')).toBeVisible();
  expect(await listDrafts(page)).toEqual([]);
});

test('Retake keeps the day and meal that the user chose', async ({ app, page }) => {
  const placement = { date: '2027-01-05', slot: 'dinner', time: '21:10' };
  await openScanPage(page);
  await pickFromGallery(page, getPlateImagePath('desk'));
  await expect(app.button('Retake photo')).toBeVisible();
  const [{ id }] = await listDrafts(page);
  await page.evaluate(
    (args) => mesuraDev.runtime.scan.drafts.setPlacement(...args),
    [id, placement],
  );
  await app.tap('Retake photo');
  await pressShutter(page);
  await expect.poll(() => listDrafts(page)).toMatchObject([{ placement, status: 'ready' }]);
});
