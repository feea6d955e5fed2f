import { usePaywall } from '@/features/subscription/hooks';
import type { ScanTarget } from '@/navigation/params';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/**
 * Returns a function that opens a scan page. If the user has no scans left or the page needs Pro,
 * it opens the Paywall first and continues only after a purchase. With `replace`, the scan page
 * replaces the current route.
 */
export function useStartScan({ replace = false } = {}) {
  const { network, subscription } = useRuntime();
  const navigation = useNavigator();
  const openPaywall = usePaywall();

  async function checkAccess(page: 'ScanPhoto' | 'DescribeMeal') {
    if (page === 'DescribeMeal') return subscription.isPro() || openPaywall('earlyAccess');
    // A purchase is impossible offline, and the scan page shows the offline message.
    if (!network.isOnline()) return true;
    return subscription.allowance('scans').left > 0 || openPaywall('scans');
  }

  return async (target: ScanTarget, page: 'ScanPhoto' | 'DescribeMeal' = 'ScanPhoto') => {
    if (!(await checkAccess(page))) return;
    if (replace) navigation.replace(page, target);
    else navigation.navigate(page, target);
  };
}
