import { MINUTE_MS } from '@mesura/core/days';
import { lte } from 'drizzle-orm';
import { ledgerHorizon } from '../allowance/ledger';
import { deleteIdleSessions } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from './database';
import { oneTimeSecrets, sessionTombstones } from './schema/accounts';
import { aiCalls, retainedUsage } from './schema/allowance';
import { purchaseOrders } from './schema/purchases';
import { rateCounters } from './schema/rateLimits';
import { inboxSessions } from './schema/support';

const PURGE_INTERVAL_MS = 15 * MINUTE_MS;

export async function purgeExpiredRows(db: Database, now: Date) {
  await db.delete(aiCalls).where(lte(aiCalls.countsUntil, ledgerHorizon(now)));
  await db.delete(retainedUsage).where(lte(retainedUsage.endsAt, now));
  await db.delete(purchaseOrders).where(lte(purchaseOrders.expiresAt, now));
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
  await db.delete(oneTimeSecrets).where(lte(oneTimeSecrets.expiresAt, now));
  await db.delete(inboxSessions).where(lte(inboxSessions.expiresAt, now));
  await db.delete(sessionTombstones).where(lte(sessionTombstones.expiresAt, now));
  await deleteIdleSessions(db, now);
}

export function schedulePurge({ app, db, now }: Context) {
  const timer = setInterval(() => {
    purgeExpiredRows(db, now()).catch((error: unknown) => {
      app.log.error({ err: error }, 'purge of expired rows failed');
    });
  }, PURGE_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
