import { downloadFile, pickFile } from '../support/backup';
import { logLunch } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { expect, test } from '../support/journey';

test('restores an export from Welcome after a wipe', async ({ app, page }) => {
  await app.open();
  await logLunch(page);
  await app.tap('Settings');
  await app.tap('Export and import');
  const exportedFile = await downloadFile(page, app.button(/^Everything/));

  await page.evaluate(() => mesuraDev.runtime.backup.wipe());
  await pickFile(page, app.button('New phone? Import your diary'), exportedFile);
  await app.tap('Import');

  await expectEatenKcal(page, '1,077');
});

test('names the cause when it refuses a file', async ({ app, page }) => {
  await app.install();
  await pickFile(page, app.button('New phone? Import your diary'), Buffer.from('Date,Steps'));

  await expect(app.text(/^Mesura can't read that file/)).toBeVisible();
});
