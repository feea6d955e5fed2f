import type { Instant } from '@mesura/core/days';
import type { Meter } from '@mesura/core/limits';
import { createStore } from 'zustand';
import type { Settings } from '@/db/settings';
import type { SecureStorage } from '@/ports/secureStorage';

const STORAGE_KEY = 'mesura.session';

export interface Credentials {
  token: string;
  /** Absent for a guest's device token. */
  account?: { id: string; email: string | null };
}

/** The free allowance that this phone used under a token that it no longer has. */
type CarriedUsage = Record<Meter, number> & { labels?: number; resetsAt: Instant };

export type Session = Awaited<ReturnType<typeof openSession>>;

export async function openSession(storage: SecureStorage, phoneSettings: Settings) {
  const pastWelcome = phoneSettings.define('pastWelcome', false);
  const carriedUsage = phoneSettings.define<CarriedUsage | null>('carriedUsage', null);
  const hasSavedCredentials = phoneSettings.define('hasSavedCredentials', false);
  const wasAccountDeleted = phoneSettings.define('wasAccountDeleted', false);

  async function readCredentials() {
    const json = await storage.read(STORAGE_KEY);
    const credentials = json ? (JSON.parse(json) as Credentials) : null;
    // The iOS keychain survives a reinstall and settings do not. A new install starts signed out.
    if (credentials?.account && !hasSavedCredentials.get()) {
      await storage.remove(STORAGE_KEY);
      return null;
    }
    return credentials;
  }

  const initialCredentials = await readCredentials();
  const store = createStore(() => ({ credentials: initialCredentials }));
  let pendingChangeCount = 0;

  async function discardCredentials({ isAccountDeleted = false } = {}) {
    store.setState({ credentials: null });
    await wasAccountDeleted.set(isAccountDeleted);
    await storage.remove(STORAGE_KEY);
  }

  /** Discards the token and returns to Welcome. The diary stays open. */
  async function end(options?: { isAccountDeleted?: boolean }) {
    await discardCredentials(options);
    await pastWelcome.set(false);
  }

  /** Undefined for a guest. */
  const getAccountId = () => store.getState().credentials?.account?.id;

  return {
    store,
    pastWelcome,
    /** True if the last session ended because the server reported its account as deleted. */
    wasAccountDeleted,
    setCarriedUsage: carriedUsage.set,
    getCarriedUsage(now: Instant) {
      const usage = carriedUsage.get();
      return usage && now < usage.resetsAt ? usage : undefined;
    },
    getAccountId,
    /** Takes an earlier `getAccountId()`. A guest remains the same user after signing in. */
    isCurrentUser: (accountId?: string) => !accountId || accountId === getAccountId(),
    async save(credentials: Credentials) {
      await hasSavedCredentials.set(true);
      await storage.write(STORAGE_KEY, JSON.stringify(credentials));
      store.setState({ credentials });
    },
    discardCredentials,
    end,
    /** The server revokes the current token before `change` has stored the one that replaces it. */
    async runTokenChange<Result>(change: () => Promise<Result>) {
      pendingChangeCount++;
      return change().finally(() => pendingChangeCount--);
    },
    /** Ends the session, unless a sign-in or a sign-out has replaced `token` or is replacing it. */
    async handleRejectedToken(token: string, isAccountDeleted?: boolean) {
      if (pendingChangeCount === 0 && token === store.getState().credentials?.token)
        await end({ isAccountDeleted });
    },
  };
}
