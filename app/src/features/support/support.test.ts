import { createLocalPush } from '@mesura/dev-app/src/push/localPush';
import { waitFor } from '@testing-library/react-native';
import { mockApi } from '@/api/testing/mockApi';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { openEventStream } from './eventStream';

jest.mock('./eventStream');

const PAGE_SIZE = 2;
const closeStream = jest.fn();
const createCredentials = (id: string) => ({ token: `token-${id}`, account: { id, email: null } });

beforeEach(() => {
  closeStream.mockClear();
  openEventStream.mockClear().mockReturnValue(closeStream);
});

async function setUpSupport() {
  const serverMessages = [];
  function storeOnServer(role: string, text: string, id = `message-${text}`) {
    serverMessages.push({ id, role, text, createdAt: serverMessages.length + 1 });
    return serverMessages.at(-1);
  }
  const api = mockApi({
    'POST /auth/device': () => ({ token: 'guest-token' }),
    'POST /support/messages': ({ body }) => storeOnServer('user', body.text, body.id),
    'GET /support/messages': ({ query }) => {
      const since = Number(query.get('since'));
      const messages = serverMessages.slice(since, since + PAGE_SIZE);
      const cursor = since + messages.length;
      return { messages, cursor, hasMore: cursor < serverMessages.length };
    },
  });
  const push = createLocalPush({ now: () => 0, onJump: () => () => undefined });
  const { runtime } = await openTestRuntime({ services: { push } });
  const { support } = runtime;
  return {
    api,
    push,
    runtime,
    support,
    serverMessages,
    storeOnServer,
    notifySupportReply: jest.spyOn(runtime.reminders, 'notifySupportReply').mockResolvedValue(),
    getUnreadCount: () => support.syncState.get().unreadCount,
    readTexts: async () =>
      (await support.thread.readNewestMessages(50)).map(({ text }) => text).reverse(),
  };
}

describe('sending', () => {
  test('a retry reuses the message id', async () => {
    const { api, support } = await setUpSupport();
    delete api.routes['POST /support/messages'];
    await support.send('Question');
    const [message] = await support.thread.readNewestMessages(1);
    await support.retryMessage(message);
    const sentIds = api.requests.filter(({ body }) => body?.text).map(({ body }) => body.id);
    expect(sentIds).toEqual([message.id, message.id]);
  });

  test('the error log is not sent unless it is attached', async () => {
    const { api, runtime, support } = await setUpSupport();
    runtime.services.errorLog.record('test', new Error('Failed'));
    await support.send('Question');
    expect(Object.keys(api.requests.at(-1).body)).toEqual(['id', 'text']);
  });

  test('a retry sends the error log as it was attached', async () => {
    const { api, support } = await setUpSupport();
    delete api.routes['POST /support/messages'];
    await support.send('Question', 'Attached log');
    const [message] = await support.thread.readNewestMessages(1);
    await support.retryMessage(message);
    expect(api.requests.at(-1).body.errorLog).toBe('Attached log');
  });

  test('a sent message keeps its error log after a fetch', async () => {
    const { support } = await setUpSupport();
    await support.send('Question', 'Attached log');
    await support.runInBackground();
    expect(await support.thread.readNewestMessages(2)).toMatchObject([
      { errorLog: 'Attached log' },
    ]);
  });

  test('a message whose response was lost is marked sent by the next fetch', async () => {
    const { api, support, storeOnServer } = await setUpSupport();
    api.routes['POST /support/messages'] = ({ body }) => {
      storeOnServer('user', body.text, body.id);
      throw new TypeError('Network request failed');
    };
    await support.send('Question');
    await support.runInBackground();
    expect(await support.thread.readNewestMessages(2)).toMatchObject([{ status: 'sent' }]);
  });

  describe('a message that a fetch confirmed before its request failed', () => {
    async function sendConfirmedMessage() {
      const { api, support, storeOnServer } = await setUpSupport();
      api.routes['POST /support/messages'] = async ({ body }) => {
        storeOnServer('user', body.text, body.id);
        await support.runInBackground();
        throw new TypeError('Network request failed');
      };
      return { support, result: await support.send('Question') };
    }

    test('stays marked sent', async () => {
      const { support } = await sendConfirmedMessage();
      expect(await support.thread.readNewestMessages(2)).toMatchObject([{ status: 'sent' }]);
    });

    test('is reported as a success', async () => {
      const { result } = await sendConfirmedMessage();
      expect(result.ok).toBe(true);
    });
  });
});

