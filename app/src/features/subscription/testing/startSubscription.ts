import { DAY_MS } from '@mesura/core/days';
import { openTestRuntime } from '../../../../../tests/support/runtime';

const NOW = '2027-01-07T12:00:00Z';
export const ENTITLEMENT = {
  status: 'active',
  store: 'app_store',
  plan: 'monthly',
  nextPlan: null,
  until: Date.parse(NOW) + 30 * DAY_MS,
  sandbox: false,
};

let stopSubscription;

afterEach(() => {
  stopSubscription();
  jest.useRealTimers();
});

/** Mocks `fetch`. `receiptStatus` is the HTTP status of receipt uploads. */
function mockServer() {
  const state = {
    entitlement: null,
    receiptStatus: 200,
    isReachable: true,
    hasOtherOwner: false,
    uploads: [],
  };
  const buildResponse = (body, status = 200) => ({
    ok: status === 200,
    status,
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => body,
  });
  const routes = {
    '/auth/device': () => buildResponse({ token: 'guest' }),
    '/subscription': () => buildResponse({ entitlement: state.entitlement }),
    '/allowance': () =>
      buildResponse({
        scans: { used: 3, limit: 3 },
        coach: { used: 1, limit: 5 },
        resetsAt: Date.parse('2027-01-07T23:00:00Z'),
      }),
    '/subscription/orders': () => buildResponse({ orderId: 'order-1' }),
    '/subscription/receipts'(body) {
      const upload = JSON.parse(body);
      state.uploads.push(upload);
      if (state.receiptStatus !== 200)
        return buildResponse({ code: 'error', message: '', traceId: '' }, state.receiptStatus);
      if (state.hasOtherOwner && !upload.takeOver)
        return buildResponse({ entitlement: null, needsTakeOver: upload.restore });
      state.entitlement = ENTITLEMENT;
      return buildResponse({ entitlement: ENTITLEMENT });
    },
  };
  globalThis.fetch = async (url, { body }) => {
    if (!state.isReachable) throw new TypeError('Network request failed');
    return routes[new URL(url).pathname](body);
  };
  return state;
}

export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** Starts the feature on fake timers, with a mock store and a mock server. */
export async function startSubscription() {
  const server = mockServer();
  const receipt = {
    token: 'receipt',
    finish: jest.fn(async () => billing.unfinished.mockResolvedValue([])),
  };
  const billing = {
    store: 'app_store',
    purchase: jest.fn().mockResolvedValue({ kind: 'paid', receipt }),
    restore: jest.fn().mockResolvedValue([]),
    unfinished: jest.fn().mockResolvedValue([]),
    onReceipt: jest.fn(() => () => undefined),
  };
  const { runtime, clock, restart } = await openTestRuntime({ now: NOW, services: { billing } });
  jest.useFakeTimers();

  async function startFeature(launchedRuntime) {
    stopSubscription = launchedRuntime.subscription.start();
    await flushTasks();
    return launchedRuntime;
  }

  async function relaunchRuntime() {
    stopSubscription();
    return startFeature(await restart());
  }

  return { server, receipt, billing, clock, relaunchRuntime, runtime: await startFeature(runtime) };
}
