import { downloadFile, pickFile } from '../support/backup';
import { logLunch } from '../support/coach';
import { tour } from '../support/tour';

tour('backup', async ({ app, page, t, shot }) => {
  await app.open();
  await logLunch(page);
  await app.tap(t('settings:title'));
  await app.tap(t('backup:title'));
  await shot('backup');

  const exportButton = page.getByRole('button', { name: t('backup:export.everything.subtitle') });
  const importButton = page.getByRole('button', { name: t('backup:import.action') });
  await pickFile(page, importButton, Buffer.from('Date,kg'));
  await shot('backup-refused');
  await pickFile(page, importButton, await downloadFile(page, exportButton));
  await shot('backup-confirm');
});
