import { useState } from 'react';
import { useScrubGesture } from '@/hooks/useScrubGesture';

/**
 * Selects the item nearest to a touch. `positions` are the items' x coordinates, in points.
 * The selection is cleared when `resetKey` changes.
 */
export function useChartSelection(positions: readonly number[], resetKey: string) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setSelectedIndex(null);
  }
  const scrub = useScrubGesture({
    positions,
    selectedIndex: selectedIndex ?? positions.length - 1,
    onSelect: setSelectedIndex,
  });
  return { ...scrub, selectedIndex, setSelectedIndex };
}
