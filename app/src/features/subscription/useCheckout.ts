import { useTranslation } from 'react-i18next';
import { useSetting } from '@/db/settings';
import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { useEntitlement } from './hooks';
import { defineTrialChargeSetting } from './trialCharge';

export const useCheckoutState = () => useScreenStore(useRuntime().subscription.checkout.store);

/** The store's plans. `plans` is undefined while loading and after an error. */
export function usePlans() {
  const { network, services } = useRuntime();
  const isOnline = useScreenStore(network.store, (state) => state.online);
  const { data, isError, refetch } = useScreenQuery({
    queryKey: ['storePlans'],
    queryFn: () => services.billing.getPlans(),
  });
  const reload = () => void refetch();

  if (!isOnline) return { error: 'offline', reload } as const;
  if (isError || data?.length === 0) return { error: 'storeUnreachable', reload } as const;
  return { plans: data, reload };
}

/** The plan to manage in this phone's store. A trial stays cancellable after sign-out. */
export function useManageablePlan() {
  const { phoneSettings, services } = useRuntime();
  const entitlement = useEntitlement();
  const trialCharge = useSetting(defineTrialChargeSetting(phoneSettings));
  return [entitlement, trialCharge].find((purchase) => purchase?.store === services.billing.store)
    ?.plan;
}

/** Opens the store's subscription settings, then refreshes the entitlement. */
export function useManageInStore() {
  const { t } = useTranslation('subscription');
  const { services, subscription } = useRuntime();
  const plan = useManageablePlan();
  return useAction(async () => {
    if (plan) await services.billing.manage(plan);
    await subscription.refresh();
  }, t('notices.storeUnreachable.title'));
}
