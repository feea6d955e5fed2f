import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mesura/core/days';
import { DEV_TEAM_EMAIL } from '@mesura/dev-backend/startDevBackend';
import { postInboxForm, startInboxSession } from '../../../../tests/support/inbox';
import { inboxSessions, supportThreads } from '../../db/schema/support';
import { createEmail, setUpBackend } from '../../testing/fixtures';
import { THREAD_PAGE_SIZE } from './queries';
import { SESSION_LIFETIME_MS } from './sessions';

const getBackend = setUpBackend();

beforeEach(async () => {
  // Starts new rate-limit windows for the team's address.
  getBackend().clock.advance(DAY_MS);
  await getBackend().db.delete(supportThreads);
});

const postForm = (path: string, fields: Record<string, string>, headers = {}) =>
  postInboxForm(getBackend(), path, fields, headers);

async function signInToInbox() {
  const { cookie, headers, csrfToken } = await startInboxSession(getBackend());
  const getPage = async (path = '/inbox') => (await getBackend().as().get(path, headers)).body;
  return {
    cookie,
    getPage,
    listThreadPaths: async (path?: string) =>
      (await getPage(path)).match(/\/inbox\/threads\/[\w-]+/g) ?? [],
    submitForm: (path: string, fields = {}, extraHeaders = {}) =>
      postForm(path, { csrfToken, id: randomUUID(), ...fields }, { ...headers, ...extraHeaders }),
  };
}

async function sendAsGuest(text: string) {
  const guest = await getBackend().guest();
  await guest.post('/support/messages', { text });
  return guest;
}

async function openThread(text = 'Question') {
  const guest = await sendAsGuest(text);
  const member = await signInToInbox();
  const [threadPath] = await member.listThreadPaths();
  const fetchReplies = async () =>
    (await guest.get('/support/messages'))
      .json()
      .messages.filter(({ role }) => role === 'team')
      .map((message) => message.text);
  return { guest, member, threadPath: threadPath!, fetchReplies };
}

const isSignInPage = (body: string) => body.includes('Team email');

describe('access', () => {
  test('a thread URL without a session shows only the sign-in form', async () => {
    const { threadPath } = await openThread('Private');
    const { body } = await getBackend().as().get(threadPath);
    expect([isSignInPage(body), body.includes('Private')]).toEqual([true, false]);
  });

  test('an address outside the team gets no code', async () => {
    const email = createEmail();
    const response = await postForm('/inbox/code', { email });
    expect([response.statusCode, getBackend().mailbox.codeFor(email)]).toEqual([200, undefined]);
  });

  test("a code issued for the app's sign-in does not open the inbox", async () => {
    await getBackend().as().post('/auth/email', { email: DEV_TEAM_EMAIL });
    const code = getBackend().mailbox.codeFor(DEV_TEAM_EMAIL)!;
    const response = await postForm('/inbox/sign-in', { email: DEV_TEAM_EMAIL, code });
    expect([response.statusCode, response.cookies]).toEqual([400, []]);
  });

  test("a team member's app token does not open the inbox", async () => {
    const user = await getBackend().signIn(DEV_TEAM_EMAIL);
    const { body } = await user.get('/inbox', { cookie: `mesura_inbox=${user.token}` });
    expect(isSignInPage(body)).toBe(true);
  });

  test('the inbox cookie is not an API token', async () => {
    const { cookie } = await signInToInbox();
    expect((await getBackend().as(cookie.value).get('/support/messages')).statusCode).toBe(401);
  });

  test('the cookie is HttpOnly, Secure, SameSite and scoped to /inbox', async () => {
    const { cookie } = await signInToInbox();
    expect(cookie).toMatchObject({ httpOnly: true, secure: true, sameSite: 'Lax', path: '/inbox' });
  });

  test('the session expires', async () => {
    const member = await signInToInbox();
    getBackend().clock.advance(SESSION_LIFETIME_MS);
    expect(isSignInPage(await member.getPage())).toBe(true);
  });

  test('sign-out revokes the session', async () => {
    const member = await signInToInbox();
    await member.submitForm('/inbox/sign-out');
    expect(isSignInPage(await member.getPage())).toBe(true);
  });

  test('a session whose address is no longer in the setting is rejected', async () => {
    const member = await signInToInbox();
    await getBackend().db.update(inboxSessions).set({ email: 'former@mesura.test' });
    expect(isSignInPage(await member.getPage())).toBe(true);
  });
});

