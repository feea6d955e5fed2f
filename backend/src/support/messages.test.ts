import { randomUUID } from 'node:crypto';
import { ERROR_LOG_MAX_LENGTH } from '@mesura/core/contract/support';
import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { createEmail, setUpBackend, waitUntil } from '../testing/fixtures';
import { MESSAGE_PAGE_SIZE } from './messages';

const getBackend = setUpBackend({ env: { SUPPORT_TEAM_EMAILS: '' } });

const sendMessage = (user, text: string, id?: string) =>
  user.post('/support/messages', { text, id });
const fetchPage = async (user, since: string | number = '') =>
  (await user.get(`/support/messages?since=${since}`)).json();
const fetchTexts = async (user, since?: string | number) =>
  (await fetchPage(user, since)).messages.map(({ text }) => text);

test('a guest reads back a sent message', async () => {
  const guest = await getBackend().guest();
  const sent = await sendMessage(guest, ' ¿Hay modo oscuro? 🌙 ');
  expect((await fetchPage(guest)).messages).toEqual([
    {
      id: sent.json().id,
      role: 'user',
      text: '¿Hay modo oscuro? 🌙',
      createdAt: expect.any(Number),
    },
  ]);
});

test('concurrent requests with one id store one message', async () => {
  const [guest, id] = [await getBackend().guest(), randomUUID()];
  await Promise.all(Array.from({ length: 5 }, () => sendMessage(guest, 'Hello', id)));
  expect(await fetchTexts(guest)).toEqual(['Hello']);
});

test("another user's message id does not expose that message", async () => {
  const [owner, other, id] = [await getBackend().guest(), await getBackend().guest(), randomUUID()];
  await sendMessage(owner, 'Private', id);
  const response = await sendMessage(other, 'Mine', id);
  expect([response.json().text, await fetchTexts(other)]).toEqual(['Mine', ['Mine']]);
});

test('the cursor returns a later message even if the server clock moved backwards', async () => {
  const guest = await getBackend().guest();
  await sendMessage(guest, 'First');
  const { cursor } = await fetchPage(guest);
  getBackend().clock.advance(-MINUTE_MS);
  await sendMessage(guest, 'Second');
  expect(await fetchTexts(guest, cursor)).toEqual(['Second']);
});

test('`since` accepts an ISO 8601 time', async () => {
  const guest = await getBackend().guest();
  const { createdAt } = (await sendMessage(guest, 'First')).json();
  await sendMessage(guest, 'Second');
  expect(await fetchTexts(guest, new Date(createdAt).toISOString())).toEqual(['Second']);
});

test.each(['yesterday', '-1', '1e30'])('rejects since=%s', async (since) => {
  expect((await fetchPage(await getBackend().guest(), since)).code).toBe('invalid_request');
});

test('a thread longer than one page continues at the cursor', async () => {
  const guest = await getBackend().guest();
  for (let index = 0; index <= MESSAGE_PAGE_SIZE; index += 1) {
    if (index === 50) getBackend().clock.advance(HOUR_MS);
    await sendMessage(guest, `Message ${index}`);
  }
  const firstPage = await fetchPage(guest);
  expect(firstPage.hasMore).toBe(true);
  expect(await fetchTexts(guest, firstPage.cursor)).toEqual([`Message ${MESSAGE_PAGE_SIZE}`]);
});

test.each([
  ['blank text', ' \n '],
  ['4001 characters', 'a'.repeat(4001)],
])('rejects %s', async (_description, text) => {
  expect((await sendMessage(await getBackend().guest(), text)).statusCode).toBe(400);
});

test('removes NUL characters, which PostgreSQL cannot store', async () => {
  expect((await sendMessage(await getBackend().guest(), 'a\0b')).json().text).toBe('ab');
});

test('an account may send 60 messages an hour', async () => {
  const guest = await getBackend().guest();
  await Promise.all(Array.from({ length: 62 }, () => sendMessage(guest, 'Hello')));
  expect(await fetchTexts(guest)).toHaveLength(60);
});

test("sign-in moves a guest's thread to the account", async () => {
  const guest = await getBackend().guest();
  await sendMessage(guest, 'As a guest');
  expect(await fetchTexts(await getBackend().signIn(createEmail(), guest))).toEqual(['As a guest']);
});

test("a merged guest's older message reaches the account's other phone", async () => {
  const [email, guest] = [createEmail(), await getBackend().guest()];
  await sendMessage(guest, 'As a guest');
  const otherPhone = await getBackend().signIn(email);
  await sendMessage(otherPhone, 'Signed in');
  const { cursor } = await fetchPage(otherPhone);
  await getBackend().signIn(email, guest);
  expect(await fetchTexts(otherPhone, cursor)).toEqual(['As a guest']);
});

describe('with a team', () => {
  const getTeamBackend = setUpBackend({
    env: {
      SUPPORT_TEAM_EMAILS: 'a@mesura.test, B@mesura.test',
      PUBLIC_URL: 'https://api.mesura.test',
    },
  });

  test('each member gets an email with a link and without the text', async () => {
    const { letters } = getTeamBackend().mailbox;
    await sendMessage(await getTeamBackend().guest(), 'I weigh 93 kg');
    await waitUntil(() => letters.length === 2);
    expect(letters.map(({ to }) => to).sort()).toEqual(['a@mesura.test', 'b@mesura.test']);
    expect(letters[0]!.text).toContain('https://api.mesura.test/inbox/threads/');
    expect(JSON.stringify(letters)).not.toContain('weigh');
  });

  test('a message is accepted while SMTP is down', async () => {
    await getTeamBackend().mailbox.close();
    expect((await sendMessage(await getTeamBackend().guest(), 'Hello')).statusCode).toBe(200);
  });
});

test.each([
  [ERROR_LOG_MAX_LENGTH, 200],
  [ERROR_LOG_MAX_LENGTH + 1, 400],
])('an error log of %d characters returns status %d', async (length, expectedStatus) => {
  const guest = await getBackend().guest();
  const response = await guest.post('/support/messages', {
    text: 'Hi',
    errorLog: 'a'.repeat(length),
  });
  expect(response.statusCode).toBe(expectedStatus);
});
