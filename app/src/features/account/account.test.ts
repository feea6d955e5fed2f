import { getAllowance } from '@mesura/core/contract/allowance';
import { skipOnboarding } from '@mesura/dev-app/src/samples/person';
import { waitFor } from '@testing-library/react-native';
import { createPendingRevocations } from '@/api/pendingRevocations';
import { createErrorResponse } from '@/api/testing/mockApi';
import { ANA, setUpAccount } from './testing/setUpAccount';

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

describe.each([
  ['signOut', { hasDiary: false, isAtWelcome: true }],
  ['signOutKeepingDiary', { hasDiary: true, diaryOwnerId: null, isAtWelcome: false }],
])('%s', (method, expectedState) => {
  test("stores the server's device token", async () => {
    const { account, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    await account[method]();
    expect(getState()).toMatchObject({ ...expectedState, token: 'new-guest-token' });
  });

  test('discards the token and queues its revocation if the server is unreachable', async () => {
    const { account, api, runtime, signIn, getState } = await setUpAccount();
    await signIn(ANA);
    delete api.routes['POST /auth/sign-out'];
    await account[method]();
    expect(getState()).toMatchObject({ ...expectedState, token: undefined });
    expect(await createPendingRevocations(runtime.services.secureStorage).listTokens()).toEqual([
      `token-${ANA}`,
    ]);
  });
});

describe('Continue without account after a sign-in', () => {
  test.each([true, false])('leaves Welcome as a guest, online: %s', async (online) => {
    const { account, runtime, signIn, getState } = await setUpAccount({ person: null });
    await signIn(ANA);
    await runtime.session.pastWelcome.set(false);
    runtime.network.store.setState({ online });
    await account.continueAsGuest();
    expect([runtime.session.getAccountId(), getState().isAtWelcome]).toEqual([undefined, false]);
  });
});
