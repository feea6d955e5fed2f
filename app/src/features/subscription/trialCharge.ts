import type { TrialCharge } from '@mesura/core/reminders/plan';
import type { Entitlement } from '@mesura/core/subscription/entitlement';
import type { PlanId } from '@mesura/core/subscription/plans';
import type { Settings } from '@/db/settings';

interface SavedTrialCharge extends TrialCharge {
  plan: PlanId;
  /** Null for a guest. */
  accountId: string | null;
}

/** Separate from the cached entitlement, which sign-out clears although the store still charges. */
export const defineTrialChargeSetting = (phoneSettings: Settings) =>
  phoneSettings.define<SavedTrialCharge | null>('trialCharge', null);

/** Keeps the charge of any account other than `accountId`. */
export async function removeTrialCharge(phoneSettings: Settings, accountId: string | null) {
  const trialCharge = defineTrialChargeSetting(phoneSettings);
  if (trialCharge.get()?.accountId === accountId) await trialCharge.set(null);
}

/** Returns the charge to keep once the server has reported `entitlement` for `accountId`. */
export function resolveTrialCharge(
  savedCharge: SavedTrialCharge | null,
  entitlement: Entitlement | null,
  accountId: string | null,
): SavedTrialCharge | null {
  if (!entitlement || entitlement.transferred) return savedCharge;
  const { firstChargeAt, plan, store, until } = entitlement;
  if (firstChargeAt) return { firstChargeAt, plan, store, accountId };
  const isSameSubscription =
    savedCharge?.accountId === accountId || savedCharge?.firstChargeAt === until;
  return isSameSubscription ? null : savedCharge;
}
