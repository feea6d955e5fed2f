import { downloadFile } from '../support/backup';
import { expect, test } from '../support/journey';
import {
  injectDamagedProfile,
  injectLaunchFault,
  injectNewerSchemaVersion,
  injectRenderFault,
} from '../support/recovery';

test.beforeEach(({ app }) => app.open());

test('a crashed page renders again on retry', async ({ app, page }) => {
  await app.button('Settings').waitFor();
  const removeFault = await injectRenderFault(page);
  await app.tap('Settings');
  await app.text('Something went wrong').waitFor();
  await removeFault();
  await app.tap('Try again');
  await expect(app.text('Goals and targets')).toBeVisible();
});

test('a crashed page can be left', async ({ app, page }) => {
  await app.button('Settings').waitFor();
  await injectRenderFault(page);
  await app.tap('Settings');
  await app.tap('Go back');
  await expect(app.button('Add food')).toBeVisible();
});

test('retrying a failed launch opens the existing diary', async ({ app, page }) => {
  const removeFault = await injectLaunchFault(page);
  await page.reload();
  await app.text("Mesura couldn't start").waitFor();
  await removeFault();
  await app.tap('Try again');
  await expect(app.button('Add food')).toBeVisible();
});

test('a database from a newer version asks for an app update', async ({ app, page }) => {
  await injectNewerSchemaVersion(page);
  await page.reload();
  await expect(app.text('Mesura needs an update')).toBeVisible();
});

test('a diary that is damaged at launch can be exported and replaced', async ({ app, page }) => {
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 2));
  await injectDamagedProfile(page);
  await page.reload();

  const file = await downloadFile(page, app.button('Export what can be read'));
  expect(JSON.parse(file.toString()).foodEntries).not.toEqual([]);
  await expect(app.text(/couldn't be read: your profile\./)).toBeVisible();

  await app.tap('Start fresh');
  await app.tap('Erase and start fresh');
  await expect(app.button('New phone? Import your diary')).toBeVisible();
});
