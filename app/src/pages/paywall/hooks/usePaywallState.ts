import type { PlanId } from '@mesura/core/subscription/plans';
import { useEffect, useState } from 'react';
import { useCheckoutState, usePlans } from '@/features/subscription/useCheckout';
import { useCheckoutActions, useWaitingNotice } from '@/features/subscription/useCheckoutActions';
import { useMembership } from '@/features/subscription/useMembership';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export type PaywallState = ReturnType<typeof usePaywallState>;

export function usePaywallState() {
  const { services, subscription } = useRuntime();
  const { operation, verifying } = useCheckoutState();
  const actions = useCheckoutActions();
  const waitingNotice = useWaitingNotice();
  const { plans, error: plansError, reload: reloadPlans } = usePlans();
  const membership = useMembership();
  const { data: hasStoreSubscription } = useScreenQuery({
    queryKey: ['remote', 'storeSubscription'],
    queryFn: () => services.billing.isPro(),
  });
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const [hasTriedRestore, setHasTriedRestore] = useState(false);
  const selectedPlan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];

  // The account may have subscribed on another phone since the last refresh.
  useEffect(() => void subscription.refresh(), [subscription]);

  /** Names the notice that replaces the plans. */
  function findBlocker() {
    if (waitingNotice) return waitingNotice;
    if (plansError) return plansError;
    const status = membership?.isManageable && membership.status;
    if (status === 'on_hold' || status === 'paused') return status;
    // The store's hint can be stale, for example just after a refund, so it blocks only once.
    if (!hasStoreSubscription || hasTriedRestore) return undefined;
    return membership?.transferred ? 'transferred' : 'restorable';
  }

  async function restorePurchases() {
    await actions.restorePurchases();
    setHasTriedRestore(true);
  }

  const blocker = findBlocker();
  const notice = actions.error ?? (membership?.transferred ? ('transferred' as const) : undefined);

  return {
    plans,
    selectedPlan,
    operation,
    isVerifying: verifying !== null,
    blocker,
    banner: notice === blocker ? undefined : notice,
    wasRestored: actions.wasRestored,
    reloadPlans,
    selectPlan(planId: PlanId) {
      if (!operation) setSelectedId(planId);
    },
    buyPlan: actions.buyPlan,
    restorePurchases,
  } as const;
}
