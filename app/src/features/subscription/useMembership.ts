import { dayOf, type Instant } from '@mesura/core/days';
import {
  getAccessEnd,
  isProStatus,
  type Entitlement,
  type Status,
} from '@mesura/core/subscription/entitlement';
import { useTranslation } from 'react-i18next';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useTimeZone } from '@/runtime/context';
import type { SubscriptionState } from './entitlementCache';

type DisplayStatus = Status | 'transferred' | 'renewalOverdue' | 'unconfirmed';

/** `unconfirmed` is a cached Pro status whose access ended without a server response. */
function resolveDisplayStatus(
  { status, transferred }: Entitlement,
  { isPro, isRenewalOverdue }: SubscriptionState,
): DisplayStatus {
  if (transferred) return 'transferred';
  if (isRenewalOverdue) return 'renewalOverdue';
  if (isPro || !isProStatus(status)) return status;
  return status === 'cancelled' ? 'expired' : 'unconfirmed';
}

/** The entitlement, prepared for display. Null for a user who has never subscribed. */
export function useMembership() {
  const { t } = useTranslation('subscription');
  const { services, subscription } = useRuntime();
  const format = useFormat();
  const timeZone = useTimeZone();
  const state = useScreenStore(subscription.store);
  const { entitlement } = state;
  if (!entitlement) return null;

  const status = resolveDisplayStatus(entitlement, state);
  const formatDate = (instant: Instant) => format.day(dayOf(instant, timeZone), 'long');
  const date = formatDate(entitlement.until);
  return {
    ...entitlement,
    status,
    date,
    accessEndDate: formatDate(getAccessEnd(entitlement)),
    statusText: t(`statuses.${status}`, { date }),
    hasPaymentProblem: status === 'grace' || status === 'on_hold',
    /** False if it was bought in the other platform's store. */
    isManageable: entitlement.store === services.billing.store,
  };
}

export type Membership = NonNullable<ReturnType<typeof useMembership>>;
