import { sendTeamReply, signInToInbox } from '../support/account';
import { expect, test } from '../support/screenshots';

const CONVERSATIONS = {
  en: [
    'Is there a way to copy yesterday’s lunch to today?',
    'Yes! Tap + on Today and pick the meal under your recent foods. It logs every item at once.',
    'Found it, thank you!',
  ],
  es: [
    '¿Puedo copiar la comida de ayer a hoy?',
    '¡Sí! Toca + en Hoy y elige la comida entre tus recientes. Se registra completa.',
    '¡La encontré, gracias!',
  ],
};

test('support chat', async ({ app, page, backend, context, language, t, captureScreen }) => {
  const [question, answer, followUp] = CONVERSATIONS[language];
  async function sendMessage(text: string) {
    await page.getByRole('textbox', { name: t('support:placeholder') }).fill(text);
    await app.tap(t('chat:send'));
  }

  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(t('support:title'));
  await captureScreen('support-empty');
  await sendMessage(question);
  await expect(app.text(t('chat:status.sent'))).toBeVisible();
  await captureScreen('support-sent');

  await app.tap(t('back'));
  await sendTeamReply(backend, answer);
  const unreadBadge = app.text(t('support:unread', { count: 1 }));
  await unreadBadge.scrollIntoViewIfNeeded();
  await captureScreen('support-unread');
  await app.tap(t('back'));
  await captureScreen('support-unread-today');
  await app.tap(t('settings:title'));
  await unreadBadge.tap();
  await captureScreen('support-reply');

  await context.setOffline(true);
  await sendMessage(followUp);
  await captureScreen('support-offline');
});

test('error log', async ({ app, page, backend, language, t, captureScreen }) => {
  const [question] = CONVERSATIONS[language];
  await app.open();
  await page.evaluate(() => {
    const { db, services } = mesuraDev.runtime;
    return db
      .write((sql) => sql.run('INSERT INTO food_entries DEFAULT VALUES'))
      .catch((error) => services.errorLog.record('diary.edit', error));
  });
  await app.tap(t('settings:title'));
  await app.tap(t('support:title'));
  await page.getByRole('textbox', { name: t('support:placeholder') }).fill(question);
  await app.tap(t('support:errorLog.attach'));
  await captureScreen('support-error-log');
  const previewedLog = await page.getByText('diary.edit').textContent();
  await app.tap(t('support:errorLog.confirm'));
  await captureScreen('support-error-log-attached');
  await app.tap(t('chat:send'));
  await expect(app.text(t('chat:status.sent'))).toBeVisible();
  await captureScreen('support-error-log-sent');
  await app.tap(t('support:errorLog.view'));
  await expect(page.getByText('diary.edit')).toHaveText(previewedLog);

  await signInToInbox(page, backend);
  await page.getByRole('link', { name: question }).tap();
  await expect(page.locator('pre')).toHaveText(previewedLog);
  await captureScreen('inbox-error-log');
});

test('team inbox', async ({ page, backend, language, captureScreen }) => {
  const [question, answer, followUp] = CONVERSATIONS[language];
  const headers = { 'accept-language': language };
  await page.goto(`${backend.url}/inbox`);
  await captureScreen('inbox-sign-in');
  await signInToInbox(page, backend);
  await captureScreen('inbox-empty');

  const guest = await backend.guest();
  await guest.post('/support/messages', { text: 'A widget for the fasting timer would be great.' });
  await sendTeamReply(backend, 'Good idea. We have added it to our list.');
  const user = await backend.signIn('alex@example.com');
  await user.post('/support/messages', { text: question }, headers);
  await page.reload();
  await captureScreen('inbox-threads');

  await page.getByRole('link', { name: 'alex@example.com' }).tap();
  await sendTeamReply(backend, answer);
  await user.post('/support/messages', { text: followUp }, headers);
  await expect(page.getByRole('region').getByText(followUp)).toBeVisible();
  await captureScreen('inbox-conversation');
  await page.setViewportSize({ width: 1200, height: 760 });
  await captureScreen('inbox-desktop');
});
