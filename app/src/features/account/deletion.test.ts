import { getAllowance } from '@mesura/core/contract/allowance';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { createErrorResponse } from '@/api/testing/mockApi';
import { flushPromises } from '../../../../tests/support/startedRuntime';
import { ANA, BEN, setUpAccount } from './testing/setUpAccount';

describe('account deletion', () => {
  test('calls DELETE /account for a guest with a token', async () => {
    const { account, api, runtime } = await setUpAccount();
    await runtime.session.save({ token: 'guest-token' });
    await account.deleteAccount();
    expect(api.requests).toMatchObject([{ route: 'DELETE /account', token: 'guest-token' }]);
  });

  test('wipes the phone without a request for a guest who has no token', async () => {
    const { account, api, getState } = await setUpAccount();
    await account.deleteAccount();
    expect([api.requests, getState().hasDiary]).toEqual([[], false]);
  });

  test('cancels scheduled notifications', async () => {
    const { account, push, signIn } = await setUpAccount();
    await signIn(ANA);
    const clearNotifications = jest.spyOn(push, 'clear');
    await account.deleteAccount();
    expect(clearNotifications).toHaveBeenCalled();
  });

  test.each([
    ['a 401', () => createErrorResponse(401, 'unauthorized')],
    ['a 500', () => createErrorResponse(500, 'internal')],
    ["a captive portal's 200", () => new Response('<html>Wi-Fi login</html>')],
  ])('fails and keeps the diary after %s', async (_description, handler) => {
    const { account, api, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    api.routes['DELETE /account'] = handler;
    const result = await account.deleteAccount();
    expect([result.ok, getState().hasDiary]).toEqual([false, true]);
  });
});

describe('an account deleted on another phone', () => {
  async function setUpDeletedAccount() {
    const fixture = await setUpAccount();
    await fixture.signIn(ANA);
    fixture.api.routes['GET /allowance'] = () => createErrorResponse(401, 'account_deleted');
    await fixture.runtime.api.call(getAllowance, {});
    return fixture;
  }

  test('returns to Welcome and keeps the diary', async () => {
    const { getState } = await setUpDeletedAccount();
    expect(getState()).toMatchObject({ token: undefined, hasDiary: true, isAtWelcome: true });
  });

  test('sets wasAccountDeleted', async () => {
    const { runtime } = await setUpDeletedAccount();
    expect(runtime.session.wasAccountDeleted.get()).toBe(true);
  });

  test('is not reported again after a later sign-out', async () => {
    const { account, getRuntime, signIn } = await setUpDeletedAccount();
    await signIn(ANA);
    await account.signOut();
    expect(getRuntime().session.wasAccountDeleted.get()).toBe(false);
  });
});

describe('Delete data while signed in and offline', () => {
  async function setUpOfflineDeletion() {
    const fixture = await setUpAccount();
    await fixture.signIn(ANA);
    fixture.runtime.network.store.setState({ online: false });
    await fixture.account.deleteLocalData();
    fixture.runtime.network.store.setState({ online: true });
    return fixture;
  }

  test('revokes the token once when the connection returns', async () => {
    const { account, api, runtime } = await setUpOfflineDeletion();
    account.start();
    await flushPromises();
    runtime.events.emit('online');
    await flushPromises();
    expect(api.requests.filter(({ route }) => route === 'POST /auth/sign-out')).toMatchObject([
      { token: `token-${ANA}` },
    ]);
  });

  test("keeps the next user's session if the old token has expired", async () => {
    const { account, api, signIn, getState } = await setUpOfflineDeletion();
    await signIn(BEN);
    api.routes['POST /auth/sign-out'] = () => createErrorResponse(401, 'unauthorized');
    account.start();
    await flushPromises();
    expect(getState().token).toBe(`token-${BEN}`);
  });
});

describe('Delete data', () => {
  test("lets a later Delete account delete the guest's server record", async () => {
    const { account, api, runtime } = await setUpAccount();
    await runtime.session.save({ token: 'guest-token' });
    await account.deleteLocalData();
    await account.deleteAccount();
    expect(api.requests).toMatchObject([{ route: 'DELETE /account', token: 'guest-token' }]);
  });

  test("keeps a guest's token", async () => {
    const { account, runtime, getState } = await setUpAccount();
    await runtime.session.save({ token: 'guest-token' });
    await account.deleteLocalData();
    expect(getState()).toMatchObject({ token: 'guest-token', hasDiary: false, isAtWelcome: true });
  });

  test("exchanges an account's token for a device token", async () => {
    const { account, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    await account.deleteLocalData();
    expect(getState()).toMatchObject({ token: 'new-guest-token', isAtWelcome: true });
  });
});

describe("today's free usage", () => {
  async function setUpUsage(isSignedIn) {
    const fixture = await setUpAccount();
    const { api, runtime, signIn } = fixture;
    await (isSignedIn ? signIn(ANA) : runtime.session.save({ token: 'guest-token' }));
    const resetsAt = runtime.clock.now() + HOUR_MS;
    api.routes['GET /allowance'] = () => ({
      scans: { used: 3, limit: 3 },
      coach: { used: 1, limit: 5 },
      labels: { used: 2, limit: 10 },
      resetsAt,
    });
    delete api.routes['POST /auth/sign-out'];
    await runtime.subscription.refreshAllowance();
    return fixture;
  }

  async function readReportedUsage({ api, getRuntime }) {
    await getRuntime().api.call(getAllowance, {});
    return api.requests.find(({ route }) => route === 'POST /auth/device').body.usedToday;
  }

  test.each([
    ['deleteAccount', false],
    ['deleteAccount', true],
    ['deleteLocalData', true],
    ['signOut', true],
    ['signOutKeepingDiary', true],
  ])('reaches the next device token after %s, signed in: %s', async (method, isSignedIn) => {
    const fixture = await setUpUsage(isSignedIn);
    await fixture.account[method]();
    expect(await readReportedUsage(fixture)).toMatchObject({ scans: 3, coach: 1, labels: 2 });
  });

  test('survives a second deletion', async () => {
    const { account, runtime } = await setUpUsage(false);
    await account.deleteAccount();
    await account.deleteLocalData();
    expect(runtime.subscription.allowance('scans').left).toBe(0);
  });

  test('is not reported the next day', async () => {
    const fixture = await setUpUsage(false);
    await fixture.account.deleteAccount();
    fixture.runtime.clock.advance(DAY_MS);
    expect(await readReportedUsage(fixture)).toBeUndefined();
  });
});
