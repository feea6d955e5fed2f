import { and, eq, gt, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { aiCalls, retainedUsage } from '../db/schema/allowance';
import { raiseFreeUsage, readFreeUsage } from './freeUsage';

export type RetentionContext = Pick<Context, 'hashIdentifier' | 'now'>;

async function listIdentifiers(sql: Transaction, accountId: string) {
  const [account] = await sql.select().from(accounts).where(eq(accounts.id, accountId));
  return [account?.email, account?.appleUserId].flatMap((identifier) => identifier ?? []);
}

/** Call it before deleting `accountId`, so that signing in again gives no new free allowance. */
export async function retainUsage(
  { hashIdentifier, now }: RetentionContext,
  sql: Transaction,
  accountId: string,
) {
  const usage = await readFreeUsage(sql, accountId, now());
  if (!usage) return;
  for (const identifier of await listIdentifiers(sql, accountId)) {
    await sql
      .insert(retainedUsage)
      .values({ ...usage, identifierHash: hashIdentifier(identifier) })
      .onConflictDoUpdate({ target: retainedUsage.identifierHash, set: usage });
  }
}

/** Call it before deleting `accountId`, so that restoring its purchase resets no Pro limit. */
export async function detachProCalls(sql: Transaction, accountId: string) {
  await sql
    .update(aiCalls)
    .set({ accountId: null, requestKey: '', photoKey: null })
    .where(and(eq(aiCalls.accountId, accountId), isNotNull(aiCalls.purchaseKey)));
}

/** Charges `accountId` with what a deleted account of the same email or Apple id used today. */
export async function applyRetainedUsage(
  { hashIdentifier, now }: RetentionContext,
  sql: Transaction,
  accountId: string,
) {
  const hashes = (await listIdentifiers(sql, accountId)).map(hashIdentifier);
  const usages = await sql
    .delete(retainedUsage)
    .where(and(inArray(retainedUsage.identifierHash, hashes), gt(retainedUsage.endsAt, now())))
    .returning();
  for (const usage of usages) await raiseFreeUsage(sql, accountId, usage, now());
}
