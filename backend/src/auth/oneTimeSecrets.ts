import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@mesura/core/days';
import { CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { and, eq, gt, lt, sql as statement } from 'drizzle-orm';
import type { Database } from '../db/database';
import { oneTimeSecrets } from '../db/schema/accounts';
import { hashToken } from './sessions';

export const MAX_ATTEMPTS = 5;
const LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;

interface OneTimeSecret {
  purpose: string;
  /** The lookup key, such as the email address that the secret was sent to. */
  holder: string;
  secret: string;
  /** A random token cannot be enumerated, so it needs no slow hash. */
  isRandomToken?: boolean;
}

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt because a fast hash of six digits can be reversed by enumeration in a second. */
async function hashSecret({ purpose, holder, secret, isRandomToken }: OneTimeSecret) {
  if (isRandomToken) return hashToken(secret);
  const key = await deriveKey(secret, `${purpose}:${holder}`, 32);
  return key.toString('base64url');
}

/** Replaces any earlier secret with the same `holder` and `purpose`. */
export async function storeSecret(db: Database, secret: OneTimeSecret, now: Date) {
  const values = {
    secretHash: await hashSecret(secret),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + LIFETIME_MS),
  };
  await db
    .insert(oneTimeSecrets)
    .values({ holderHash: hashToken(secret.holder), purpose: secret.purpose, ...values })
    .onConflictDoUpdate({
      target: [oneTimeSecrets.holderHash, oneTimeSecrets.purpose],
      set: values,
    });
}

/** Returns true at most once per stored secret, and never after `MAX_ATTEMPTS` mismatches. */
export async function consumeSecret(db: Database, candidate: OneTimeSecret, now: Date) {
  const matchesHolder = and(
    eq(oneTimeSecrets.holderHash, hashToken(candidate.holder)),
    eq(oneTimeSecrets.purpose, candidate.purpose),
    gt(oneTimeSecrets.expiresAt, now),
  );
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
  const attempt = await db
    .update(oneTimeSecrets)
    .set({ attemptCount: statement`${oneTimeSecrets.attemptCount} + 1` })
    .where(and(matchesHolder, lt(oneTimeSecrets.attemptCount, MAX_ATTEMPTS)));
  if (attempt.rowCount === 0) return false;

  const deletion = await db
    .delete(oneTimeSecrets)
    .where(and(matchesHolder, eq(oneTimeSecrets.secretHash, await hashSecret(candidate))));
  return deletion.rowCount === 1;
}
