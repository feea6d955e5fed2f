import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/Button';
import { useManageInStore } from '@/features/subscription/useCheckout';
import { usePlanText } from '@/features/subscription/usePlanText';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import type { PaywallState } from './usePaywallState';

export function useMainButton(paywall: PaywallState): ButtonProps {
  const { t } = useTranslation(['subscription', 'common']);
  const retryVerification = useAction(useRuntime().subscription.checkout.retryVerification);
  const manageInStore = useManageInStore();
  const describePlan = usePlanText();
  const { blocker, operation, isVerifying, selectedPlan } = paywall;

  if (operation && isVerifying) return { label: t('actions.confirming'), busy: true };
  if (operation) return { label: t('actions.waitingForStore'), busy: true };
  switch (blocker) {
    case 'offline':
    case 'pending':
    case 'pendingForOtherAccount':
      return { label: t('actions.getPro'), disabled: true };
    case 'storeUnreachable':
      return { label: t('common:retry'), onPress: paywall.reloadPlans };
    case 'restorable':
    case 'transferred':
      return { label: t('actions.restorePurchases'), onPress: paywall.restorePurchases };
    case 'on_hold':
      return { label: t('actions.updatePayment'), onPress: manageInStore.run };
    case 'paused':
      return { label: t('actions.manage'), onPress: manageInStore.run };
    case 'unverified':
    case 'checkingRestore':
      return {
        label: t('actions.checkNow'),
        onPress: retryVerification.run,
        busy: retryVerification.busy,
      };
  }
  if (!selectedPlan) return { label: t('plans.loading'), busy: true };
  return {
    label: describePlan(selectedPlan).buttonLabel,
    onPress: () => paywall.buyPlan(selectedPlan.id),
  };
}
