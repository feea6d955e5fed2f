import type { App } from './journey';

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
