import { getAllowance } from '@mesura/core/contract/allowance';
import { openTestRuntime } from '../../../tests/support/runtime';
import { createErrorResponse, mockApi } from './testing/mockApi';

const ALLOWANCE = { scans: { used: 0, limit: 3 }, coach: { used: 0, limit: 5 }, resetsAt: 0 };
const hangForever = () => new Promise(() => undefined);

async function setUpClient(handleRequest) {
  const { requests } = mockApi({
    'POST /auth/device': () => ({ token: 'guest' }),
    'GET /config': () => ({ scanTimeoutMs: 90_000, aiProvider: null }),
    'GET /allowance': handleRequest,
  });
  return { ...(await openTestRuntime()).runtime, requests };
}

afterEach(() => jest.useRealTimers());

test('concurrent first calls share one device token', async () => {
  const { api, requests } = await setUpClient(() => ALLOWANCE);
  await Promise.all([api.call(getAllowance, {}), api.call(getAllowance, {})]);
  expect(requests.filter(({ route }) => route === 'POST /auth/device')).toHaveLength(1);
});

test.each([
  ['invalidReply', () => new Response('<html>Wi-Fi login</html>')],
  ['unavailable', () => new Response('Proxy login', { status: 401 })],
  ['unavailable', () => createErrorResponse(503, 'ai_unavailable')],
  ['rejected', () => createErrorResponse(400, 'invalid_request')],
  ['unauthorized', () => createErrorResponse(401, 'unauthorized')],
])('maps response %# to the failure %s', async (expectedKind, handleRequest) => {
  const { api } = await setUpClient(handleRequest);
  expect((await api.call(getAllowance, {})).failure.kind).toBe(expectedKind);
});

test.each([
  ['call', 20_000],
  ['callWithModelTimeout', 105_000],
])('%s times out after %i ms', async (methodName, expectedTimeoutMs) => {
  const { api } = await setUpClient(hangForever);
  const onResult = jest.fn();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  void api[methodName](getAllowance, {}).then(onResult);

  await jest.advanceTimersByTimeAsync(expectedTimeoutMs - 1);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ ok: false, failure: { kind: 'timeout' } });
});

test('a server error is logged with its route and code', async () => {
  const { api, services } = await setUpClient(() => createErrorResponse(503, 'ai_unavailable'));
  await api.call(getAllowance, {});
  expect(services.errorLog.read()).toMatchObject([
    { source: 'GET /allowance', description: expect.stringContaining('ai_unavailable') },
  ]);
});
