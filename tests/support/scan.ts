import { readFileSync } from 'node:fs';
import { TIME_ZONE_HEADER } from '@mesura/core/contract/endpoint';
import { FREE_DAILY } from '@mesura/core/limits';
import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import type { Page } from '@playwright/test';
import { tapAfterSheetOpens } from './sheets';

// Button names match both English and Spanish.
const getButton = (page: Page, name: RegExp) => page.getByRole('button', { name });

/** From Today: presses "+" and "Scan photo". */
export async function openScanPage(page: Page) {
  await getButton(page, /^(Add food|Añadir alimento)$/).tap();
  await tapAfterSheetOpens(getButton(page, /^(Scan photo|Escanear foto)/));
}

export async function pressShutter(page: Page) {
  // In a browser, expo-camera reports ready before the video has its first frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await getButton(page, /^(Take photo|Tomar foto)$/).tap();
}

/** `file` is a path or a Playwright file payload. */
export async function pickFromGallery(page: Page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Gallery|Galería)$/).tap();
  await (await fileChooser).setFiles(file);
}

/** From Today, with consent granted: scans the plate that the sample camera shows. */
export async function scanWithCamera(page: Page) {
  await openScanPage(page);
  await pressShutter(page);
}

export const getSaveButton = (page: Page) => getButton(page, /^(Save|Guardar) (·|to|para) /);

/** A food's row. `name` is a regular expression's source. */
export const getReviewItem = (page: Page, name: string) =>
  getButton(page, new RegExp(`^(${name}), .*kcal`));

/** Opens a food's sheet, types its weight in grams and closes the sheet. */
export async function typeItemGrams({ app, page }, name: string, grams: string) {
  await getReviewItem(page, name).tap();
  await page.getByRole('radio', { name: 'g', exact: true }).tap();
  await page.getByRole('textbox', { name: `Amount of ${name}` }).fill(grams);
  await app.tap('Done');
}

/** Gives the app a guest token with `count` calls to `route`, without updating its cached usage. */
export async function spendAllowance(page: Page, route: string, count: number, photo: Buffer) {
  const { apiUrl, timeZone } = await page.evaluate(() => ({
    apiUrl: mesuraApiUrl,
    timeZone: mesuraDev.clock.timeZone(),
  }));
  const { token } = await (await page.request.post(`${apiUrl}/auth/device`, { data: {} })).json();
  for (let index = 0; index < count; index++) {
    await page.request.post(`${apiUrl}${route}`, {
      headers: { authorization: `Bearer ${token}`, [TIME_ZONE_HEADER]: timeZone },
      multipart: { photo: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo } },
      failOnStatusCode: true,
    });
  }
  await page.evaluate((credentials) => mesuraDev.runtime.session.save(credentials), { token });
}

export const spendFreeScans = (page: Page) =>
  spendAllowance(page, '/scan/photo', FREE_DAILY.scans, readFileSync(getPlateImagePath('salmon')));
