import { useTranslation } from 'react-i18next';
import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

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

/** Opens the store's subscription settings, then refreshes the entitlement. */
export function useManageInStore() {
  const { t } = useTranslation('subscription');
  const { services, subscription } = useRuntime();
  return useAction(async () => {
    const { entitlement } = subscription.store.getState();
    if (entitlement) await services.billing.manage(entitlement.plan);
    await subscription.refresh();
  }, t('notices.storeUnreachable.title'));
}
