import { getAllowance } from '@mesura/core/contract/allowance';
import { dailyLimit, type Meter } from '@mesura/core/limits';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { allowanceDays } from '../db/schema/allowance';
import { isPro } from '../subscription/isPro';
import { usedToday } from './admission';
import { currentDay } from './day';
import { recentCalls } from './ledger';

export function serveAllowance(context: Context) {
  const { db, serve } = context;

  serve(getAllowance, async ({ caller: { accountId }, timeZone }) => {
    const now = context.now();
    const [pro, calls, [last]] = await Promise.all([
      isPro(context, accountId),
      recentCalls(db, accountId, now),
      db.select().from(allowanceDays).where(eq(allowanceDays.accountId, accountId)),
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
