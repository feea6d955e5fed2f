import { DAY_MS } from '@mesura/core/days';
import { flushTasks, startSubscription } from './testing/startSubscription';

let server, billing, receipt, runtime, clock, relaunchRuntime;

const buyPlan = () => runtime.subscription.checkout.buyPlan('monthly');
const getCheckoutState = () => runtime.subscription.checkout.store.getState();

async function signInAs(id) {
  await runtime.session.save({ token: `token-${id}`, account: { id, email: null } });
  runtime.events.emit('accountChanged');
}

async function emitReceipt() {
  billing.onReceipt.mock.lastCall[0](receipt);
  await flushTasks();
}

beforeEach(async () => {
  ({ server, billing, receipt, runtime, clock, relaunchRuntime } = await startSubscription());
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
    expect(getCheckoutState()).toEqual({ operation: null, verifying: null, pendingFor: null });
    expect(runtime.subscription.isPro()).toBe(false);
  });

  test("the store receives the server's order id", async () => {
    await buyPlan();
    expect(billing.purchase).toHaveBeenCalledWith('monthly', 'order-1');
  });

  test('the store is not opened while the server is unreachable', async () => {
    server.isReachable = false;
    expect(await buyPlan()).toBe('serverUnreachable');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('a retry after another account signed in makes no claim', async () => {
    await signInAs('ana');
    server.receiptStatus = 503;
    await buyPlan();
    await signInAs('ben');
    await jest.advanceTimersByTimeAsync(2_000);
    expect(server.uploads.at(-1)).toMatchObject({ restore: false, takeOver: false });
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

    runtime = await relaunchRuntime();
    runtime = await relaunchRuntime();

    expect(server.uploads).toEqual([
      { store: 'app_store', token: 'receipt', restore: true, takeOver: false },
    ]);
    expect(receipt.finish).toHaveBeenCalledTimes(1);
  });

  test('a kill between verification and finishing keeps Pro on an offline relaunch', async () => {
    receipt.finish.mockReturnValueOnce(new Promise(() => undefined));
    void buyPlan();
    await flushTasks();
    server.isReachable = false;

    runtime = await relaunchRuntime();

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

  test('a renewal is uploaded without a claim', async () => {
    await emitReceipt();
    expect(server.uploads).toMatchObject([{ restore: false, takeOver: false }]);
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    billing.purchase.mockResolvedValue({ kind: 'pending' });
    await buyPlan();
  });

  test('is still pending after a relaunch', async () => {
    runtime = await relaunchRuntime();
    expect(getCheckoutState().pendingFor).toBe('currentUser');
  });

  test('prevents a second purchase', async () => {
    expect(await buyPlan()).toBe('pending');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('grants Pro when the store approves it', async () => {
    await emitReceipt();
    expect([runtime.subscription.isPro(), getCheckoutState().pendingFor]).toEqual([true, null]);
  });

  test('expires after a day', () => {
    clock.advance(DAY_MS);
    runtime.events.emit('timeChanged');
    expect(getCheckoutState().pendingFor).toBeNull();
  });
});

describe("another account's pending payment", () => {
  beforeEach(async () => {
    await signInAs('ana');
    billing.purchase.mockResolvedValue({ kind: 'pending' });
    await buyPlan();
    await signInAs('ben');
  });

  test('is shown as theirs until it clears', async () => {
    expect(getCheckoutState().pendingFor).toBe('otherAccount');
    await emitReceipt();
    expect(getCheckoutState().pendingFor).toBeNull();
  });

  test('is uploaded without a claim', async () => {
    await emitReceipt();
    expect(server.uploads).toMatchObject([{ restore: false, takeOver: false }]);
  });
});

describe('a pending payment that the store lists', () => {
  beforeEach(async () => {
    const pendingReceipt = { token: 'receipt', isPending: true, finish: async () => undefined };
    billing.purchase.mockResolvedValue({ kind: 'pending', receipt: pendingReceipt });
    billing.unfinished.mockResolvedValue([pendingReceipt]);
    await buyPlan();
  });

  test('is uploaded at once, so that the server can poll it', () => {
    expect(server.uploads).toMatchObject([{ token: 'receipt' }]);
  });

  test('is uploaded again by the background task', async () => {
    await runtime.subscription.runInBackground();
    expect(server.uploads).toHaveLength(2);
  });

  test('is still pending after five days', async () => {
    clock.advance(5 * DAY_MS);
    runtime = await relaunchRuntime();
    expect(getCheckoutState().pendingFor).toBe('currentUser');
  });

  test('ends when the store stops listing it', async () => {
    billing.unfinished.mockResolvedValue([]);
    runtime = await relaunchRuntime();
    expect(getCheckoutState().pendingFor).toBeNull();
  });
});

describe('restoring', () => {
  let checkout;
  beforeEach(async () => {
    await signInAs('ben');
    billing.restore.mockResolvedValue([receipt]);
    ({ checkout } = runtime.subscription);
  });

  test("another account's purchase does not move it", async () => {
    server.hasOtherOwner = true;
    expect(await checkout.restore()).toBe('needsTakeOver');
  });

  test("transferPurchases moves another account's purchase", async () => {
    server.hasOtherOwner = true;
    await checkout.restore();
    expect(await checkout.transferPurchases()).toBe('restored');
  });

  test('during a verification outage is not reported as a payment', async () => {
    server.receiptStatus = 503;
    await checkout.restore();
    expect(getCheckoutState().verifying).toBe('restore');
  });

  test('waitForRestore gives the result once the outage ends', async () => {
    Object.assign(server, { receiptStatus: 503, hasOtherOwner: true });
    await checkout.restore();
    const result = checkout.waitForRestore();
    server.receiptStatus = 200;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(await result).toBe('needsTakeOver');
  });
});
