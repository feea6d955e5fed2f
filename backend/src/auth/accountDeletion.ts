import { deleteAccount } from '@mesura/core/contract/auth';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { deleteAccountRows } from './accounts';

export function serveAccountDeletion({ serve, db, appleIdentity }: Context) {
  serve(deleteAccount, async ({ caller, request }) => {
    const account = await runTransaction(db, (sql) => deleteAccountRows(sql, caller.accountId));
    if (account?.appleRefreshToken) {
      // An outage at Apple must not prevent the deletion.
      await appleIdentity?.revokeRefreshToken(account.appleRefreshToken).catch((error: unknown) => {
        request.log.error({ err: error }, 'Apple refresh token revocation failed');
      });
    }
    return { deleted: true as const };
  });
}
