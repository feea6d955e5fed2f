import type { KeyObject } from 'node:crypto';
import { APP_ID } from '@mesura/core/subscription/plans';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { STORE_TIMEOUT_MS } from '../../subscription/storeVerifier';

/** An In-App Purchase key from App Store Connect. */
export interface ApiKey {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const statusResponse = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

const signBearerToken = ({ issuerId, keyId, privateKey }: ApiKey) =>
  new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);

/** Calls Get All Subscription Statuses. Apple's own client is not used because it has no timeout. */
export async function fetchLatestTransaction(
  baseUrl: string,
  apiKey: ApiKey,
  originalTransactionId: string,
) {
  const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${originalTransactionId}`, {
    headers: { authorization: `Bearer ${await signBearerToken(apiKey)}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`App Store Server API returned status ${response.status}`);
  return statusResponse
    .parse(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
}
