import { setUpBackend, waitUntil } from '../testing/fixtures';
import { requestScan } from '../testing/meteredCalls';

const getBackend = setUpBackend();
const USER_TEXT = 'private-user-text';

const readLog = () => getBackend().log.lines.join('');
const findLogEntries = (response) =>
  getBackend()
    .log.lines.map((line) => JSON.parse(line))
    .filter(({ traceId }) => traceId === response.headers['x-trace-id']);

test('logs the route, status, trace id and error code of a request', async () => {
  const response = await getBackend().as().get('/allowance');
  expect(findLogEntries(response)).toMatchObject([
    { route: 'GET /allowance', status: 401, errorCode: 'unauthorized' },
  ]);
});

test.each([`/${USER_TEXT}`, `/support/messages?since=${USER_TEXT}`, `/${USER_TEXT}%zz`])(
  'does not log the URL %s',
  async (url) => {
    await (await getBackend().guest()).get(url);
    expect(readLog()).not.toContain(USER_TEXT);
  },
);

test("logs a model error's status without its message", async () => {
  const rawBody = JSON.stringify({ error: { message: `Invalid input: ${USER_TEXT}` } });
  getBackend().model.always({ status: 400, rawBody });
  const response = await requestScan(await getBackend().guest(), { note: USER_TEXT });
  expect(findLogEntries(response)[0].err.cause.status).toBe(400);
  expect(readLog()).not.toContain(USER_TEXT);
});

test("logs a provider's error.code and error.param", async () => {
  const error = { code: 'invalid_value', param: 'messages[1].content[0].type' };
  getBackend().model.always({ status: 400, rawBody: JSON.stringify({ error }) });
  const response = await requestScan(await getBackend().guest());
  expect(findLogEntries(response)[0].err.cause).toMatchObject(error);
});

test('logs the finish_reason of a truncated reply', async () => {
  getBackend().model.always({ text: '{', cutOff: true });
  const response = await requestScan(await getBackend().guest());
  expect(findLogEntries(response)[0].err.cause.finishReason).toBe('length');
});

test('a cancelled AI call is not logged as a timeout', async () => {
  const { db, model, url } = getBackend();
  const { token } = await getBackend().guest();
  const controller = new AbortController();
  model.always({ hang: true });
  const response = fetch(`${url}/coach/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ summary: {}, text: 'What is good for dinner?' }),
    signal: controller.signal,
  });
  await model.untilAsked();
  const countRunningCalls = async () =>
    (await db.$client.query("SELECT FROM ai_calls WHERE state = 'reserved'")).rowCount;
  expect(await countRunningCalls()).toBe(1);

  controller.abort();
  await expect(response).rejects.toThrow();
  await waitUntil(async () => (await countRunningCalls()) === 0);

  expect(readLog()).not.toContain('ai_timeout');
});

test("logs a database error's code without the query parameters", async () => {
  await getBackend().db.$client.query('ALTER TABLE support_messages ADD CHECK (false)');
  const guest = await getBackend().guest();
  const response = await guest.post('/support/messages', { text: `I ate\n    at ${USER_TEXT}` });
  expect(findLogEntries(response)[0].err.cause.code).toBe('23514');
  expect(readLog() + response.body).not.toContain(USER_TEXT);
});

test('logs an SMTP failure without the recipient', async () => {
  await getBackend().mailbox.close();
  const response = await getBackend()
    .as()
    .post('/auth/email', { email: `${USER_TEXT}@mesura.test` });
  expect(findLogEntries(response)[0].errorCode).toBe('mail_unavailable');
  expect(readLog()).not.toContain(USER_TEXT);
});
