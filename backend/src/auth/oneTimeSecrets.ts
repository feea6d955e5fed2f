import { MINUTE_MS } from '@mesura/core/days';
import { CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { and, eq, gt, lt, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Sql } from '../db/database';
import { oneTimeSecrets } from '../db/schema/accounts';
import { hashToken } from './sessions';

export const MAX_ATTEMPTS = 5;
const LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;

interface SecretId {
  purpose: string;
  /** The lookup key, such as the email address that the secret was sent to. */
  holder: string;
}

type HashedSecret = SecretId & { secretHash: string };

const { placeholder } = statement;
const isUnexpiredSecret = and(
  eq(oneTimeSecrets.holderHash, placeholder('holderHash')),
  eq(oneTimeSecrets.purpose, placeholder('purpose')),
  gt(oneTimeSecrets.expiresAt, placeholder('now')),
);

const incrementAttemptCount = definePreparedQuery((sql) =>
  sql
    .update(oneTimeSecrets)
    .set({ attemptCount: statement`${oneTimeSecrets.attemptCount} + 1` })
    .where(and(isUnexpiredSecret, lt(oneTimeSecrets.attemptCount, MAX_ATTEMPTS)))
    .returning({ secretHash: oneTimeSecrets.secretHash })
    .prepare('increment_attempt_count'),
);

const deleteSecret = definePreparedQuery((sql) =>
  sql
    .delete(oneTimeSecrets)
    .where(and(isUnexpiredSecret, eq(oneTimeSecrets.secretHash, placeholder('secretHash'))))
    .prepare('delete_secret'),
);

/** Replaces any earlier secret with the same `holder` and `purpose`. */
export async function storeSecret(
  db: Database,
  { purpose, holder, secretHash }: HashedSecret,
  now: Date,
) {
  const values = { secretHash, attemptCount: 0, expiresAt: new Date(now.getTime() + LIFETIME_MS) };
  await db
    .insert(oneTimeSecrets)
    .values({ holderHash: hashToken(holder), purpose, ...values })
    .onConflictDoUpdate({
      target: [oneTimeSecrets.holderHash, oneTimeSecrets.purpose],
      set: values,
    });
}

/**
 * Returns the stored hash, at most `MAX_ATTEMPTS` times per secret. The attempt is committed before
 * the caller compares, so concurrent requests cannot exceed the limit.
 */
export async function startAttempt(db: Database, { purpose, holder }: SecretId, now: Date) {
  const holderHash = hashToken(holder);
  const [secret] = await incrementAttemptCount(db).execute({ holderHash, purpose, now });
  return secret?.secretHash;
}

/** Returns true at most once per stored secret. A guessable secret needs `startAttempt` first. */
export async function consumeSecret(sql: Sql, secret: HashedSecret, now: Date) {
  const holderHash = hashToken(secret.holder);
  const { rowCount } = await deleteSecret(sql).execute({ ...secret, holderHash, now });
  return rowCount === 1;
}
