import { randomUUID } from 'node:crypto';
import { DATABASE_TIMEOUT_MS } from '@mesura/backend/db/database';
import { createEmail, setUpBackend, waitUntil } from '@mesura/backend/testing/fixtures';
import {
  fetchUsedScans,
  MEAL_REPLY,
  requestScan,
  requestScans,
} from '@mesura/backend/testing/meteredCalls';
import { SUPPORT_EVENTS_PATH } from '@mesura/core/contract/support';
import { MINUTE_MS } from '@mesura/core/days';
import { listEndpoints } from '../../scripts/api-docs/listEndpoints';
import { startDatabaseProxy } from '../support/databaseProxy';
import { callEndpoint } from '../support/sampleRequests';
import { installFakeTimeouts } from './fakeTimeouts';

const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

/** Connects directly. Tests use it to set up data and to inspect the result. */
const getDirectBackend = setUpBackend();
let proxy, proxiedBackend;

beforeAll(async () => {
  proxy = await startDatabaseProxy(getDirectBackend().databaseUrl);
  proxiedBackend = await getDirectBackend().startSibling(proxy.url);
});
afterEach(async () => {
  jest.useRealTimers();
  proxiedBackend.model.reset();
  await restoreDatabase();
});
afterAll(() => proxy.close());

async function restoreDatabase() {
  proxy.resumeForwarding();
  await waitUntil(async () => (await proxiedBackend.as().get('/health')).statusCode === 200);
}

const createGuest = async () => proxiedBackend.as((await getDirectBackend().guest()).token);
const summarizeFailure = (response) => ({
  status: response.statusCode,
  code: response.json().code,
});
const fetchMessages = async (user) => (await user.get('/support/messages')).json().messages;

describe('while PostgreSQL is down', () => {
  test.each(listEndpoints().filter(({ auth }) => auth !== 'none'))(
    '$method $path answers 503',
    async (endpoint) => {
      const guest = await createGuest();
      proxy.refuseConnections();
      expect(summarizeFailure(await callEndpoint(guest, endpoint))).toEqual(UNAVAILABLE);
    },
  );

  test('a scan that has reached the model still returns its items', async () => {
    let releaseReply;
    const until = new Promise((resolve) => (releaseReply = resolve));
    proxiedBackend.model.queue({ text: MEAL_REPLY, until });
    const response = requestScan(await createGuest());
    await proxiedBackend.model.untilAsked();

    proxy.refuseConnections();
    releaseReply();

    expect((await response).json().items).toHaveLength(1);
  });
});

describe('a restart of PostgreSQL', () => {
  test('gives a 503 on a connection that it terminates', async () => {
    const guest = await createGuest();
    proxy.beginRestart();
    expect(summarizeFailure(await guest.get('/allowance'))).toEqual(UNAVAILABLE);
  });

  test('gives a 503 on a connection that it cannot accept yet', async () => {
    const guest = await createGuest();
    proxy.refuseConnections();
    await waitUntil(() => proxiedBackend.db.$client.totalCount === 0);
    proxy.beginRestart();
    expect(summarizeFailure(await guest.get('/allowance'))).toEqual(UNAVAILABLE);
  });

  test('leaves the whole allowance after a scan that it kept from being settled', async () => {
    const guest = await createGuest();
    const until = proxiedBackend.model.untilAsked().then(proxy.beginRestart);
    proxiedBackend.model.queue({ text: MEAL_REPLY, until });
    await requestScan(guest);
    await restoreDatabase();
    proxiedBackend.clock.advance(2 * MINUTE_MS);

    await requestScans(guest, 2);

    expect((await requestScan(guest)).statusCode).toBe(200);
  });
});

test('a session works again after PostgreSQL comes back', async () => {
  const guest = await createGuest();
  proxy.refuseConnections();
  await requestScan(guest);
  await restoreDatabase();
  expect((await requestScan(guest)).statusCode).toBe(200);
});

test('a query that PostgreSQL never answers times out with a 503', async () => {
  const guest = await createGuest();
  installFakeTimeouts();
  const firstDiscard = proxy.discardWrites();
  const response = Promise.resolve(guest.get('/allowance'));
  await firstDiscard;
  jest.advanceTimersByTime(DATABASE_TIMEOUT_MS);
  expect(summarizeFailure(await response)).toEqual(UNAVAILABLE);
});

test('the event stream answers 503 when its LISTEN connection fails', async () => {
  const guest = await createGuest();
  // Write 1 authenticates the caller, and write 2 opens the LISTEN connection.
  proxy.disconnectAtWrite(2);
  expect(summarizeFailure(await guest.get(SUPPORT_EVENTS_PATH))).toEqual(UNAVAILABLE);
});

describe('a connection lost at any statement', () => {
  /** Runs `operation` as a new guest once per SQL statement, disconnecting at that statement. */
  async function interruptEachStatement(operation, createUser = createGuest) {
    const runs = [];
    for (let writeNumber = 1; ; writeNumber += 1) {
      const user = await createUser();
      proxy.disconnectAtWrite(writeNumber);
      const response = await operation(user);
      const wasInterrupted = proxy.hasDisconnected();
      await restoreDatabase();
      if (!wasInterrupted) break;
      runs.push({ user, response });
    }
    expect(runs.length).toBeGreaterThan(3);
    return runs;
  }

  const MESSAGE = { id: randomUUID(), text: 'Hello' };
  const sendMessage = (user) => user.post('/support/messages', MESSAGE);
  const sendScan = (user) => requestScan(user, { requestId: 'request-1' });

  test('leaves no pool client checked out', async () => {
    await interruptEachStatement(sendMessage);
    const { totalCount, idleCount } = proxiedBackend.db.$client;
    expect(totalCount - idleCount).toBe(0);
  });

  test('of a support message gives a 503', async () => {
    for (const { response } of await interruptEachStatement(sendMessage)) {
      expect(summarizeFailure(response)).toEqual(UNAVAILABLE);
    }
  });

  test('of a support message stores it once after a retry', async () => {
    for (const { user } of await interruptEachStatement(sendMessage)) {
      await sendMessage(user);
      expect(await fetchMessages(user)).toMatchObject([MESSAGE]);
    }
  });

  test('of a scan charges it only if the items were returned', async () => {
    for (const { user, response } of await interruptEachStatement(sendScan)) {
      expect(await fetchUsedScans(user)).toBe(response.statusCode === 200 ? 1 : 0);
    }
  });

  test('of a scan charges it once after a retry', async () => {
    for (const { user } of await interruptEachStatement(sendScan)) {
      await sendScan(user);
      expect(await fetchUsedScans(user)).toBe(1);
    }
  });

  async function createGuestWithCode() {
    const guest = { ...(await createGuest()), email: createEmail() };
    await sendMessage(guest);
    await guest.post('/auth/email', { email: guest.email });
    return guest;
  }
  const submitCode = ({ email, post }) =>
    post('/auth/email', { email, code: proxiedBackend.mailbox.codeFor(email) });

  test("of a sign-in keeps the guest's messages for the next sign-in", async () => {
    for (const { user } of await interruptEachStatement(submitCode, createGuestWithCode)) {
      const member = await proxiedBackend.signIn(user.email, user);
      expect(await fetchMessages(member)).toMatchObject([MESSAGE]);
    }
  });

  test('of a sign-in, before its COMMIT, leaves the code valid', async () => {
    const runs = await interruptEachStatement(submitCode, createGuestWithCode);
    for (const { user } of runs.slice(0, -1)) {
      expect((await submitCode(user)).statusCode).toBe(200);
    }
  });
});
