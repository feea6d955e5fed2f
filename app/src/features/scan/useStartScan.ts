import type { ScanTarget } from '@/navigation/params/scan';
import { useNavigator } from '@/navigation/useNavigator';

/** With `replace`, the page that opens takes the place of the one that asked, such as a sheet. */
export function useStartScan({ replace = false } = {}) {
  const navigation = useNavigator();
  return (target: ScanTarget, page: 'ScanPhoto' | 'DescribeMeal' = 'ScanPhoto') =>
    replace ? navigation.replace(page, target) : navigation.navigate(page, target);
}
