import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export async function downloadFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.tap()]);
  return readFile(await download.path());
}

export async function pickFile(page: Page, button: Locator, buffer: Buffer) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.tap()]);
  await fileChooser.setFiles({ name: 'mesura.json', mimeType: 'application/json', buffer });
}
