import { storeNames, type StoreName } from '@mesura/core/subscription/plans';
import type { Purchase } from '@mesura/core/subscription/purchase';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { runTransaction, type Database } from '../db/database';
import { notConfigured } from '../http/HttpError';
import type { Mail } from '../mail/Mail';
import { composeTransferEmail } from '../mail/transferEmail';
import { RETRY_DELAY_MS } from './checkSchedule';
import type { SubscriptionDeps } from './deps';
import type { Claim } from './ownership';
import { listDuePurchases, rescheduleCheck, saveRefund } from './queries';
import { saveReport } from './saveReport';
import type { StoreReport } from './storeVerifier';

const BATCH_SIZE = 5_000;
const CONCURRENT_CHECKS = 4;

export interface SubscriptionContext {
  app: FastifyInstance;
  db: Database;
  mail: Mail;
  now: () => Date;
  subscription: SubscriptionDeps;
}

export function requireVerifier({ subscription }: SubscriptionContext, store: StoreName) {
  const verifier = subscription.verifiers[store];
  if (!verifier) throw notConfigured(`Purchase verification for ${store}`);
  return verifier;
}

export async function applyReport(
  context: SubscriptionContext,
  report: StoreReport,
  claim?: Claim,
) {
  const { needsTakeOver, formerOwner } = await runTransaction(context.db, (sql) =>
    saveReport(sql, report, context.now(), claim),
  );
  // The next check retries, within a day; Google Play allows three.
  await report.acknowledge?.().catch((error: unknown) => {
    context.app.log.warn({ err: error }, 'purchase acknowledgement failed');
  });
  if (formerOwner?.email) {
    // The former owner's entitlement also reports the transfer.
    await context.mail.send(composeTransferEmail(formerOwner.email)).catch((error: unknown) => {
      context.app.log.warn({ err: error }, 'transfer email failed');
    });
  }
  return { needsTakeOver };
}

/** If the store is unavailable, the last verified state stays in force and a retry is scheduled. */
export async function recheckPurchase(context: SubscriptionContext, purchase: Purchase) {
  try {
    const report = await requireVerifier(context, purchase.store).fetchReport(purchase);
    await applyReport(context, report);
  } catch (error) {
    context.app.log.warn({ err: error, store: purchase.store }, 'purchase recheck failed');
    await rescheduleCheck(context.db, purchase, context.now(), RETRY_DELAY_MS);
  }
}

/** Rechecks the purchases that are due, then imports refunds. Safe to run in several processes. */
export async function reconcilePurchases(context: SubscriptionContext) {
  const limitConcurrency = pLimit(CONCURRENT_CHECKS);
  const dueRows = await listDuePurchases(context.db, context.now(), BATCH_SIZE);
  await Promise.all(
    dueRows.map(({ purchase }) => limitConcurrency(() => recheckPurchase(context, purchase))),
  );

  for (const store of storeNames) {
    const refunds = (await context.subscription.verifiers[store]?.listRefunds?.()) ?? [];
    for (const refund of refunds) await saveRefund(context.db, store, refund);
  }
}
