import { once } from 'node:events';
import type { Page } from '@playwright/test';
import { pickFile } from '../support/backup';
import { grantConsent, logLunch } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { expect, test } from '../support/journey';
import { getSaveButton, scanWithCamera } from '../support/scan';

const INSERT_ENTRIES = 'insert into "food_entries"';

/**
 * Keeps the COMMIT that follows `statementPrefix` from reaching SQLite's worker.
 * Returns a function that waits until all other statements of that transaction have run.
 */
async function withholdCommit(page: Page, statementPrefix: string) {
  await page.evaluate((prefix) => {
    const { postMessage } = Worker.prototype;
    let hasStatementRun = false;
    Worker.prototype.postMessage = function (message) {
      const statement = message.data?.source ?? '';
      hasStatementRun ||= statement.startsWith(prefix);
      if (hasStatementRun && statement === 'COMMIT') globalThis.isCommitWithheld = true;
      else postMessage.call(this, message);
    };
  }, statementPrefix);
  return () => page.waitForFunction(() => globalThis.isCommitWithheld);
}

const readExportText = (page: Page) =>
  page.evaluate(async () =>
    (await Array.fromAsync(mesuraDev.runtime.backup.writeExport('everything'))).join(''),
  );

const countFoodEntries = async (page: Page) =>
  JSON.parse(await readExportText(page)).foodEntries.length;

async function fetchAllowance({ backend, page }) {
  const { credentials } = await page.evaluate(() => mesuraDev.runtime.session.store.getState());
  return (await backend.as(credentials.token).get('/allowance')).json();
}

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
});

test('a kill during a save stores no part of the meal', async ({ app, page }) => {
  await logLunch(page);
  await scanWithCamera(page);
  const waitForCommit = await withholdCommit(page, INSERT_ENTRIES);
  await getSaveButton(page).tap();
  await waitForCommit();

  await app.restart();

  await expectEatenKcal(page, '1,077');
  expect(await countFoodEntries(page)).toBe(1);
});

test.describe('after a kill during an import', () => {
  let exportText: string;

  async function importFromSettings({ app, page }) {
    await app.tap('Settings');
    await app.tap('Export and import');
    await pickFile(page, app.button(/^Import/), Buffer.from(exportText));
    await app.tap('Import');
  }

  test.beforeEach(async ({ app, page }) => {
    await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 180));
    exportText = await readExportText(page);
    await page.evaluate(() => mesuraDev.runtime.backup.wipe());
    await page.evaluate(() => mesuraDev.skipOnboarding(mesuraDev.runtime));
    await logLunch(page);

    const waitForCommit = await withholdCommit(page, INSERT_ENTRIES);
    await importFromSettings({ app, page });
    await waitForCommit();
    await app.restart();
  });

  test('the diary is unchanged', async ({ page }) => {
    await expectEatenKcal(page, '1,077');
    expect(await countFoodEntries(page)).toBe(1);
  });

  test('a second import adds each entry once', async ({ app, page }) => {
    await importFromSettings({ app, page });
    const expectedCount = JSON.parse(exportText).foodEntries.length + 1;
    await expect.poll(() => countFoodEntries(page)).toBe(expectedCount);
  });
});

test('the next launch finishes a data deletion that was killed', async ({ app, page }) => {
  await logLunch(page);
  const waitForCommit = await withholdCommit(page, 'DELETE FROM "food_entries"');
  await page.evaluate(() => void mesuraDev.runtime.account.deleteLocalData());
  await waitForCommit();

  await app.restart();

  await expect(app.button('Continue without account')).toBeVisible();
  expect(await page.evaluate(() => mesuraDev.runtime.diary.store.getState().isBlank)).toBe(true);
});

test('a coach message interrupted by a kill is kept, and its retry is charged once', async ({
  app,
  backend,
  page,
}) => {
  backend.model.queue({ hang: true }, 'Have the salmon.');
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await page.getByRole('textbox', { name: 'Ask your coach' }).fill('What is good for dinner?');
  await app.tap('Send');
  await backend.model.untilAsked();

  await app.restart();
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await app.tap('Retry');

  await expect(app.text('Have the salmon.')).toBeVisible();
  expect((await fetchAllowance({ backend, page })).coach.used).toBe(1);
});

test('a scan that loses the backend says so, and its retry is charged once', async ({
  app,
  backend,
  page,
}) => {
  const { server } = backend.app;
  const { address, port } = server.address();
  backend.model.queue({ hang: true });
  await scanWithCamera(page);
  await backend.model.untilAsked();

  server.close().closeAllConnections();
  await expect(app.text(/^Couldn't reach Mesura/)).toBeVisible();
  await once(server.listen(port, address), 'listening');
  await app.tap('Try again');

  await expect(getSaveButton(page)).toBeVisible();
  expect((await fetchAllowance({ backend, page })).scans.used).toBe(1);
});
