import { useRef, useState } from 'react';
import { useDrag } from '@/hooks/useDrag';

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
  const startX = useRef(0);

  function selectNearest(x: number) {
    const distances = positions.map((position) => Math.abs(position - x));
    setSelectedIndex(distances.indexOf(Math.min(...distances)));
  }

  const panHandlers = useDrag(
    {
      onStart(x) {
        startX.current = x;
        selectNearest(x);
      },
      onMove: ({ dx }) => selectNearest(startX.current + dx),
      onCancel: () => setSelectedIndex(null),
    },
    { allowsScrolling: true },
  );

  return { selectedIndex, setSelectedIndex, panHandlers };
}
