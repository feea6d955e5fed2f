import {
  authApple,
  authAppleNonce,
  authEmail,
  authSignOut,
  deleteAccount,
  type SignInReply,
} from '@mesura/core/contract/auth';
import { failed, type ApiResult } from '@/api/failure';
import { logError } from '@/errors/logError';
import type { Backup } from '@/features/backup';
import type { ProfileFeature } from '@/features/profile';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';
import { createRevocationQueue } from './revocationQueue';

const SUCCESS: ApiResult<null> = { ok: true, value: null };
/** For actions that work offline, which wait only briefly for the server. */
const REVOCATION_TIMEOUT_MS = 3_000;

/** True if the phone's diary was last used with an account other than the signed-in one. */
export const hasDiaryConflict = (diaryOwnerId?: string | null, accountId?: string) =>
  !!diaryOwnerId && !!accountId && diaryOwnerId !== accountId;

export function createAccount({
  api,
  backup,
  events,
  profile,
  services,
  session,
  subscription,
}: Foundation & { backup: Backup; profile: ProfileFeature; subscription: SubscriptionFeature }) {
  const getCredentials = () => session.store.getState().credentials;
  const revocationQueue = createRevocationQueue({ api, services });

  async function recordDiaryOwner() {
    const accountId = getCredentials()?.account?.id;
    const current = profile.current();
    if (accountId && current && current.authUid !== accountId) {
      await profile.update({ authUid: accountId });
    }
  }

  async function activateAccount() {
    await recordDiaryOwner();
    await session.pastWelcome.set(true);
    events.emit('accountChanged');
  }

  async function completeSignIn(credentials: SignInReply) {
    if (hasDiaryConflict(profile.current()?.authUid, credentials.account.id)) {
      // Welcome derives its question from the stored state, so the question survives a restart.
      await session.pastWelcome.set(false);
      await session.save(credentials);
    } else {
      await session.save(credentials);
      await activateAccount();
    }
    return SUCCESS;
  }

  async function switchToGuest(deviceToken: string | undefined) {
    await session.end();
    if (deviceToken) await session.save({ token: deviceToken });
    events.emit('accountChanged');
  }

  /** Keeps the session if the server could not revoke the token. */
  async function signOut(): Promise<ApiResult<null>> {
    const result = await api.call(authSignOut, {});
    if (!result.ok && result.failure.kind !== 'unauthorized') return result;
    await switchToGuest(result.ok ? result.value.token : undefined);
    return SUCCESS;
  }

  /** Revokes an account's token now or, failing that, later. Returns any replacing device token. */
  async function revokeAccountToken() {
    const credentials = getCredentials();
    if (!credentials?.account) return undefined;
    const result = await api.call(authSignOut, {}, { timeoutMs: REVOCATION_TIMEOUT_MS });
    if (result.ok) return result.value.token;
    await revocationQueue.enqueueToken(credentials.token);
    return undefined;
  }

  async function wipePhone() {
    await backup.wipe();
    await services.push.clear();
  }

  return {
    requestCode: (email: string) => api.call(authEmail, { email }),

    async signInWithCode(email: string, code: string): Promise<ApiResult<null>> {
      return session.runSignIn(async () => {
        const result = await api.call(authEmail, { email, code });
        if (!result.ok) return result;
        if (!('token' in result.value)) return failed({ kind: 'invalidReply' });
        return completeSignIn(result.value);
      });
    },

    async signInWithApple(): Promise<ApiResult<null>> {
      const nonceResult = await api.call(authAppleNonce, {});
      if (!nonceResult.ok) return nonceResult;
      const { nonce } = nonceResult.value;
      const credential = await services.appleSignIn.requestCredential(nonce);
      if (!credential) return failed({ kind: 'cancelled' });
      return session.runSignIn(async () => {
        const result = await api.call(authApple, { ...credential, nonce });
        return result.ok ? completeSignIn(result.value) : result;
      });
    },

    /** Resolves a diary conflict by assigning the diary to the signed-in account. */
    keepDiary: activateAccount,

    /** Resolves a diary conflict by deleting all local data except the new session. */
    async eraseDiary() {
      const credentials = getCredentials();
      await wipePhone();
      if (credentials) await session.save(credentials);
      await activateAccount();
    },

    /** Resolves a diary conflict by discarding the new session, also offline. */
    cancelSignIn: async () => switchToGuest(await revokeAccountToken()),

    /** Leaves Welcome, where a user who went back from Onboarding may still be signed in. */
    async continueAsGuest() {
      if (session.getAccountId()) await switchToGuest(await revokeAccountToken());
      await session.pastWelcome.set(true);
    },

    signOut,

    /** Deletes local data only after the server has confirmed the deletion. */
    async deleteAccount(): Promise<ApiResult<null>> {
      // A guest without a token has no record on the server.
      const result = getCredentials() ? await api.call(deleteAccount, {}) : SUCCESS;
      if (!result.ok) return result;
      await subscription.preserveFreeUsage(() => wipePhone().then(() => session.end()));
      return SUCCESS;
    },

    /** Wipes the phone. A guest keeps their token; an account's is exchanged for a device token. */
    async deleteLocalData() {
      const deviceToken = await revokeAccountToken();
      await subscription.preserveFreeUsage(wipePhone);
      if (deviceToken) await session.save({ token: deviceToken });
    },

    start() {
      void revocationQueue.flushQueue();
      const subscriptions = [
        events.on(['online', 'foreground'], () => void revocationQueue.flushQueue()),
        // Onboarding or an import can create the profile after sign-in.
        events.on(['profileChanged', 'reloaded'], () => {
          if (session.pastWelcome.get())
            recordDiaryOwner().catch((error) => logError('account.recordDiaryOwner', error));
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
