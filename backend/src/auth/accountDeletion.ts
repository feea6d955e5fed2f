import { deleteAccount } from '@mesura/core/contract/auth';
import type { FastifyBaseLogger } from 'fastify';
import { detachProCalls, retainUsage } from '../allowance/retainedUsage';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { createUnauthorizedError } from '../http/HttpError';
import { deleteAccountRows } from './accounts';
import { insertSessionTombstones, isCallerDeleted } from './sessions';

/** Deletes the rows of `accountId`, then revokes its Apple refresh token. */
export async function purgeAccount(context: Context, accountId: string, log: FastifyBaseLogger) {
  const { db, appleIdentity } = context;
  const account = await runTransaction(db, async (sql) => {
    await retainUsage(context, sql, accountId);
    await detachProCalls(sql, accountId);
    await insertSessionTombstones(context, sql, accountId);
    return deleteAccountRows(context, sql, accountId);
  });
  if (account?.appleRefreshToken) {
    // An outage at Apple must not prevent the deletion.
    await appleIdentity?.revokeRefreshToken(account.appleRefreshToken).catch((error: unknown) => {
      log.error({ err: error }, 'Apple refresh token revocation failed');
    });
  }
}

export function serveAccountDeletion(context: Context) {
  context.serve(deleteAccount, async ({ caller, request }) => {
    if (caller) await purgeAccount(context, caller.accountId, request.log);
    else if (!(await isCallerDeleted(context, request))) throw createUnauthorizedError();
    return { deleted: true as const };
  });
}
