import { pickFile } from '../support/backup';
import { grantConsent, spendFreeMessages, stockPantry } from '../support/coach';
import { becomePro } from '../support/pro';
import { test } from '../support/screenshots';

// Screens and sheets whose text depends on where they were opened, or by whom.

const matchPrefix = (text) => new RegExp(`^${text}`);

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await grantConsent(page);
});

test('the Paywall for each locked feature', async ({ app, page, t, captureScreen }) => {
  const openTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).tap();
  async function capturePaywall(reason) {
    await app.text(t('subscription:plans.yearly.name')).waitFor();
    await captureScreen(`paywall-${reason}`);
    await app.tap(t('close'));
  }

  await openTab('Coach');
  await app.tap(t('coach:suggestions.weeklyReview'));
  await capturePaywall('weekly-review');
  await spendFreeMessages(page);
  await app.tap(t('coach:suggestions.progress'));
  await capturePaywall('coach');

  await openTab('Progress');
  await app.tap(matchPrefix(t('checkIn:title')));
  await capturePaywall('check-in');

  await openTab('Today');
  await stockPantry(page, [{ name: t('pantry:staples.rice') }]);
  await app.tap(t('pantry:title'));
  await app.tap(t('pantry:ideas.request'));
  await capturePaywall('ideas');
  await app.tap(t('back'));

  await app.tap(t('settings:title'));
  await page.getByRole('switch', { name: t('subscription:details.earlyAccess') }).tap();
  await capturePaywall('early-access');
  await page.getByRole('switch', { name: t('reminders:ai.title') }).tap();
  await capturePaywall('ai-notifications');
});

test("a yearly subscriber's sheets in Settings", async ({ app, page, t, captureScreen }) => {
  async function captureSheet(name) {
    await page.getByRole('dialog').waitFor();
    await captureScreen(name);
    await app.tap(t('close'));
    await app.tap(t('back'));
  }

  await becomePro(page);
  await app.tap(t('settings:title'));
  await app.tap(matchPrefix(t('settings:goals.title')));
  await app.tap(new RegExp(`${t('macros.proteinG')}:`));
  await captureSheet('goals-macro-target');

  await app.tap(matchPrefix(t('reminders:ai.title')));
  await page.getByRole('switch', { name: t('reminders:ai.toggle') }).tap();
  await app.tap(matchPrefix(t('reminders:ai.reminders.ai_first')));
  await captureSheet('ai-notifications-edit-time');

  await app.tap(matchPrefix(t('subscription:title')));
  await app.tap(t('subscription:actions.changePlan'));
  await captureSheet('subscription-change-to-monthly');
});

test("the coach's offline advice", async ({ app, page, context, t, captureScreen }) => {
  await context.setOffline(true);
  await page.getByRole('tab', { name: t('tabs.Coach') }).tap();
  await page.getByRole('textbox').fill('Anorexia');
  await app.tap(t('chat:send'));
  await app.button(t('chat:retry')).waitFor();
  await app.button(t('help:title')).waitFor();
  await captureScreen('coach-advice-offline');
});

test("a guest's deletion, then an import on Welcome", async ({ app, page, t, captureScreen }) => {
  const exportText = await page.evaluate(async () =>
    (await Array.fromAsync(mesuraDev.runtime.backup.writeExport('everything'))).join(''),
  );
  await app.tap(t('settings:title'));
  await app.tap(t('account:deletion.title'));
  await captureScreen('account-delete-guest');
  await app.tap(t('account:deletion.phone.label'));
  await app.tap(t('account:deletion.confirm'));

  const importButton = app.button(t('backup:import.welcomeAction'));
  await importButton.waitFor();
  // Removes the deletion toast, which would cover the error.
  await app.restart();
  const invalidFile = { ...JSON.parse(exportText), exportedAt: -1 };
  await pickFile(page, importButton, Buffer.from(JSON.stringify(invalidFile)));
  await app.text(/exportedAt/).scrollIntoViewIfNeeded();
  await captureScreen('welcome-import-refused');
  await pickFile(page, importButton, Buffer.from(exportText));
  await app.button(t('backup:import.confirm')).waitFor();
  await captureScreen('welcome-import-confirm');
});
