import type { Day } from '@mesura/core/days';
import { keepPreviousData } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** The newest `limit` weigh-ins. */
export function useWeightEntries(limit: number) {
  const { weight } = useRuntime();
  return useScreenQuery({
    queryKey: ['weights', 'newest', limit],
    queryFn: () => weight.entries(limit),
    placeholderData: keepPreviousData,
  });
}

export function useWeightEntry(date: Day) {
  const { weight } = useRuntime();
  return useScreenQuery({
    queryKey: ['weights', 'day', date],
    queryFn: () => weight.findEntry(date),
  });
}

export function useUnconfirmedReadings() {
  const { weight } = useRuntime();
  return useScreenQuery({
    queryKey: ['weights', 'unconfirmed'],
    queryFn: weight.loadUnconfirmedReadings,
  });
}

export function useRecentWeighIns() {
  const { weight } = useRuntime();
  return useScreenQuery({
    queryKey: ['progress', 'recentWeighIns'],
    queryFn: weight.loadRecentWeighIns,
  });
}
