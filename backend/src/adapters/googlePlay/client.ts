import { createPrivateKey, type KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@mesura/core/days';
import { APP_ID } from '@mesura/core/subscription/plans';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { STORE_TIMEOUT_MS } from '../../subscription/storeVerifier';

interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

export interface GooglePlayOptions {
  serviceAccount: ServiceAccount;
  apiUrl: string;
  tokenUrl: string;
  now: () => Date;
}

const keyFile = z.object({ client_email: z.string(), private_key: z.string() });
const tokenResponse = z.object({ access_token: z.string(), expires_in: z.number() });

export function parseServiceAccount(json: Buffer): ServiceAccount {
  const { client_email, private_key } = keyFile.parse(JSON.parse(json.toString()));
  return { email: client_email, privateKey: createPrivateKey(private_key) };
}

export class PlayApiError extends Error {
  constructor(readonly status: number) {
    super(`Google Play Developer API returned status ${status}`);
  }
}

async function fetchAccessToken({ serviceAccount, tokenUrl, now }: GooglePlayOptions) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(serviceAccount.privateKey);
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Google token endpoint returned status ${response.status}`);
  const { access_token, expires_in } = tokenResponse.parse(await response.json());
  return { value: access_token, refreshAt: now().getTime() + expires_in * 1000 - MINUTE_MS };
}

export function createPlayClient(options: GooglePlayOptions) {
  const baseUrl = `${options.apiUrl}/androidpublisher/v3/applications/${APP_ID}/purchases`;
  let accessToken = { value: '', refreshAt: 0 };

  return {
    /** `path` is relative to `/purchases`. Throws `PlayApiError` for a non-2xx response. */
    async sendRequest(method: 'GET' | 'POST', path: string) {
      if (accessToken.refreshAt <= options.now().getTime())
        accessToken = await fetchAccessToken(options);
      const response = await fetch(baseUrl + path, {
        method,
        headers: { authorization: `Bearer ${accessToken.value}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      if (!response.ok) throw new PlayApiError(response.status);
      return response;
    },
  };
}
