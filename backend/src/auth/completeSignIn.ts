import type { SignInReply } from '@mesura/core/contract/auth';
import { eq } from 'drizzle-orm';
import { copyUsage } from '../allowance/copyUsage';
import { applyRetainedUsage } from '../allowance/retainedUsage';
import type { Transaction } from '../db/database';
import { accounts } from '../db/schema/accounts';
import type { StorageContext } from '../db/StorageContext';
import { carryOverSubscription } from '../subscription/carryOver';
import { carryOverSupport } from '../support/carryOver';
import { deleteAccountRows } from './accounts';
import { revokeSession, startSession, type Caller } from './sessions';

async function mergeGuest(
  context: StorageContext,
  sql: Transaction,
  guestId: string,
  accountId: string,
) {
  const now = context.now();
  // The lock blocks inserts that reference the guest, which the final delete would cascade to.
  await sql.select().from(accounts).where(eq(accounts.id, guestId)).for('update');
  await copyUsage(sql, { sourceId: guestId, targetId: accountId, countsProCalls: true }, now);
  await carryOverSubscription(sql, guestId, accountId, now);
  await carryOverSupport(sql, guestId, accountId);
  await deleteAccountRows(context, sql, guestId);
}

/** Replaces the session of `caller` with one for `account`. A guest caller is merged into it. */
export async function completeSignIn(
  context: StorageContext,
  sql: Transaction,
  account: SignInReply['account'],
  caller: Caller | undefined,
): Promise<SignInReply> {
  const now = context.now();
  if (caller?.isGuest) await mergeGuest(context, sql, caller.accountId, account.id);
  else if (caller) await revokeSession(sql, caller.token);
  await applyRetainedUsage(context, sql, account.id);

  const token = await startSession(sql, account.id, now);
  return { token, account: { id: account.id, email: account.email } };
}
