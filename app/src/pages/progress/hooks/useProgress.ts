import type { ProgressRange } from '@mesura/core/progress/period';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';

function useRangeProgress(range: ProgressRange, selectedRange: ProgressRange) {
  const { weight } = useRuntime();
  const shouldLoad = useIsFocused() || range === selectedRange;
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
  // The queries run in this order, so the initial range is first.
  const progressByRange = {
    '30d': useRangeProgress('30d', selectedRange),
    '7d': useRangeProgress('7d', selectedRange),
    '90d': useRangeProgress('90d', selectedRange),
    all: useRangeProgress('all', selectedRange),
  };
  return progressByRange[selectedRange];
}
