import { DAY_MS, MINUTE_MS } from '@mesura/core/days';
import { openTestRuntime } from '../../../../tests/support/runtime';

const NOW = '2027-01-07T12:00:00Z';
const ENTITLEMENT = {
  status: 'active',
  store: 'app_store',
  plan: 'monthly',
  nextPlan: null,
  until: Date.parse(NOW) + 30 * DAY_MS,
  sandbox: false,
};

let server;
let billing;
let receipt;
let runtime;
let clock;
let restart;
let stopSubscription;

/** Mocks `fetch`. `receiptStatus` is the HTTP status of receipt uploads. */
function mockServer() {
  const state = { entitlement: null, receiptStatus: 200, isReachable: true, uploads: [] };
  const buildResponse = (body, status = 200) => ({
    ok: status === 200,
    status,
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
    '/subscription/receipts'(body) {
      state.uploads.push(JSON.parse(body));
      if (state.receiptStatus !== 200)
        return buildResponse({ code: 'error', message: '', traceId: '' }, state.receiptStatus);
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

const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const buyPlan = () => runtime.subscription.checkout.buyPlan('monthly');
const getCheckoutState = () => runtime.subscription.checkout.store.getState();

async function startSubscription() {
  stopSubscription = runtime.subscription.start();
  await flushTasks();
}

async function relaunchApp() {
  stopSubscription();
  runtime = await restart();
  await startSubscription();
}

async function emitReceipt() {
  billing.onReceipt.mock.lastCall[0](receipt);
  await flushTasks();
}

beforeEach(async () => {
  server = mockServer();
  receipt = {
    token: 'receipt',
    finish: jest.fn(async () => billing.unfinished.mockResolvedValue([])),
  };
  billing = {
    store: 'app_store',
    purchase: jest.fn().mockResolvedValue({ kind: 'paid', receipt }),
    restore: jest.fn().mockResolvedValue([]),
    unfinished: jest.fn().mockResolvedValue([]),
    onReceipt: jest.fn(() => () => undefined),
  };
  ({ runtime, clock, restart } = await openTestRuntime({ now: NOW, services: { billing } }));
  jest.useFakeTimers();
  await startSubscription();
});

afterEach(() => {
  stopSubscription();
  jest.useRealTimers();
});

describe('buying', () => {
  test('a verified payment grants Pro', async () => {
    expect(await buyPlan()).toBe('subscribed');
    expect(runtime.subscription.isPro()).toBe(true);
  });

  test('profile.isPro mirrors the entitlement', async () => {
    await buyPlan();
    await flushTasks();
    expect(runtime.profile.current().isPro).toBe(true);
  });

  test.each(['cancelled', 'failed', 'storeUnreachable'])('%s changes nothing', async (kind) => {
    billing.purchase.mockResolvedValue({ kind });
    expect(await buyPlan()).toBe(kind);
    expect(getCheckoutState()).toEqual({ operation: null, confirming: false, pending: false });
    expect(runtime.subscription.isPro()).toBe(false);
  });

  test('a double tap opens the store once', async () => {
    await Promise.all([buyPlan(), buyPlan()]);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('an already owned plan is restored', async () => {
    billing.purchase.mockResolvedValue({ kind: 'alreadyOwned' });
    billing.restore.mockResolvedValue([receipt]);
    expect(await buyPlan()).toBe('restored');
  });

  test.each([
    [400, 'rejected'],
    [503, 'unverified'],
  ])('after status %i the result is %s and the receipt is unfinished', async (status, expected) => {
    server.receiptStatus = status;
    expect(await buyPlan()).toBe(expected);
    expect(receipt.finish).not.toHaveBeenCalled();
  });

  test('an unverified payment is retried without user action', async () => {
    server.receiptStatus = 503;
    await buyPlan();
    server.receiptStatus = 200;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(runtime.subscription.isPro()).toBe(true);
  });

  test('a payment interrupted by a kill is verified and finished once after relaunch', async () => {
    billing.purchase.mockReturnValue(new Promise(() => undefined));
    void buyPlan();
    await flushTasks();
    billing.unfinished.mockResolvedValue([receipt]);

    await relaunchApp();
    await relaunchApp();

    expect(server.uploads).toEqual([{ store: 'app_store', token: 'receipt', takeOver: true }]);
    expect(receipt.finish).toHaveBeenCalledTimes(1);
  });

  test('a kill between verification and finishing keeps Pro on an offline relaunch', async () => {
    receipt.finish.mockReturnValueOnce(new Promise(() => undefined));
    void buyPlan();
    await flushTasks();
    server.isReachable = false;

    await relaunchApp();

    expect(runtime.subscription.isPro()).toBe(true);
  });

  test('a verification that ends after sign-out does not grant Pro to the next guest', async () => {
    await runtime.session.save({ token: 'payer' });
    const fetchFromServer = globalThis.fetch;
    globalThis.fetch = async (...request) => {
      globalThis.fetch = fetchFromServer;
      const response = await fetchFromServer(...request);
      await runtime.session.end();
      await runtime.session.save({ token: 'guest' });
      server.entitlement = null;
      return response;
    };
    await emitReceipt();
    expect(runtime.subscription.isPro()).toBe(false);
  });

  test('a renewal is uploaded without takeOver', async () => {
    await emitReceipt();
    expect(server.uploads).toMatchObject([{ takeOver: false }]);
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    billing.purchase.mockResolvedValue({ kind: 'pending' });
    await buyPlan();
  });

  test('is still pending after a relaunch', async () => {
    await relaunchApp();
    expect(getCheckoutState().pending).toBe(true);
  });

  test('grants Pro when the store approves it', async () => {
    await emitReceipt();
    expect([runtime.subscription.isPro(), getCheckoutState().pending]).toEqual([true, false]);
  });

  test('expires after three days', () => {
    clock.advance(3 * DAY_MS);
    runtime.events.emit('timeChanged');
    expect(getCheckoutState().pending).toBe(false);
  });
});

describe('the cached entitlement', () => {
  beforeEach(buyPlan);

  test.each([
    [29, true],
    [30, false],
  ])('offline on day %i of 30, isPro is %s', async (dayCount, expected) => {
    server.isReachable = false;
    clock.advance(dayCount * DAY_MS);
    await relaunchApp();
    expect(runtime.subscription.isPro()).toBe(expected);
  });

  test('survives a restore in which the store returns nothing', async () => {
    await runtime.subscription.checkout.restore();
    expect(runtime.subscription.isPro()).toBe(true);
  });

  test('is refreshed on foreground', async () => {
    server.entitlement = { ...ENTITLEMENT, status: 'refunded' };
    runtime.events.emit('foreground');
    await flushTasks();
    expect(runtime.subscription.isPro()).toBe(false);
  });

  test('is cleared on sign-out', async () => {
    await runtime.session.end();
    expect(runtime.subscription.isPro()).toBe(false);
  });
});

test('an edited profile.isPro is reset', async () => {
  await runtime.profile.update({ isPro: true });
  await flushTasks();
  expect(runtime.profile.current().isPro).toBe(false);
});

test('the cached allowance resets at local midnight while offline', async () => {
  await runtime.session.save({ token: 'guest' });
  await runtime.subscription.refreshAllowance();
  expect(runtime.subscription.allowance('scans').left).toBe(0);

  server.isReachable = false;
  clock.set('2027-01-08T00:00:00+01:00');
  await relaunchApp();
  expect(runtime.subscription.allowance('scans').left).toBe(3);
});

test("after a flight, the open app's allowance resets at the server's time", async () => {
  clock.travel('America/New_York');
  clock.set('2027-01-07T17:59:00-05:00');
  await runtime.session.save({ token: 'guest' });
  await runtime.subscription.refreshAllowance();

  clock.advance(MINUTE_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runtime.subscription.allowance('scans').left).toBe(3);
});
