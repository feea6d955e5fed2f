import { FREE_DAILY_LABELS } from '@mesura/core/limits';
import { renderLabelFrame } from '@mesura/dev-backend/labels/images';
import { sampleLabels } from '@mesura/dev-backend/labels/labels';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { App } from './journey';
import { spendAllowance } from './scan';

/** Points the sample camera at a frame from the dev panel's Barcodes section. */
export const selectCameraFrame = (app: App, title: string) =>
  app.inDevPanel((panel) =>
    panel
      .getByRole('group', { name: 'Barcodes' })
      .getByRole('button', { name: title, exact: true })
      .tap(),
  );

/** From Today, in either language: presses "+" and "Barcode". */
export async function openBarcodePage(app: App) {
  await app.tap(/^(Add food|Añadir alimento)$/);
  await app.tap(/^(Barcode|Código de barras)$/);
}

/** From Today: decodes a sample barcode from the camera feed. */
export async function scanSampleBarcode(app: App, title: string) {
  await selectCameraFrame(app, title);
  await openBarcodePage(app);
}

export async function spendFreeLabels(page: Page) {
  const svg = Buffer.from(renderLabelFrame(sampleLabels[0]));
  await spendAllowance(page, '/scan/label', FREE_DAILY_LABELS, await sharp(svg).jpeg().toBuffer());
}
