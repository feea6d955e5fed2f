import { grantConsent } from '../support/coach';
import { becomePro } from '../support/pro';
import { tour } from '../support/tour';

const matchPrefix = (text) => new RegExp(`^${text}`);
const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();

tour('reminders and health sync', async ({ app, page, t, shot }) => {
  const openRow = (key) => app.tap(matchPrefix(t(key)));

  await app.open();
  await app.tap(t('settings:title'));
  await toggleSwitch(page, t('health:title'));
  await openRow('reminders:title');
  await shot('reminders-empty');
  for (const habit of ['breakfast', 'lunch', 'fast_end']) {
    await toggleSwitch(page, t(`reminders:habits.${habit}`));
  }
  await openRow('reminders:habits.fast_end');
  await shot('reminders-edit-fast-end');
  await app.tap(t('close'));
  await openRow('reminders:habits.dinner');
  await page.getByLabel(t('reminders:editor.time'), { exact: true }).fill('23:00');
  await page.getByRole('checkbox').last().click();
  await shot('reminders-edit-muted');
  await app.tap(t('save'));
  await app.button(t('save')).waitFor({ state: 'hidden' });
  await shot('reminders');

  await openRow('reminders:quietHours.title');
  await shot('quiet-hours');
  await toggleSwitch(page, t('reminders:quietHours.toggle'));
  await shot('quiet-hours-off');
  await app.tap(t('back'));

  await app.inDevPanel(async (panel) => {
    await panel.getByRole('button', { name: 'Deny notifications' }).click();
    await panel.getByRole('button', { name: 'Deny health access' }).click();
  });
  await app.text(t('reminders:permission.title')).scrollIntoViewIfNeeded();
  await shot('reminders-denied');
  await app.tap(t('back'));
  await shot('health-access-lost');
  await toggleSwitch(page, t('health:title'));
  await shot('health-denied');
});

tour('AI notifications', async ({ app, backend, context, page, t, shot }) => {
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(matchPrefix(t('reminders:ai.title')));
  await shot('ai-notifications-locked');

  await becomePro(page);
  await grantConsent(page);
  await context.setOffline(true);
  await toggleSwitch(page, t('reminders:ai.toggle'));
  await app.text(t('reminders:ai.offline')).scrollIntoViewIfNeeded();
  await shot('ai-notifications-offline');

  let releaseReply;
  backend.model.always({ status: 500, until: new Promise((resolve) => (releaseReply = resolve)) });
  await context.setOffline(false);
  await app.text(t('reminders:ai.generating')).scrollIntoViewIfNeeded();
  await shot('ai-notifications-loading');
  releaseReply();
  await app.button(t('retry')).scrollIntoViewIfNeeded();
  await shot('ai-notifications-failed');

  backend.model.reset();
  await app.tap(t('retry'));
  await app.text(/kcal/).first().scrollIntoViewIfNeeded();
  await shot('ai-notifications');
});
