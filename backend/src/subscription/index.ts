import {
  appStoreNotification,
  getSubscription,
  verifyReceipt,
} from '@mesura/core/contract/subscription';
import { HOUR_MS } from '@mesura/core/days';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';
import { loadEntitlement } from './loadEntitlement';
import { applyReport, reconcilePurchases, requireVerifier } from './reconcile';

/** Above the app's retry rate of one a minute; each upload costs a call to the store's API. */
const RECEIPT_UPLOADS = { name: 'receipts', limit: 120, windowMs: HOUR_MS };
/** The app requests its entitlement on foreground, often straight from the store's settings. */
const FOREGROUND_MAX_AGE_MS = 10_000;
const RECONCILE_INTERVAL_MS = HOUR_MS;

function rethrowAsHttpError(cause: unknown): never {
  if (cause instanceof HttpError) throw cause;
  throw new HttpError(503, 'store_unavailable', 'The store API request failed.', {}, { cause });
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

  serve(verifyReceipt, async ({ caller: { accountId }, input: { store, token, takeOver } }) => {
    const verifier = requireVerifier(context, store);
    await rateLimits.take(RECEIPT_UPLOADS, accountId);
    const report = await verifier.verifyReceipt(token).catch(rethrowAsHttpError);
    await applyReport(context, report, { accountId, takeOver });
    return { entitlement: await loadEntitlement(context, accountId) };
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
