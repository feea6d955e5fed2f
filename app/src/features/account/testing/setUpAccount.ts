import { createLocalPush } from '@mesura/dev-app/src/push/localPush';
import { mockApi } from '@/api/testing/mockApi';
import { openTestRuntime } from '../../../../../tests/support/runtime';

export const ANA = 'ana@mesura.test';
export const BEN = 'ben@mesura.test';

/** `runtime` and `account` are those of the first launch. A switch of diary replaces them. */
export async function setUpAccount({ appleCredential = null, services = {}, ...options } = {}) {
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
  const opened = await openTestRuntime({
    ...options,
    services: { push, appleSignIn, ...services },
  });
  const { getRuntime } = opened;
  return {
    ...opened,
    api,
    push,
    account: opened.runtime.account,
    signIn: (email: string) => getRuntime().account.signInWithCode(email, '123456'),
    getState: () => ({
      token: getRuntime().session.store.getState().credentials?.token,
      hasDiary: getRuntime().profile.current() !== null,
      diaryOwnerId: getRuntime().profile.current()?.authUid,
      isAtWelcome: !getRuntime().session.pastWelcome.get(),
    }),
  };
}
