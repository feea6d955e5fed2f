import { dayOf } from '@mesura/core/days';
import { isProStatus, type Status } from '@mesura/core/subscription/entitlement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useTimeZone } from '@/runtime/context';
import { useEntitlement, useIsPro } from './hooks';

/** A cached Pro status that has passed its expiry without a server response is not shown as Pro. */
function resolveDisplayStatus(status: Status, isPro: boolean): Status | 'unconfirmed' {
  if (isPro || !isProStatus(status)) return status;
  return status === 'cancelled' ? 'expired' : 'unconfirmed';
}

/** The entitlement, prepared for display. Null for a user who has never subscribed. */
export function useMembership() {
  const { t } = useTranslation('subscription');
  const { billing } = useRuntime().services;
  const format = useFormat();
  const timeZone = useTimeZone();
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  if (!entitlement) return null;

  const status = resolveDisplayStatus(entitlement.status, isPro);
  const date = format.day(dayOf(entitlement.until, timeZone), 'long');
  return {
    ...entitlement,
    status,
    date,
    statusText: t(`statuses.${status}`, { date }),
    hasPaymentProblem: status === 'grace' || status === 'on_hold',
    /** False if it was bought in the other platform's store. */
    isManageable: entitlement.store === billing.store,
  };
}

export type Membership = NonNullable<ReturnType<typeof useMembership>>;
