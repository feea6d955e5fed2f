import {
  appStoreNotification,
  createOrder,
  getSubscription,
  verifyReceipt,
} from '@mesura/core/contract/subscription';
import { HOUR_MS } from '@mesura/core/days';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';
import { loadEntitlement } from './loadEntitlement';
import { insertOrder } from './orders';
import type { Claim } from './ownership';
import { applyReport, reconcilePurchases, requireVerifier } from './reconcile';

/** Above the app's retry rate of one a minute; each upload costs a call to the store's API. */
const RECEIPT_UPLOADS = { name: 'receipts', limit: 120, windowMs: HOUR_MS };
const ORDERS = { name: 'orders', limit: 60, windowMs: HOUR_MS };
/** The app requests its entitlement on foreground, often straight from the store's settings. */
const FOREGROUND_MAX_AGE_MS = 10_000;
const RECONCILE_INTERVAL_MS = HOUR_MS;

function rethrowAsHttpError(cause: unknown): never {
  if (cause instanceof HttpError) throw cause;
  throw new HttpError(503, 'store_unavailable', 'The store API request failed.', {}, { cause });
}

function getClaimMode(input: { takeOver: boolean; restore?: boolean }): Claim['mode'] {
  if (input.takeOver) return 'takeOver';
  return input.restore ? 'restore' : 'ifUnowned';
}

function scheduleReconciliation(context: Context) {
  const timer = setInterval(() => {
    reconcilePurchases(context).catch((error: unknown) => {
      context.app.log.error({ err: error }, 'purchase reconciliation failed');
    });
  }, RECONCILE_INTERVAL_MS).unref();
  context.app.addHook('onClose', async () => clearInterval(timer));
}

export function serveSubscription(context: Context) {
  const { serve, rateLimits } = context;

  serve(getSubscription, async ({ caller }) => ({
    entitlement: await loadEntitlement(context, caller.accountId, FOREGROUND_MAX_AGE_MS),
  }));

  serve(createOrder, async ({ caller: { accountId } }) => {
    await rateLimits.take(ORDERS, accountId);
    return { orderId: await insertOrder(context.db, accountId, context.now()) };
  });

  serve(verifyReceipt, async ({ caller: { accountId }, input }) => {
    const verifier = requireVerifier(context, input.store);
    await rateLimits.take(RECEIPT_UPLOADS, accountId);
    const report = await verifier.verifyReceipt(input.token).catch(rethrowAsHttpError);
    const claim = { accountId, mode: getClaimMode(input) };
    const { needsTakeOver } = await applyReport(context, report, claim);
    return { entitlement: await loadEntitlement(context, accountId), needsTakeOver };
  });

  serve(appStoreNotification, async ({ input }) => {
    const report = await requireVerifier(context, 'app_store')
      .verifyNotification?.(input.signedPayload)
      .catch(rethrowAsHttpError);
    // Merging is idempotent, so a redelivered notification needs no deduplication.
    if (report) await applyReport(context, report);
    return {};
  });

  scheduleReconciliation(context);
}