describe('receiving', () => {
  test('Push.onMessage makes the app fetch the reply', async () => {
    const { push, support, storeOnServer, readTexts } = await setUpSupport();
    support.start();
    await support.send('Question');
    storeOnServer('team', 'Answer');
    push.receive({ topic: 'support' });
    await waitFor(async () => expect(await readTexts()).toEqual(['Question', 'Answer']));
  });

  test('fetches every page', async () => {
    const { support, storeOnServer, getUnreadCount } = await setUpSupport();
    await support.send('Question');
    ['1', '2', '3', '4'].forEach((text) => storeOnServer('team', text));
    await support.runInBackground();
    expect(getUnreadCount()).toBe(4);
  });

  test('concurrent background checks raise one notification, without the reply text', async () => {
    const { support, storeOnServer, notifySupportReply } = await setUpSupport();
    await support.send('Question');
    storeOnServer('team', 'Answer');
    await Promise.all([support.runInBackground(), support.runInBackground()]);
    expect(notifySupportReply.mock.calls).toEqual([
      [{ title: 'The Mesura team replied', body: 'Open the support chat to read it.' }],
    ]);
  });

  test('a reply is not unread while the thread is visible', async () => {
    const { support, storeOnServer, getUnreadCount } = await setUpSupport();
    await support.setThreadVisible(true);
    await support.send('Question');
    storeOnServer('team', 'Answer');
    await support.runInBackground();
    expect(getUnreadCount()).toBe(0);
  });

  test('a reply stays unread if the user sends a message before fetching it', async () => {
    const { support, storeOnServer, getUnreadCount } = await setUpSupport();
    await support.send('Question');
    storeOnServer('team', 'Answer');
    await support.send('A reported coach reply');
    await support.runInBackground();
    expect(getUnreadCount()).toBe(1);
  });

  test("on a new phone, only replies after the user's last message are unread", async () => {
    const { runtime, support, storeOnServer, getUnreadCount } = await setUpSupport();
    ['user', 'team', 'user', 'team'].forEach((role, index) => storeOnServer(role, String(index)));
    await runtime.session.save(createCredentials('ana'));
    await support.runInBackground();
    expect(getUnreadCount()).toBe(1);
  });
});

describe('connections', () => {
  test('a guest who has never written causes no request and no stream', async () => {
    const { api, runtime, support } = await setUpSupport();
    await runtime.session.save({ token: 'guest-token' });
    support.start();
    await support.runInBackground();
    expect([api.requests, openEventStream.mock.calls]).toEqual([[], []]);
  });

  test('ending the session closes the stream', async () => {
    const { runtime, support } = await setUpSupport();
    support.start();
    await support.send('Question');
    await runtime.session.end();
    expect(closeStream).toHaveBeenCalledTimes(1);
  });
});

describe('account changes', () => {
  test("a guest's messages appear once after sign-in", async () => {
    const { runtime, support, readTexts } = await setUpSupport();
    await support.send('Question');
    await runtime.session.save(createCredentials('ana'));
    await support.runInBackground();
    expect(await readTexts()).toEqual(['Question']);
  });

  test.each([
    ['another account', createCredentials('ben')],
    ['a guest', { token: 'guest-token' }],
    ['a guest without a token', null],
  ])("an account's messages are not shown to %s", async (_description, credentials) => {
    const { runtime, support, serverMessages, readTexts } = await setUpSupport();
    await runtime.session.save(createCredentials('ana'));
    await support.send('Private');
    serverMessages.length = 0;
    runtime.session.store.setState({ credentials });
    await support.setThreadVisible(true);
    expect(await readTexts()).toEqual([]);
  });

  test('an unsent message survives a 401 if the same account signs in again', async () => {
    const { api, runtime, support, readTexts } = await setUpSupport();
    await runtime.session.save(createCredentials('ana'));
    delete api.routes['POST /support/messages'];
    await support.send('Unsent');
    await runtime.session.end();
    await support.runInBackground();
    await runtime.session.save(createCredentials('ana'));
    await runtime.session.pastWelcome.set(true);
    await support.runInBackground();
    expect(await readTexts()).toEqual(['Unsent']);
  });

  test('a response that arrives after a wipe is discarded', async () => {
    const { api, runtime, support, serverMessages, readTexts } = await setUpSupport();
    await support.send('Question');
    api.routes['GET /support/messages'] = async () => {
      await runtime.account.deleteLocalData();
      return { messages: serverMessages, cursor: 1, hasMore: false };
    };
    await support.runInBackground();
    expect(await readTexts()).toEqual([]);
  });
});
