import { authSignOut } from '@mesura/core/contract/auth';
import { createPendingRevocations } from '@/api/pendingRevocations';
import { logError } from '@/errors/logError';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import type { Foundation } from '@/runtime/foundation';

/** Revokes the tokens that were discarded while the server was unreachable. */
export function createRevocationQueue({ api, services }: Pick<Foundation, 'api' | 'services'>) {
  const { addToken, listTokens, removeToken } = createPendingRevocations(services.secureStorage);

  async function revokeTokens() {
    for (const token of await listTokens()) {
      const result = await api.call(authSignOut, {}, { token });
      if (!result.ok && result.failure.kind !== 'unauthorized') return;
      await removeToken(token);
    }
  }

  return {
    enqueueToken: addToken,
    flushQueue: coalesceCalls(() =>
      revokeTokens().catch((error) => logError('account.revokeTokens', error)),
    ),
  };
}
