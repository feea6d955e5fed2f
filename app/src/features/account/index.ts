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
import { createGuestMerge } from './guestMerge';
import { createRevocationQueue } from './revocationQueue';

const SUCCESS: ApiResult<null> = { ok: true, value: null };
/** For actions that work offline, which wait only briefly for the server. */
const REVOCATION_TIMEOUT_MS = 3_000;

type AccountDeps = Foundation & {
  backup: Backup;
  profile: ProfileFeature;
  subscription: SubscriptionFeature;
  reload: () => Promise<void>;
};

export function createAccount(deps: AccountDeps) {
  const { api, backup, diaries, diaryPhotos, events, isSigningOut, profile, services } = deps;
  const { session, subscription, switchRuntime } = deps;
  const getCredentials = () => session.store.getState().credentials;
  const revocationQueue = createRevocationQueue(deps);

  /** A phone-to-phone transfer moves only the databases, so each also names its owner. */
  async function recordDiaryOwner() {
    const current = profile.current();
    const authUid = diaries.getOwnerId();
    if (current && current.authUid !== authUid) await profile.update({ authUid });
  }

  async function releaseDiary() {
    await diaries.releaseOpenDiary();
    await recordDiaryOwner();
  }

  async function completeSignIn(credentials: SignInReply) {
    if (!(await diaries.canUseOpenDiary(credentials.account))) {
      await switchRuntime({ kind: 'signIn', credentials });
      return SUCCESS;
    }
    await session.save(credentials);
    await diaries.assignOpenDiary(credentials.account);
    await recordDiaryOwner();
    await session.pastWelcome.set(true);
    events.emit('accountChanged');
    return SUCCESS;
  }

  /** Revokes an account's token now or, failing that, later. Returns any replacing device token. */
  async function revokeAccountToken() {
    const credentials = getCredentials();
    if (!credentials?.account) return undefined;
    const result = await session.runTokenChange(() =>
      api.call(authSignOut, {}, { timeoutMs: REVOCATION_TIMEOUT_MS }),
    );
    if (result.ok) return result.value.token;
    await revocationQueue.enqueueToken(credentials.token);
    return undefined;
  }

  /** The open diary stays open, as a guest's. */
  async function signOutKeepingDiary() {
    await subscription.preserveFreeUsage(async () => {
      const deviceToken = await revokeAccountToken();
      await session.discardCredentials();
      if (deviceToken) await session.save({ token: deviceToken });
    });
    await releaseDiary();
    events.emit('accountChanged');
  }

  return {
    requestCode: (email: string) => api.call(authEmail, { email }),

    async signInWithCode(email: string, code: string): Promise<ApiResult<null>> {
      return session.runTokenChange(async () => {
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
      return session.runTokenChange(async () => {
        const result = await api.call(authApple, { ...credential, nonce });
        return result.ok ? completeSignIn(result.value) : result;
      });
    },

    ...createGuestMerge(deps),

    /** Leaves Welcome, where a user who went back from Onboarding may still be signed in. */
    async continueAsGuest() {
      const hasProfile = profile.current() !== null;
      if (session.getAccountId()) await signOutKeepingDiary();
      // After any other 401, the diary stays its owner's, so the next account cannot take it.
      else if (!hasProfile || session.wasAccountDeleted.get()) await releaseDiary();

      if (!hasProfile && diaries.hasClosedGuestDiary()) {
        await switchRuntime({ kind: 'continueAsGuest' });
      } else {
        await session.pastWelcome.set(true);
      }
    },

    openNextGuestDiary: () => switchRuntime({ kind: 'nextGuestDiary' }),

    /** Locks the diary and opens an empty one, also offline. */
    async signOut() {
      // Stored first, so that the next launch locks the diary if the app is killed meanwhile.
      await isSigningOut.set(true);
      const deviceToken = await subscription.preserveFreeUsage(revokeAccountToken);
      await switchRuntime({ kind: 'signOut', deviceToken });
    },

    signOutKeepingDiary,

    /** Deletes local data only after the server has confirmed the deletion. */
    async deleteAccount(): Promise<ApiResult<null>> {
      // A guest without a token has no record on the server.
      const result = getCredentials() ? await api.call(deleteAccount, {}) : SUCCESS;
      if (!result.ok) return result;
      await subscription.preserveFreeUsage(() => backup.wipe().then(() => session.end()));
      return SUCCESS;
    },

    /** Wipes the open diary. A guest keeps their token; an account's is exchanged for a device token. */
    async deleteLocalData() {
      const deviceToken = await revokeAccountToken();
      await subscription.preserveFreeUsage(backup.wipe);
      if (deviceToken) await session.save({ token: deviceToken });
    },

    runInBackground: diaryPhotos.expireClosedDiaryPhotos,

    start() {
      const syncOwner = () =>
        void recordDiaryOwner().catch((error) => logError('account.recordDiaryOwner', error));
      const expirePhotos = () =>
        void diaryPhotos
          .expireClosedDiaryPhotos()
          .catch((error) => logError('account.expirePhotos', error));
      void revocationQueue.flushQueue();
      syncOwner();
      expirePhotos();
      const subscriptions = [
        events.on(['online', 'foreground'], () => void revocationQueue.flushQueue()),
        // Onboarding or an import can create the profile after sign-in.
        events.on(['profileChanged', 'reloaded'], syncOwner),
        events.on(['foreground', 'timeChanged'], expirePhotos),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
