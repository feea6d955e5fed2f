import { DAY_MS, type Instant } from '../days';
import type { PlanId, StoreName } from './plans';
import type { Period, Purchase } from './purchase';

const proStatuses = ['trial', 'active', 'cancelled', 'grace'] as const;
export const statuses = [
  ...proStatuses,
  'pending',
  'on_hold',
  'paused',
  'expired',
  'refunded',
] as const;
export type Status = (typeof statuses)[number];

export const SANDBOX_LIFETIME_MS = DAY_MS;

export interface Entitlement {
  status: Status;
  store: StoreName;
  plan: PlanId;
  /** The plan from the next renewal on, when it differs. */
  nextPlan: PlanId | null;
  /** When Pro renews, ends or ended. */
  until: Instant;
  sandbox: boolean;
}

export const isProStatus = (status: Status) => proStatuses.some((each) => each === status);

export const grantsPro = (entitlement: Entitlement | null, now: Instant) =>
  entitlement !== null && isProStatus(entitlement.status) && entitlement.until > now;

function deriveState(purchase: Purchase, now: Instant) {
  const { periods, renewal, sandbox, voidedPeriodIds } = purchase;
  const isRefunded = (period: Period) => period.refunded || voidedPeriodIds?.includes(period.id);
  const capSandboxEnd = (period: Period, end: Instant) =>
    sandbox ? Math.min(end, period.startsAt + SANDBOX_LIFETIME_MS) : end;

  const newestFirst = [...periods].sort((a, b) => b.startsAt - a.startsAt || b.asOf - a.asOf);
  // A newer period supersedes the one before it, but a renewal that was charged ahead and refunded
  // before it began takes nothing from the period still running.
  const period =
    newestFirst.find((each) => each.startsAt <= now || !isRefunded(each)) ?? newestFirst[0];
  if (!period) return undefined;
  const buildState = (status: Status, until: Instant) => ({ status, until, plan: period.plan });

  const paidUntil = capSandboxEnd(period, period.endsAt);
  const endedAt = Math.min(paidUntil, now);
  // Renewal info older than `period` is stale and ignored.
  const intent =
    renewal && renewal.asOf >= Math.min(period.startsAt, period.asOf) && renewal.intent;

  if (isRefunded(period)) return buildState('refunded', Math.min(endedAt, period.asOf));
  if (intent === 'await_first_payment') return buildState('pending', endedAt);
  if (intent === 'pause') return buildState('paused', endedAt);
  if (paidUntil > now) {
    if (intent === 'cancel') return buildState('cancelled', paidUntil);
    if (intent !== 'retry_payment') return buildState(period.trial ? 'trial' : 'active', paidUntil);
  }
  if (intent !== 'retry_payment') return buildState('expired', paidUntil);
  const graceUntil = Math.max(paidUntil, capSandboxEnd(period, renewal?.graceEndsAt ?? 0));
  return buildState(graceUntil > now ? 'grace' : 'on_hold', graceUntil);
}

/** The entitlement of one purchase at `now`; null if it was replaced or has no periods. */
export function deriveEntitlement(purchase: Purchase, now: Instant): Entitlement | null {
  const state = purchase.replaced ? undefined : deriveState(purchase, now);
  if (!state) return null;
  const renews = state.status === 'trial' || state.status === 'active';
  const renewsAs = purchase.renewal?.plan ?? state.plan;
  return {
    ...state,
    store: purchase.store,
    nextPlan: renews && renewsAs !== state.plan ? renewsAs : null,
    sandbox: purchase.sandbox,
  };
}

/** An account's one entitlement: Pro before lapsed, paid before sandbox, then the longest. */
export function selectEntitlement(purchases: Purchase[], now: Instant): Entitlement | null {
  const [best = null] = [...purchases]
    .sort((a, b) => (a.store + a.id < b.store + b.id ? -1 : 1))
    .flatMap((purchase) => deriveEntitlement(purchase, now) ?? [])
    .sort(
      (a, b) =>
        Number(grantsPro(b, now)) - Number(grantsPro(a, now)) ||
        Number(a.sandbox) - Number(b.sandbox) ||
        b.until - a.until,
    );
  return best;
}
