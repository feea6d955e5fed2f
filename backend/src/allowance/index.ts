import { getAllowance } from '@mesura/core/contract/allowance';
import { dailyLimit, type Allowance } from '@mesura/core/limits';
import type { Context } from '../context';
import { findProPurchaseKey } from '../subscription/loadEntitlement';
import { usedToday } from './admission';
import { currentDay } from './day';
import { listRecentCalls } from './ledger';
import { selectDay } from './queries';

export function serveAllowance(context: Context) {
  const { db, serve } = context;

  serve(getAllowance, async ({ caller: { accountId }, timeZone }) => {
    const purchaseKey = await findProPurchaseKey(context, accountId);
    const now = context.now();
    const [calls, [last]] = await Promise.all([
      listRecentCalls(db, { accountId, purchaseKey }, now),
      selectDay(db).execute({ accountId }),
    ]);
    const read = (meter: Allowance) => ({
      used: usedToday(meter, calls, now),
      limit: dailyLimit(meter, purchaseKey !== null),
    });
    return {
      scans: read('scans'),
      coach: read('coach'),
      labels: read('labels'),
      resetsAt: currentDay(last, now, timeZone).endsAt.getTime(),
    };
  });
}
