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
  await pickFile(page, importButton, Buffer.from('Date,Steps'));
  await captureScreen('backup-refused');
  const exportedFile = await downloadFile(page, exportButton);
  await captureScreen('backup-saved');
  await app.tap(t('backup:export.saved.confirm'));
  await pickFile(page, importButton, exportedFile);
  await captureScreen('backup-confirm');
});

test('import from another app', async ({ app, page, t, captureScreen }) => {
  const csv = 'Date,Calories,Weight\n04/05/2026,1900,180\n05/05/2026,,\n06/05/2026,2100,18';
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(t('backup:title'));
  const importButton = page.getByRole('button', { name: t('backup:import.action') });
  await pickFile(page, importButton, Buffer.from(csv));
  await captureScreen('import-question');
  await app.tap(t('backup:import.answers.dmy'));
  await app.tap(t('backup:import.answers.lb'));
  await captureScreen('import-preview');
  await app.tap(t('backup:import.confirm'));
  await app.text(t('backup:import.done')).waitFor();

  await pickFile(page, importButton, Buffer.from('Date,kg\n2026-05-04,79'));
  await captureScreen('import-conflict');
});

test('backup prompt', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await page.evaluate(async () => {
    const { backup } = mesuraDev.runtime;
    async function importText(text) {
      const pickedFile = { sizeBytes: text.length, readChunks: () => [text] };
      await backup.applyImport((await backup.parseImportFile(pickedFile)).source);
    }
    const lines = [1, 2, 3, 4, 5, 6, 7].map((day) => `2026-05-0${day},1900`);
    await importText(['Date,kcal', ...lines].join('\n'));
    const file = JSON.parse((await Array.fromAsync(backup.writeExport('everything'))).join(''));
    file.profile.createdAt = Date.UTC(2026, 4, 1);
    await importText(JSON.stringify(file));
  });
  const saveButton = app.button(t('backup:prompt.save'));
  await saveButton.evaluate((button) => button.scrollIntoView());
  await captureScreen('backup-prompt');

  await downloadFile(page, saveButton);
  await app.tap(t('backup:export.saved.decline'));
  await downloadFile(page, saveButton);
  await app.tap(t('backup:export.saved.confirm'));
  await saveButton.waitFor({ state: 'hidden' });
});
