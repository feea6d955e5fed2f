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
/** How long Pro outlasts a renewal date while the renewal cannot be verified. */
export const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

export interface Entitlement {
  status: Status;
  store: StoreName;
  plan: PlanId;
  /** The plan from the next renewal on, when it differs. */
  nextPlan: PlanId | null;
  /** When Pro renews, ends or ended. */
  until: Instant;
  sandbox: boolean;
  /** Present only during a trial that is set to renew. */
  firstChargeAt?: Instant;
  /** With status `expired`: the purchase moved to another account at `until`. */
  transferred?: boolean;
}

export const isProStatus = (status: Status) => proStatuses.some((each) => each === status);

export const isRenewingStatus = (status: Status) => status === 'trial' || status === 'active';

/** When `entitlement` stops granting Pro, unless a newer one replaces it first. */
export const getAccessEnd = ({ status, sandbox, until }: Entitlement): Instant =>
  isRenewingStatus(status) && !sandbox ? until + RENEWAL_LEEWAY_MS : until;

export const grantsPro = (entitlement: Entitlement | null, now: Instant) =>
  entitlement !== null && isProStatus(entitlement.status) && getAccessEnd(entitlement) > now;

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
  if (intent === 'cancel') return buildState('expired', paidUntil);
  if (intent !== 'retry_payment') {
    const isExpiryVerified = (renewal ?? period).asOf >= paidUntil;
    const isInLeeway = !sandbox && !isExpiryVerified && now < paidUntil + RENEWAL_LEEWAY_MS;
    return buildState(isInLeeway ? 'active' : 'expired', paidUntil);
  }
  const graceUntil = Math.max(paidUntil, capSandboxEnd(period, renewal?.graceEndsAt ?? 0));
  return buildState(graceUntil > now ? 'grace' : 'on_hold', graceUntil);
}

/** The entitlement of one purchase at `now`; null if it was replaced or has no periods. */
export function deriveEntitlement(purchase: Purchase, now: Instant): Entitlement | null {
  const state = purchase.replaced ? undefined : deriveState(purchase, now);
  if (!state) return null;
  const renewsAs = purchase.renewal?.plan ?? state.plan;
  return {
    ...state,
    store: purchase.store,
    nextPlan: isRenewingStatus(state.status) && renewsAs !== state.plan ? renewsAs : null,
    sandbox: purchase.sandbox,
    firstChargeAt: state.status === 'trial' ? state.until : undefined,
  };
}

/** The purchase that decides an account's plan: Pro before lapsed, paid before sandbox, then the longest. */
export function selectPurchase(purchases: Purchase[], now: Instant) {
  return [...purchases]
    .sort((a, b) => (a.store + a.id < b.store + b.id ? -1 : 1))
    .flatMap((purchase) => {
      const entitlement = deriveEntitlement(purchase, now);
      return entitlement ? { purchase, entitlement } : [];
    })
    .sort(
      ({ entitlement: a }, { entitlement: b }) =>
        Number(grantsPro(b, now)) - Number(grantsPro(a, now)) ||
        Number(a.sandbox) - Number(b.sandbox) ||
        b.until - a.until,
    )
    .at(0);
}
