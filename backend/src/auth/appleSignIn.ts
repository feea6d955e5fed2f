import { authApple, authAppleNonce, INVALID_APPLE_TOKEN } from '@mesura/core/contract/auth';
import { HOUR_MS } from '@mesura/core/days';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { getClientAddress, USERS_PER_ADDRESS } from '../http/clientAddress';
import { HttpError, notConfigured } from '../http/HttpError';
import { upsertAppleAccount } from './accounts';
import { completeSignIn } from './completeSignIn';
import { consumeSecret, storeSecret } from './oneTimeSecrets';
import { hashToken, newToken } from './sessions';

const REQUESTS_PER_ADDRESS = {
  name: 'apple_sign_in',
  limit: 3 * USERS_PER_ADDRESS,
  windowMs: HOUR_MS,
};

const createNonceSecret = (nonce: string) => ({
  purpose: 'apple_nonce',
  holder: nonce,
  // A random token cannot be enumerated, so a plain hash is sufficient.
  secretHash: hashToken(nonce),
});

export function serveAppleSignIn(context: Context) {
  const { serve, db, appleIdentity, rateLimits, now } = context;

  function requireAppleIdentity() {
    if (!appleIdentity) throw notConfigured('Sign in with Apple');
    return appleIdentity;
  }

  /** The refresh token is needed only for account deletion, so a failure does not block sign-in. */
  async function fetchRefreshToken(authorizationCode: string | undefined, log: FastifyBaseLogger) {
    if (!authorizationCode) return undefined;
    try {
      return await requireAppleIdentity().exchangeAuthorizationCode(authorizationCode);
    } catch (error) {
      log.error({ err: error }, 'Apple authorization code exchange failed');
      return undefined;
    }
  }

  serve(authAppleNonce, async ({ request }) => {
    requireAppleIdentity();
    await rateLimits.take(REQUESTS_PER_ADDRESS, getClientAddress(request));
    const nonce = newToken();
    await storeSecret(context, createNonceSecret(nonce));
    return { nonce };
  });

  serve(authApple, async ({ input, caller, request }) => {
    await rateLimits.take(REQUESTS_PER_ADDRESS, getClientAddress(request));
    const user = await requireAppleIdentity().verifyIdentityToken(input.identityToken, input.nonce);
    if (!(await consumeSecret(context, db, createNonceSecret(input.nonce)))) {
      throw new HttpError(400, INVALID_APPLE_TOKEN, 'nonce is unknown, expired or already used.');
    }

    const refreshToken = await fetchRefreshToken(input.authorizationCode, request.log);
    return runTransaction(db, async (sql) => {
      const account = await upsertAppleAccount(sql, { ...user, refreshToken }, now());
      return completeSignIn(context, sql, account, caller);
    });
  });
}
