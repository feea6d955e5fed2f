import type { PlanId } from '@mesura/core/subscription/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';
import { findCheckoutError, type CheckoutResult } from './checkout';
import { useCheckoutState } from './useCheckout';

/** Names the notice for a purchase or restore that is still unresolved. No plan is sold meanwhile. */
export function useWaitingNotice() {
  const { operation, verifying, pendingFor } = useCheckoutState();
  if (operation) return undefined;
  if (verifying) return verifying === 'payment' ? 'unverified' : 'checkingRestore';
  if (pendingFor) return pendingFor === 'currentUser' ? 'pending' : 'pendingForOtherAccount';
  return undefined;
}

/** Buying and restoring for one page, including the question before a transfer. */
export function useCheckoutActions() {
  const { t } = useTranslation('subscription');
  const { checkout } = useRuntime().subscription;
  const { operation } = useCheckoutState();
  const confirm = useConfirm();
  const [lastResult, setLastResult] = useState<CheckoutResult>();

  async function offerTransfer(): Promise<CheckoutResult> {
    const isConfirmed = await confirm({
      title: t('transfer.title'),
      message: t('transfer.message'),
      confirmLabel: t('transfer.confirm'),
      cancelLabel: t('transfer.cancel'),
    });
    return isConfirmed ? checkout.transferPurchases() : 'needsTakeOver';
  }

  async function completeCheckout(firstResult: CheckoutResult) {
    const result = firstResult === 'needsTakeOver' ? await offerTransfer() : firstResult;
    setLastResult(result);
    if (result === 'unverified' && checkout.store.getState().verifying === 'restore') {
      void checkout.waitForRestore().then(completeCheckout);
    }
    return result;
  }

  return {
    /** Names the notice for the last attempt, if that left the plan unchanged. */
    error: operation ? undefined : findCheckoutError(lastResult),
    wasRestored: operation === 'restoring' || lastResult === 'restored',
    buyPlan: (planId: PlanId) => checkout.buyPlan(planId).then(completeCheckout),
    restorePurchases: () => checkout.restore().then(completeCheckout),
  };
}
