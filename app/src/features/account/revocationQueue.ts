import { authSignOut } from '@mesura/core/contract/auth';
import { logError } from '@/errors/logError';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import type { Foundation } from '@/runtime/foundation';

const STORAGE_KEY = 'mesura.pendingRevocations';

/** Tokens that were discarded while the server was unreachable. The queue survives a wipe. */
export function createRevocationQueue({ api, services }: Pick<Foundation, 'api' | 'services'>) {
  const { secureStorage } = services;

  const readTokens = async () =>
    JSON.parse((await secureStorage.read(STORAGE_KEY)) ?? '[]') as string[];

  async function updateTokens(update: (tokens: string[]) => string[]) {
    await secureStorage.write(STORAGE_KEY, JSON.stringify(update(await readTokens())));
  }

  async function revokeTokens() {
    for (const token of await readTokens()) {
      const result = await api.call(authSignOut, {}, { token });
      if (!result.ok && result.failure.kind !== 'unauthorized') return;
      await updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  return {
    enqueueToken: (token: string) => updateTokens((tokens) => [...tokens, token]),
    flushQueue: coalesceCalls(() =>
      revokeTokens().catch((error) => logError('account.revokeTokens', error)),
    ),
  };
}
