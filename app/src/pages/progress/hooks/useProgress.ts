import { ranges, type ProgressRange } from '@mesura/core/progress/period';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useIsScreenVisible, useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** While the tab is visible, every range is preloaded, so that selecting one needs no query. */
export function useProgress(selectedRange: ProgressRange) {
  const { weight } = useRuntime();
  const buildQuery = (range: ProgressRange) =>
    queryOptions({
      queryKey: ['progress', 'range', range] as const,
      queryFn: () => weight.loadProgress(range),
      staleTime: Infinity,
    });

  const query = useScreenQuery(buildQuery(selectedRange));
  // The deferred value lets the selected range render before the other queries start.
  const shouldPreload = useDeferredValue(useIsScreenVisible() && query.isSuccess);
  useQueries({
    queries: (shouldPreload ? ranges : []).map((range) => ({
      ...buildQuery(range),
      notifyOnChangeProps: [],
    })),
  });
  return query;
}
