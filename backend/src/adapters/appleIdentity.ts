import type { KeyObject } from 'node:crypto';
import { emailAddress, INVALID_APPLE_TOKEN } from '@mesura/core/contract/auth';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { AppleIdentity } from '../auth/AppleIdentity';
import { HttpError } from '../http/HttpError';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

export interface AppleSignInSettings {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const tokenResponse = z.object({ refresh_token: z.string() });

const createInvalidTokenError = (cause?: unknown) =>
  new HttpError(400, INVALID_APPLE_TOKEN, 'identityToken failed verification.', {}, { cause });

const createUnavailableError = (cause: unknown) =>
  new HttpError(503, 'apple_unavailable', 'The request to Apple failed.', {}, { cause });

export function createAppleIdentity(
  { clientId, teamId, keyId, privateKey }: AppleSignInSettings,
  origin = APPLE_ISSUER,
): AppleIdentity {
  const remoteKeys = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  const getSigningKey: JWTVerifyGetKey = (header, token) =>
    remoteKeys(header, token).catch((error: unknown) => {
      const hasUnknownKeyId = !header.kid || error instanceof errors.JWKSNoMatchingKey;
      throw hasUnknownKeyId ? error : createUnavailableError(error);
    });

  const signClientSecret = () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  async function postForm(path: string, fields: Record<string, string>) {
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw createUnavailableError({ status: response.status });
    return response;
  }

  return {
    async verifyIdentityToken(identityToken, expectedNonce) {
      const { payload } = await jwtVerify(identityToken, getSigningKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: clientId,
        requiredClaims: ['exp'],
      }).catch((error: unknown) => {
        throw error instanceof HttpError ? error : createInvalidTokenError(error);
      });
      if (!payload.sub || payload.nonce !== expectedNonce) throw createInvalidTokenError();

      // Apple sends this claim as either a boolean or a string.
      const isEmailVerified = String(payload.email_verified) === 'true';
      const email = isEmailVerified ? emailAddress.safeParse(payload.email).data : undefined;
      return { appleUserId: payload.sub, email: email ?? null };
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponse.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
