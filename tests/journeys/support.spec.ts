import { supportMessages } from '@mesura/backend/db/schema/support';
import { sendTeamReply, signInToInbox } from '../support/account';
import { expect, test } from '../support/journey';

const QUESTION = 'Can I log <b>water</b> too?';
const ANSWER = 'Not yet, but it is on our list.';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap('Support chat');
});

async function sendQuestion({ app, page }) {
  await page.getByRole('textbox', { name: 'Write to the team' }).fill(QUESTION);
  await app.tap('Send');
}

test('a reply written in the team inbox arrives in the app', async ({
  app,
  page,
  backend,
  context,
}) => {
  await sendQuestion({ app, page });
  await expect(app.text('Sent')).toBeVisible();

  const inbox = await context.newPage();
  await signInToInbox(inbox, backend);
  await inbox.getByRole('link', { name: QUESTION }).tap();
  await inbox.getByLabel('Your reply').fill(ANSWER);
  await inbox.getByRole('button', { name: 'Send reply' }).tap();

  await expect(app.text(ANSWER)).toBeVisible();
});

test('the unread badge stays until the thread is opened', async ({ app, page, backend }) => {
  await sendQuestion({ app, page });
  await expect(app.text('Sent')).toBeVisible();
  await app.tap('Back');
  await sendTeamReply(backend, ANSWER);
  await expect(app.button('Support chat 1 new')).toBeVisible();

  await app.restart();
  await app.tap('Settings');
  await app.tap('Support chat 1 new');
  await expect(app.text(ANSWER)).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Support chat')).toBeVisible();
});

test('tapping the notification of a reply opens the thread', async ({ app, page, backend }) => {
  await sendQuestion({ app, page });
  await app.tap('Notify me of replies');
  await app.tap('Back');
  await sendTeamReply(backend, ANSWER);
  await app.tap(/The Mesura team replied/);
  await expect(app.text(ANSWER)).toBeVisible();
});

test('a message that failed offline is stored once after a retry', async ({
  app,
  page,
  backend,
  context,
}) => {
  await context.setOffline(true);
  await sendQuestion({ app, page });
  await expect(app.text('Not sent')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text("You're offline")).toBeHidden();
  await app.tap('Retry');

  await expect(app.text('Sent')).toBeVisible();
  await expect(app.text(QUESTION)).toHaveCount(1);
  expect(await backend.db.$count(supportMessages)).toBe(1);
});
