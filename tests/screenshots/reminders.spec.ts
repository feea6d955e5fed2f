import { grantConsent } from '../support/coach';
import { becomePro } from '../support/pro';
import { test } from '../support/screenshots';

const matchPrefix = (text) => new RegExp(`^${text}`);
const toggleSwitch = (page, name) => page.getByRole('switch', { name }).tap();

test('reminders and health sync', async ({ app, page, t, captureScreen }) => {
  const openRow = (key) => app.tap(matchPrefix(t(key)));

  await app.open();
  await app.tap(t('settings:title'));
  await toggleSwitch(page, t('health:title'));
  await openRow('reminders:title');
  await captureScreen('reminders-empty');
  for (const habit of ['breakfast', 'lunch', 'fast_end']) {
    await toggleSwitch(page, t(`reminders:habits.${habit}`));
  }
  await openRow('reminders:habits.fast_end');
  await captureScreen('reminders-edit-fast-end');
  await app.tap(t('close'));
  await openRow('reminders:habits.dinner');
  await page.getByLabel(t('reminders:editor.time'), { exact: true }).fill('23:00');
  await page.getByRole('checkbox').last().tap();
  await captureScreen('reminders-edit-muted');
  await app.tap(t('save'));
  await app.button(t('save')).waitFor({ state: 'hidden' });
  await captureScreen('reminders');

  await openRow('reminders:quietHours.title');
  await captureScreen('quiet-hours');
  await toggleSwitch(page, t('reminders:quietHours.toggle'));
  await captureScreen('quiet-hours-off');
  await app.tap(t('back'));

  await app.inDevPanel(async (panel) => {
    await panel.getByRole('button', { name: 'Deny notifications' }).tap();
    // A click can miss: this button moves when the scheduled notifications above it are removed.
    await panel.getByRole('button', { name: 'Deny health access' }).press('Enter');
  });
  await app.text(t('reminders:permission.title')).scrollIntoViewIfNeeded();
  await captureScreen('reminders-denied');
  await app.tap(t('back'));
  await captureScreen('health-access-lost');
  await toggleSwitch(page, t('health:title'));
  await app.text(t('health:deniedTitle')).waitFor();
  await captureScreen('health-denied');
});

test('AI notifications', async ({ app, backend, context, page, t, captureScreen }) => {
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(matchPrefix(t('reminders:ai.title')));
  await captureScreen('ai-notifications-locked');

  await becomePro(page);
  await grantConsent(page);
  await context.setOffline(true);
  await toggleSwitch(page, t('reminders:ai.toggle'));
  await app.text(t('reminders:ai.offline')).scrollIntoViewIfNeeded();
  await captureScreen('ai-notifications-offline');

  let releaseReply;
  backend.model.always({ status: 500, until: new Promise((resolve) => (releaseReply = resolve)) });
  await context.setOffline(false);
  await app.text(t('reminders:ai.generating')).scrollIntoViewIfNeeded();
  await captureScreen('ai-notifications-loading');
  releaseReply();
  await app.button(t('retry')).scrollIntoViewIfNeeded();
  await captureScreen('ai-notifications-failed');

  backend.model.reset();
  await app.tap(t('retry'));
  await app.text(/kcal/).first().scrollIntoViewIfNeeded();
  await captureScreen('ai-notifications');
});
