import { downloadFile, pickFile } from '../support/backup';
import { logLunch } from '../support/coach';
import { test } from '../support/screenshots';

test('backup', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await logLunch(page);
  await app.tap(t('settings:title'));
  await app.tap(t('backup:title'));
  await captureScreen('backup');

  const exportButton = page.getByRole('button', { name: t('backup:export.everything.subtitle') });
  const importButton = page.getByRole('button', { name: t('backup:import.action') });
  await pickFile(page, importButton, Buffer.from('Date,kg'));
  await captureScreen('backup-refused');
  await pickFile(page, importButton, await downloadFile(page, exportButton));
  await captureScreen('backup-confirm');
});
