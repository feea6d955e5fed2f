import { DAY_MS } from '@mesura/core/days';
import { deriveEntitlement, grantsPro } from '@mesura/core/subscription/entitlement';
import type { Purchase } from '@mesura/core/subscription/purchase';

/** The App Store retries billing for 60 days after expiry; a Google Play token lasts as long. */
const RECOVERY_WINDOW_MS = 60 * DAY_MS;

/** At expiry or in 24 hours, whichever is first. Null if `purchase` can no longer recover. */
export function computeNextCheck(purchase: Purchase, now: Date): Date | null {
  const nowMs = now.getTime();
  const entitlement = deriveEntitlement(purchase, nowMs);
  if (!entitlement) return null;
  if (grantsPro(entitlement, nowMs)) return new Date(Math.min(entitlement.until, nowMs + DAY_MS));

  const canRecover =
    entitlement.status === 'paused' || nowMs - entitlement.until < RECOVERY_WINDOW_MS;
  return canRecover ? new Date(nowMs + DAY_MS) : null;
}
