import { startTestBackend } from '../../../tests/support/backend';
import { setUpBackend, waitUntil } from '../testing/fixtures';
import { MAX_SUBSCRIBERS_PER_ACCOUNT } from './threadChanges';

const getBackend = setUpBackend();

/** Resolves after the initial event, which `eventCount` does not include. */
async function openStream(backendUrl: string, token: string) {
  const response = await fetch(`${backendUrl}/support/events`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const stream = { eventCount: -1, text: '', isClosed: false };
  async function readChunks() {
    for await (const chunk of response.body!) {
      stream.text += Buffer.from(chunk).toString();
      stream.eventCount = stream.text.split('event: support').length - 2;
    }
    stream.isClosed = true;
  }
  // Closing the test backend resets the connection.
  readChunks().catch(() => undefined);
  await waitUntil(() => stream.eventCount >= 0);
  return stream;
}

async function createGuestWithThread() {
  const guest = await getBackend().guest();
  await guest.post('/support/messages', { text: 'Question' });
  return guest;
}

const replyToLatestThread = () => getBackend().as().post('/dev/support/reply', { text: 'Answer' });

test('requires a token', async () => {
  expect((await getBackend().as().get('/support/events')).statusCode).toBe(401);
});

test('a reply stored by one backend raises an event without text on another', async () => {
  const guest = await createGuestWithThread();
  const sibling = await getBackend().startSibling();
  const stream = await openStream(sibling.url, guest.token);
  await replyToLatestThread();
  await waitUntil(() => stream.eventCount === 1);
  expect(stream.text).not.toContain('Answer');
});

test("a reply raises no event on another user's stream", async () => {
  const otherStream = await openStream(getBackend().url, (await getBackend().guest()).token);
  const stream = await openStream(getBackend().url, (await createGuestWithThread()).token);
  await replyToLatestThread();
  await waitUntil(() => stream.eventCount >= 1);
  expect(otherStream.eventCount).toBe(0);
});

test('after PostgreSQL drops every connection, the stream closes and a new one works', async () => {
  const guest = await createGuestWithThread();
  const droppedStream = await openStream(getBackend().url, guest.token);
  await getBackend().db.$client.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await waitUntil(() => droppedStream.isClosed);

  const stream = await openStream(getBackend().url, guest.token);
  await replyToLatestThread();
  await waitUntil(() => stream.eventCount === 1);
  expect(stream.isClosed).toBe(false);
});

test("a stream past the per-account limit closes the account's oldest", async () => {
  const { token } = await getBackend().guest();
  const streams = [];
  for (let index = 0; index <= MAX_SUBSCRIBERS_PER_ACCOUNT; index += 1) {
    streams.push(await openStream(getBackend().url, token));
  }
  await waitUntil(() => streams[0].isClosed);
  expect(streams.filter((stream) => !stream.isClosed)).toHaveLength(MAX_SUBSCRIBERS_PER_ACCOUNT);
});

test('an open stream does not block a graceful shutdown', async () => {
  const backend = await startTestBackend();
  await openStream(backend.url, (await backend.guest()).token);
  await backend.app.close();
  expect(backend.app.server.listening).toBe(false);
  await backend.close();
});
