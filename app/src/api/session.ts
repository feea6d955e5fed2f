import { createStore } from 'zustand';
import type { Settings } from '@/db/settings';
import type { SecureStorage } from '@/ports/secureStorage';

const STORAGE_KEY = 'mesura.session';

export interface Credentials {
  token: string;
  /** Absent for a guest's device token. */
  account?: { id: string; email: string | null };
}

export type Session = Awaited<ReturnType<typeof openSession>>;

export async function openSession(storage: SecureStorage, settings: Settings) {
  const pastWelcome = settings.define('pastWelcome', false);
  const saved = await storage.read(STORAGE_KEY);
  const store = createStore(() => ({
    credentials: saved ? (JSON.parse(saved) as Credentials) : null,
  }));

  return {
    store,
    pastWelcome,
    async save(credentials: Credentials) {
      await storage.write(STORAGE_KEY, JSON.stringify(credentials));
      store.setState({ credentials });
    },
    /** Forgets the token and returns to Welcome. The diary stays. */
    async end() {
      store.setState({ credentials: null });
      await storage.remove(STORAGE_KEY);
      await pastWelcome.set(false);
    },
  };
}
