import type { ProgressRange } from '@mesura/core/progress/period';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';

export const INITIAL_RANGE = '30d';

function useRangeProgress(range: ProgressRange, shouldLoad: boolean) {
  const { weight } = useRuntime();
  const loadProgress = useCallback(
    async () => (shouldLoad ? weight.loadProgress(range) : undefined),
    [range, shouldLoad, weight],
  );
  return useLoaded(loadProgress, [
    'weightChanged',
    'diaryChanged',
    'profileChanged',
    'timeChanged',
  ]);
}

/** While the tab is focused, every range is preloaded, so that selecting one needs no query. */
export function useProgress(selectedRange: ProgressRange) {
  const isFocused = useIsFocused();
  const initial = useRangeProgress(INITIAL_RANGE, isFocused || selectedRange === INITIAL_RANGE);
  // The deferred value lets the initial range render before the other queries start.
  const shouldPreload = useDeferredValue(isFocused && initial.data !== undefined);
  const progressByRange = {
    [INITIAL_RANGE]: initial,
    '7d': useRangeProgress('7d', shouldPreload || selectedRange === '7d'),
    '90d': useRangeProgress('90d', shouldPreload || selectedRange === '90d'),
    all: useRangeProgress('all', shouldPreload || selectedRange === 'all'),
  };
  return progressByRange[selectedRange];
}
