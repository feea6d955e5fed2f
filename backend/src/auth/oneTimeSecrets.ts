import { MINUTE_MS } from '@mesura/core/days';
import { CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { and, eq, gt, inArray, lt, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Sql } from '../db/database';
import { oneTimeSecrets } from '../db/schema/accounts';
import type { StorageContext } from '../db/StorageContext';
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
  inArray(oneTimeSecrets.holderHash, [placeholder('holderHash'), placeholder('legacyHash')]),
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

/** `legacyHash` finds a secret that was pending in a version 1 database. It is never written. */
const hashHolder = ({ hashIdentifier }: StorageContext, holder: string) => ({
  holderHash: hashIdentifier(holder),
  legacyHash: hashToken(holder),
});

/** Replaces any earlier secret with the same `holder` and `purpose`. */
export async function storeSecret(
  context: StorageContext,
  { purpose, holder, secretHash }: HashedSecret,
) {
  const { db, now } = context;
  const { holderHash, legacyHash } = hashHolder(context, holder);
  const values = {
    secretHash,
    attemptCount: 0,
    expiresAt: new Date(now().getTime() + LIFETIME_MS),
  };
  await db
    .delete(oneTimeSecrets)
    .where(and(eq(oneTimeSecrets.holderHash, legacyHash), eq(oneTimeSecrets.purpose, purpose)));
  await db
    .insert(oneTimeSecrets)
    .values({ holderHash, purpose, ...values })
    .onConflictDoUpdate({
      target: [oneTimeSecrets.holderHash, oneTimeSecrets.purpose],
      set: values,
    });
}

/**
 * Returns the stored hash, at most `MAX_ATTEMPTS` times per secret. The attempt is committed before
 * the caller compares, so concurrent requests cannot exceed the limit.
 */
export async function startAttempt(context: StorageContext, { purpose, holder }: SecretId) {
  const parameters = { ...hashHolder(context, holder), purpose, now: context.now() };
  const [secret] = await incrementAttemptCount(context.db).execute(parameters);
  return secret?.secretHash;
}

/** Returns true at most once per stored secret. A guessable secret needs `startAttempt` first. */
export async function consumeSecret(context: StorageContext, sql: Sql, secret: HashedSecret) {
  const parameters = { ...secret, ...hashHolder(context, secret.holder), now: context.now() };
  const { rowCount } = await deleteSecret(sql).execute(parameters);
  return rowCount === 1;
}

/** Deletes the secrets of `holder`, for every purpose. */
export async function revokeSecrets(context: StorageContext, sql: Sql, holder: string) {
  const hashes = Object.values(hashHolder(context, holder));
  await sql.delete(oneTimeSecrets).where(inArray(oneTimeSecrets.holderHash, hashes));
}
