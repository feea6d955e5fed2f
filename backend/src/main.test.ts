import { MINUTE_MS } from '@mesura/core/days';
import { startScriptedModel } from '@mesura/dev-backend/model/index';
import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { startDevBackend } from '@mesura/dev-backend/startDevBackend';
import { formOf } from '../../tests/support/apiUser';
import {
  killServerProcesses,
  spawnServerProcess,
  startServerProcess,
} from '../../tests/support/serverProcess';
import { waitUntil } from './testing/fixtures';
import { createPhoto, MEAL_REPLY } from './testing/meteredCalls';

afterAll(killServerProcesses);

test('exits with code 1 and names every missing setting', async () => {
  const server = spawnServerProcess({});
  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain(
    'DATABASE_URL is not set.\nAI_BASE_URL is not set.\nAI_MODEL is not set.',
  );
});

describe('with only the required settings', () => {
  let database, model, servers;

  const startServer = () => startServerProcess({ DATABASE_URL: database.url, ...model.env });

  const postJson = (url: string, body: object) =>
    fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  async function createGuestToken() {
    const response = await fetch(`${servers[0].url}/auth/device`, { method: 'POST' });
    return (await response.json()).token;
  }

  const uploadPhoto = async (serverUrl: string, token: string, fields = {}) =>
    fetch(`${serverUrl}/scan/photo`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}` },
      body: formOf({ ...fields, photo: await createPhoto() }),
    });

  beforeAll(async () => {
    [database, model] = await Promise.all([createScratchDatabase(), startScriptedModel()]);
    servers = await Promise.all([startServer(), startServer()]);
  });
  afterEach(() => model.reset());
  afterAll(() => Promise.all([model.close(), database.drop()]));

  test('two processes that migrate one empty database at once are both ready', async () => {
    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  test('20 concurrent scans across two processes yield exactly 3', async () => {
    model.always(MEAL_REPLY);
    const token = await createGuestToken();
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => uploadPhoto(servers[index % 2].url, token)),
    );
    expect(responses.filter((response) => response.ok)).toHaveLength(3);
  });

  test.each([
    ['/auth/email', { email: 'ana@mesura.test' }],
    ['/auth/apple', { identityToken: 'token', nonce: 'nonce' }],
  ])('%s answers 503 until it is configured', async (route, body) => {
    expect((await postJson(servers[0].url + route, body)).status).toBe(503);
  });

  test('has no dev routes', async () => {
    expect((await fetch(`${servers[0].url}/dev/mailbox`)).status).toBe(404);
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    const url = new URL(database.url);
    url.pathname += '_missing';
    const server = spawnServerProcess({ DATABASE_URL: url.href, ...model.env });
    await server.exitCode;
    expect(server.output).toContain('Cannot open the database at DATABASE_URL');
  });

  test('SIGTERM lets a running scan finish, then exits with code 0', async () => {
    let releaseReply;
    model.always({ text: MEAL_REPLY, until: new Promise((resolve) => (releaseReply = resolve)) });
    const server = await startServer();
    const scan = uploadPhoto(server.url, await createGuestToken());
    await model.untilAsked();

    server.child.kill('SIGTERM');
    await waitUntil(() =>
      fetch(`${server.url}/health`).then(
        (response) => !response.ok,
        () => true,
      ),
    );
    releaseReply();

    expect([(await scan).status, await server.exitCode]).toEqual([200, 0]);
  });

  test('scans reserved by a killed process are refunded after their timeout', async () => {
    model.always({ hang: true });
    const [server, token] = [await startServer(), await createGuestToken()];
    const scans = Promise.allSettled([1, 2, 3].map(() => uploadPhoto(server.url, token)));
    await model.untilAsked(3);
    server.child.kill('SIGKILL');
    await scans;

    // The dev backend is used because its clock can be advanced past the reservations.
    const laterBackend = await startDevBackend({ databaseUrl: database.url });
    laterBackend.clock.advance(2 * MINUTE_MS);
    laterBackend.model.always(MEAL_REPLY);
    const response = await uploadPhoto(laterBackend.url, token).finally(laterBackend.close);
    expect(response.status).toBe(200);
  });

  test('the last free scan can be retried at once after its process is killed', async () => {
    const [server, token] = [await startServer(), await createGuestToken()];
    model.queue(MEAL_REPLY, MEAL_REPLY, { hang: true }, MEAL_REPLY);
    await uploadPhoto(server.url, token);
    await uploadPhoto(server.url, token);
    const interruptedScan = uploadPhoto(server.url, token, { requestId: 'request-3' });
    await model.untilAsked(3);
    server.child.kill('SIGKILL');
    await Promise.allSettled([interruptedScan]);

    const retry = await uploadPhoto(servers[0].url, token, { requestId: 'request-3' });
    expect(retry.status).toBe(200);
  });
});
