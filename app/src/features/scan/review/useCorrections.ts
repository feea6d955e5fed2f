import { getFoodKeys } from '@mesura/core/review/foodKeys';
import type { ReviewItem } from '@mesura/core/review/review';
import { useCallback } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';

/** The stored corrections for `items`, or undefined until they have loaded. */
export function useCorrections(items: ReviewItem[]) {
  const { scan } = useRuntime();
  // A string dependency, so that the query reruns when a food changes but not when an amount does.
  const joinedKeys = items.flatMap(getFoodKeys).join('\n');
  const load = useCallback(() => scan.loadCorrections(joinedKeys.split('\n')), [joinedKeys, scan]);
  return useLoaded(load).data;
}
