import { getAllowance } from '@mesura/core/contract/allowance';
import { dailyLimit, type Meter } from '@mesura/core/limits';
import type { Context } from '../context';
import { isPro } from '../subscription/isPro';
import { usedToday } from './admission';
import { currentDay } from './day';
import { listRecentCalls } from './ledger';
import { selectDay } from './queries';

export function serveAllowance(context: Context) {
  const { db, serve } = context;

  serve(getAllowance, async ({ caller: { accountId }, timeZone }) => {
    const now = context.now();
    const [pro, calls, [last]] = await Promise.all([
      isPro(context, accountId),
      listRecentCalls(db, accountId, now),
      selectDay(db).execute({ accountId }),
    ]);
    const read = (meter: Meter) => ({
      used: usedToday(meter, calls, now),
      limit: dailyLimit(meter, pro),
    });
    return {
      scans: read('scans'),
      coach: read('coach'),
      resetsAt: currentDay(last, now, timeZone).endsAt.getTime(),
    };
  });
}