describe('sign-in from a thread URL', () => {
  const readHiddenFields = (body: string) =>
    Object.fromEntries(
      [...body.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [
        name,
        value,
      ]),
    );
  const submitPage = (page, path: string, fields) =>
    postForm(path, { ...readHiddenFields(page.body), ...fields });
  const submitEmailedCode = (page, fields = {}) =>
    submitPage(page, '/inbox/sign-in', {
      code: getBackend().mailbox.codeFor(DEV_TEAM_EMAIL),
      ...fields,
    });
  const threadPath = `/inbox/threads/${randomUUID()}`;
  const openEmailPage = () => getBackend().as().get(threadPath);
  const requestCode = (page) => submitPage(page, '/inbox/code', { email: DEV_TEAM_EMAIL });

  test('redirects to the thread', async () => {
    const response = await submitEmailedCode(await requestCode(await openEmailPage()));
    expect(response.headers.location).toBe(threadPath);
  });

  test('keeps the thread after an invalid address and an invalid code', async () => {
    const emailPage = await submitPage(await openEmailPage(), '/inbox/code', { email: 'team' });
    const codePage = await submitPage(await requestCode(emailPage), '/inbox/sign-in', {
      code: '1',
    });
    expect((await submitEmailedCode(codePage)).headers.location).toBe(threadPath);
  });

  test('the link for a new code keeps the thread', async () => {
    const { body } = await requestCode(await openEmailPage());
    expect(body).toContain(`href="${threadPath}"`);
  });

  test('the expired-session page links to the thread', async () => {
    const { body } = await postForm(threadPath, { text: 'My draft' });
    expect(body).toContain(`href="${threadPath}"`);
  });

  test.each(['https://example.test', '//example.test', '../../account'])(
    'the threadId %s redirects to the inbox',
    async (threadId) => {
      const codePage = await requestCode(await openEmailPage());
      expect((await submitEmailedCode(codePage, { threadId })).headers.location).toBe('/inbox');
    },
  );
});

describe('threads', () => {
  test('lists unanswered threads first, longest wait first', async () => {
    const { member, threadPath } = await openThread();
    await sendAsGuest('text-oldest');
    await sendAsGuest('text-newest');
    await member.submitForm(threadPath, { text: 'text-answered' });
    const previews = (await member.getPage()).match(/text-(oldest|newest|answered)/g);
    expect(previews).toEqual(['text-oldest', 'text-newest', 'text-answered']);
  });

  test('threads past the page size are on the next page', async () => {
    const member = await signInToInbox();
    await Promise.all(Array.from({ length: THREAD_PAGE_SIZE + 1 }, () => sendAsGuest('Hello')));
    expect(await member.listThreadPaths('/inbox?page=2')).toHaveLength(1);
  });

  test('escapes HTML in a message', async () => {
    const { member, threadPath } = await openThread('<b title="x">bold</b> & more');
    const body = await member.getPage(threadPath);
    expect(body).toContain('&lt;b title=&quot;x&quot;&gt;bold&lt;/b&gt; &amp; more');
    expect(body).not.toContain('<b ');
  });

  test('a malformed thread id gives the not-found page', async () => {
    const member = await signInToInbox();
    expect(await member.getPage('/inbox/threads/123')).toContain('Conversation not found');
  });
});

describe('replies', () => {
  test('a form submitted twice delivers one reply', async () => {
    const { member, threadPath, fetchReplies } = await openThread();
    const fields = { id: randomUUID(), text: 'Line 1\r\nLine 2' };
    await member.submitForm(threadPath, fields);
    await member.submitForm(threadPath, fields);
    expect(await fetchReplies()).toEqual(['Line 1\nLine 2']);
  });

  test.each([
    ['an incorrect CSRF token', { csrfToken: 'incorrect' }, {}],
    ['a cross-site origin', {}, { 'sec-fetch-site': 'cross-site' }],
  ])('rejects a form with %s', async (_description, fields, headers) => {
    const { member, threadPath, fetchReplies } = await openThread();
    const response = await member.submitForm(threadPath, { text: 'Answer', ...fields }, headers);
    expect([response.statusCode, await fetchReplies()]).toEqual([403, []]);
  });

  test('returns the text of a reply that is too long', async () => {
    const { member, threadPath } = await openThread();
    const text = 'a'.repeat(4001);
    const response = await member.submitForm(threadPath, { text });
    expect([response.statusCode, response.body.includes(text)]).toEqual([400, true]);
  });

  test('returns the text of a reply submitted after the session expired', async () => {
    const { member, threadPath } = await openThread();
    getBackend().clock.advance(SESSION_LIFETIME_MS);
    const response = await member.submitForm(threadPath, { text: 'My draft' });
    expect([response.statusCode, response.body.includes('My draft')]).toEqual([403, true]);
  });

  test('returns the text of a reply to a deleted account', async () => {
    const { guest, member, threadPath } = await openThread();
    await guest.delete('/account');
    const response = await member.submitForm(threadPath, { text: 'My draft' });
    expect([response.statusCode, response.body.includes('My draft')]).toEqual([404, true]);
  });
});

describe('without SUPPORT_TEAM_EMAILS', () => {
  const getClosedBackend = setUpBackend({ env: { SUPPORT_TEAM_EMAILS: '' } });

  test('the inbox is closed', async () => {
    expect((await getClosedBackend().as().get('/inbox')).statusCode).toBe(503);
  });
});

test('an attached error log is shown as escaped text', async () => {
  const { guest, member, threadPath } = await openThread();
  await guest.post('/support/messages', { text: 'It crashed', errorLog: 'at <anonymous> (1:20)' });
  expect(await member.getPage(threadPath)).toContain('at &lt;anonymous&gt; (1:20)');
});
