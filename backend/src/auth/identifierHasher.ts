import { createHmac, scryptSync } from 'node:crypto';
import type { Settings } from '../settings';

const KEY_BYTES = 32;
const KEY_SALT = 'mesura:identifier-key';

/** Returns an HMAC under a key that is never stored, so a database dump cannot confirm a guess. */
export function createIdentifierHasher({ emailCodeSecret, databaseUrl, model }: Settings) {
  // `emailCodeSecret` is optional. These credentials are the other secrets that all processes share.
  const secret = emailCodeSecret ?? JSON.stringify([databaseUrl, model.apiKey]);
  const key = scryptSync(secret, KEY_SALT, KEY_BYTES);
  return (identifier: string) => createHmac('sha256', key).update(identifier).digest('base64url');
}
