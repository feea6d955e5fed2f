import type { PlanId } from '@mesura/core/subscription/plans';
import { useEffect, useState } from 'react';
import type { CheckoutResult } from '@/features/subscription/checkout';
import { findCheckoutError, useCheckoutState, usePlans } from '@/features/subscription/useCheckout';
import { useMembership } from '@/features/subscription/useMembership';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** A reason not to offer the plans. All but the first two mean that the user has already paid. */
type Blocker = 'offline' | 'storeUnreachable' | 'unverified' | 'on_hold' | 'paused' | 'restorable';

export type PaywallState = ReturnType<typeof usePaywallState>;

export function usePaywallState() {
  const { services, subscription } = useRuntime();
  const { operation, confirming, pending } = useCheckoutState();
  const { plans, error: plansError, reload: reloadPlans } = usePlans();
  const membership = useMembership();
  const { data: hasStoreSubscription } = useScreenQuery({
    queryKey: ['remote', 'storeSubscription'],
    queryFn: () => services.billing.isPro(),
  });
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const [lastResult, setLastResult] = useState<CheckoutResult>();
  const [hasTriedRestore, setHasTriedRestore] = useState(false);
  const selectedPlan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];
  const error = operation ? undefined : findCheckoutError(lastResult);

  // The account may have subscribed on another phone since the last refresh.
  useEffect(() => void subscription.refresh(), [subscription]);

  function findBlocker(): Blocker | undefined {
    if (confirming && !operation) return 'unverified';
    if (plansError) return plansError;
    const status = membership?.isManageable && membership.status;
    if (status === 'on_hold' || status === 'paused') return status;
    // The store's hint can be stale, for example just after a refund, so it blocks only once.
    return hasStoreSubscription && !hasTriedRestore ? 'restorable' : undefined;
  }

  async function restorePurchases() {
    setLastResult(await subscription.checkout.restore());
    setHasTriedRestore(true);
  }

  const blocker = findBlocker();
  const notice = error ?? (pending && !confirming ? ('pending' as const) : undefined);

  return {
    plans,
    selectedPlan,
    operation,
    confirming,
    blocker,
    banner: notice === blocker ? undefined : notice,
    wasRestored: operation === 'restoring' || lastResult === 'restored',
    reloadPlans,
    selectPlan(planId: PlanId) {
      if (!operation) setSelectedId(planId);
    },
    buyPlan: (planId: PlanId) => subscription.checkout.buyPlan(planId).then(setLastResult),
    restorePurchases,
  };
}
