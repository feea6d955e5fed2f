import { createLocalPush } from '@mesura/dev-app/src/push/localPush';
import { mockApi } from '@/api/testing/mockApi';
import { openTestRuntime } from '../../../../../tests/support/runtime';

export const ANA = 'ana@mesura.test';
export const BEN = 'ben@mesura.test';

export async function setUpAccount({ person = {}, appleCredential = null } = {}) {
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
