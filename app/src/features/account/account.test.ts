import { getAllowance } from '@mesura/core/contract/allowance';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { createLocalPush } from '@mesura/dev-app/src/push/localPush';
import { skipOnboarding } from '@mesura/dev-app/src/samples/person';
import { waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@/api/testing/mockApi';
import { openTestRuntime } from '../../../../tests/support/runtime';

const ANA = 'ana@mesura.test';
const BEN = 'ben@mesura.test';

async function setUpAccount({ person = {}, appleCredential = null } = {}) {
  const api = mockApi({
    'POST /auth/email': ({ body: { email } }) => ({
      token: `token-${email}`,
      account: { id: email, email },
    }),
    'POST /auth/apple/nonce': () => ({ nonce: 'nonce-1' }),
    'POST /auth/apple': () => ({ token: 'token-apple', account: { id: 'apple', email: null } }),
    'POST /auth/sign-out': () => ({ token: 'new-guest-token' }),
    'DELETE /account': () => ({ deleted: true }),
  });
  const push = createLocalPush({ now: () => 0, onJump: () => () => undefined });
  const appleSignIn = { requestCredential: async () => appleCredential };
  const { runtime } = await openTestRuntime({ person, services: { push, appleSignIn } });
  return {
    api,
    push,
    runtime,
    account: runtime.account,
    signIn: (email: string) => runtime.account.signInWithCode(email, '123456'),
    getState: () => ({
      token: runtime.session.store.getState().credentials?.token,
      hasDiary: runtime.profile.current() !== null,
      diaryOwnerId: runtime.profile.current()?.authUid,
      isAtWelcome: !runtime.session.pastWelcome.get(),
    }),
  };
}

describe('sign-in', () => {
  test("assigns a guest's diary to the account", async () => {
    const { signIn, getState } = await setUpAccount();
    await signIn(ANA);
    expect(getState()).toMatchObject({ diaryOwnerId: ANA, isAtWelcome: false });
  });

  test('sends the device token, so that the server can merge the guest', async () => {
    const { api, runtime, signIn } = await setUpAccount();
    await runtime.session.save({ token: 'guest-token' });
    await signIn(ANA);
    expect(api.requests).toMatchObject([{ route: 'POST /auth/email', token: 'guest-token' }]);
  });

  test('assigns a diary that is created after sign-in', async () => {
    const { account, runtime, signIn, getState } = await setUpAccount({ person: null });
    account.start();
    await signIn(ANA);
    await skipOnboarding(runtime);
    await waitFor(() => expect(getState().diaryOwnerId).toBe(ANA));
  });

  test("with Apple sends the server's nonce and the identity token", async () => {
    const { account, api } = await setUpAccount({ appleCredential: { identityToken: 'jwt' } });
    await account.signInWithApple();
    expect(api.requests.at(-1).body).toEqual({ identityToken: 'jwt', nonce: 'nonce-1' });
  });

  test('with Apple reports a dismissed system sheet as cancelled', async () => {
    const { account } = await setUpAccount({ appleCredential: null });
    expect(await account.signInWithApple()).toEqual({ ok: false, failure: { kind: 'cancelled' } });
  });
});

describe("a 401 for the guest's token", () => {
  async function setUpRevokedGuest() {
    const fixture = await setUpAccount({ appleCredential: { identityToken: 'jwt' } });
    await fixture.runtime.session.save({ token: 'guest-token' });
    fixture.api.routes['GET /allowance'] = () => createErrorResponse(401, 'unauthorized');
    return fixture;
  }

  test.each([
    ['POST /auth/email', (account) => account.signInWithCode(ANA, '123456')],
    ['POST /auth/apple', (account) => account.signInWithApple()],
  ])('does not return to Welcome during %s', async (route, signIn) => {
    const { account, api, runtime, getState } = await setUpRevokedGuest();
    const handleSignIn = api.routes[route];
    let stateAfter401;
    api.routes[route] = async (request) => {
      await runtime.api.call(getAllowance, {});
      stateAfter401 = getState();
      return handleSignIn(request);
    };
    await signIn(account);
    expect(stateAfter401.isAtWelcome).toBe(false);
  });

  test('returns to Welcome after a failed sign-in', async () => {
    const { api, runtime, signIn, getState } = await setUpRevokedGuest();
    delete api.routes['POST /auth/email'];
    await signIn(ANA);
    await runtime.api.call(getAllowance, {});
    expect(getState().isAtWelcome).toBe(true);
  });
});

describe('sign-in to another account', () => {
  async function setUpConflict() {
    const fixture = await setUpAccount();
    await fixture.signIn(ANA);
    await fixture.signIn(BEN);
    return fixture;
  }

  test('waits at Welcome without changing the diary', async () => {
    const { getState } = await setUpConflict();
    expect(getState()).toMatchObject({ diaryOwnerId: ANA, isAtWelcome: true });
  });

  test.each([
    ['keepDiary', { token: `token-${BEN}`, diaryOwnerId: BEN, isAtWelcome: false }],
    ['eraseDiary', { token: `token-${BEN}`, hasDiary: false, isAtWelcome: false }],
    ['cancelSignIn', { token: 'new-guest-token', diaryOwnerId: ANA, isAtWelcome: true }],
  ])('%s results in %j', async (choice, expectedState) => {
    const { account, getState } = await setUpConflict();
    await account[choice]();
    expect(getState()).toMatchObject(expectedState);
  });

  test('can be cancelled offline', async () => {
    const { account, runtime, getState } = await setUpConflict();
    runtime.network.store.setState({ online: false });
    await account.cancelSignIn();
    expect(getState().token).toBeUndefined();
  });
});

describe('sign-out', () => {
  test("keeps the diary and stores the server's device token", async () => {
    const { account, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    await account.signOut();
    expect(getState()).toMatchObject({
      token: 'new-guest-token',
      hasDiary: true,
      isAtWelcome: true,
    });
  });

  test('keeps the session if the server is unreachable', async () => {
    const { account, api, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    delete api.routes['POST /auth/sign-out'];
    await account.signOut();
    expect(getState().token).toBe(`token-${ANA}`);
  });
});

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

describe('Delete data', () => {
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
      resetsAt,
    });
    delete api.routes['POST /auth/sign-out'];
    await runtime.subscription.refreshAllowance();
    return fixture;
  }

  async function readReportedUsage({ api, runtime }) {
    await runtime.api.call(getAllowance, {});
    return api.requests.find(({ route }) => route === 'POST /auth/device').body.usedToday;
  }

  test.each([
    ['deleteAccount', false],
    ['deleteAccount', true],
    ['deleteLocalData', true],
  ])('reaches the next device token after %s, signed in: %s', async (method, isSignedIn) => {
    const fixture = await setUpUsage(isSignedIn);
    await fixture.account[method]();
    expect(await readReportedUsage(fixture)).toMatchObject({ scans: 3, coach: 1 });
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
