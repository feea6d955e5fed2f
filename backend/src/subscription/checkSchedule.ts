import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { deriveEntitlement, grantsPro } from '@mesura/core/subscription/entitlement';
import type { Purchase } from '@mesura/core/subscription/purchase';

/** The App Store retries billing for 60 days after expiry; a Google Play token lasts as long. */
const RECOVERY_WINDOW_MS = 60 * DAY_MS;

export const RETRY_DELAY_MS = MINUTE_MS;

/** Within 24 hours, and no later than the expiry. Null if `purchase` can no longer recover. */
export function computeNextCheck(purchase: Purchase, now: Date): Date | null {
  const nowMs = now.getTime();
  const entitlement = deriveEntitlement(purchase, nowMs);
  if (!entitlement) return null;
  if (grantsPro(entitlement, nowMs)) {
    const isRenewalOverdue = entitlement.until <= nowMs;
    if (isRenewalOverdue) return new Date(nowMs + RETRY_DELAY_MS);
    return new Date(Math.min(entitlement.until, nowMs + DAY_MS));
  }

  const canRecover =
    entitlement.status === 'paused' || nowMs - entitlement.until < RECOVERY_WINDOW_MS;
  if (!canRecover) return null;
  return new Date(nowMs + (entitlement.status === 'pending' ? HOUR_MS : DAY_MS));
}
