import { TARE_KEY } from '@mesura/core/review/corrections';
import { getFoodKeys } from '@mesura/core/review/foodKeys';
import type { ReviewItem } from '@mesura/core/review/review';
import { keepPreviousData } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** The stored corrections for `items` and the plate, or undefined until they have loaded. */
export function useCorrections(items: ReviewItem[]) {
  const { scan } = useRuntime();
  const foodKeys = [TARE_KEY, ...items.flatMap(getFoodKeys)];
  return useScreenQuery({
    queryKey: ['corrections', foodKeys],
    queryFn: () => scan.loadCorrections(foodKeys),
    placeholderData: keepPreviousData,
  }).data;
}
