import type { SecureStorage } from '@/ports/secureStorage';

const STORAGE_KEY = 'mesura.pendingRevocations';

/** Tokens that were discarded before the server had revoked them. The list survives a wipe. */
export function createPendingRevocations(secureStorage: SecureStorage) {
  const listTokens = async () =>
    JSON.parse((await secureStorage.read(STORAGE_KEY)) ?? '[]') as string[];

  async function updateTokens(update: (tokens: string[]) => string[]) {
    await secureStorage.write(STORAGE_KEY, JSON.stringify(update(await listTokens())));
  }

  return {
    listTokens,
    addToken: (token: string) => updateTokens((tokens) => [...tokens, token]),
    removeToken: (token: string) =>
      updateTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token)),
  };
}
