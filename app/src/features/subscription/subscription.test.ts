import { DAY_MS, MINUTE_MS } from '@mesura/core/days';
import { ENTITLEMENT, flushTasks, startSubscription } from './testing/startSubscription';

let server, runtime, clock, relaunchRuntime;

beforeEach(async () => {
  ({ server, runtime, clock, relaunchRuntime } = await startSubscription());
});

describe('the cached entitlement', () => {
  beforeEach(() => runtime.subscription.checkout.buyPlan('monthly'));

  test.each([
    ['active', 32, true],
    ['active', 33, false],
    ['cancelled', 29, true],
    ['cancelled', 30, false],
  ])('with status %s, offline on day %i of 30, isPro is %s', async (status, dayCount, expected) => {
    server.entitlement = { ...ENTITLEMENT, status };
    await runtime.subscription.refresh();
    server.isReachable = false;
    clock.advance(dayCount * DAY_MS);
    runtime = await relaunchRuntime();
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
  runtime = await relaunchRuntime();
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
