import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createHorizontalPan } from '@/components/createHorizontalPan';

const MAX_TAP_DISTANCE = 8;

interface ScrubOptions {
  /** The x coordinate of each selectable item, in points from the view's left edge. */
  positions: readonly number[];
  selectedIndex: number;
  /** Called after a tap and when a drag ends. */
  onSelect: (index: number) => void;
  /** Called when a drag reaches another item. It must not set state. */
  onStep?: () => void;
}

function findNearestIndex(positions: readonly number[], x: number) {
  'worklet';
  const distances = positions.map((position) => Math.abs(position - x));
  return distances.indexOf(Math.min(...distances));
}

/** Selects the item nearest to the finger. `activeIndex` follows a drag on the UI thread. */
export function useScrubGesture({ positions, selectedIndex, onSelect, onStep }: ScrubOptions) {
  const activeIndex = useSharedValue(selectedIndex);
  const [isDragging, setIsDragging] = useState(false);
  useEffect(() => {
    if (!isDragging) activeIndex.set(selectedIndex);
  }, [activeIndex, isDragging, selectedIndex]);

  function endDrag(index: number) {
    onSelect(index);
    setIsDragging(false);
  }

  const pan = createHorizontalPan()
    .withTestId('scrub')
    .onStart(({ x }) => {
      'worklet';
      activeIndex.set(findNearestIndex(positions, x));
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ x }) => {
      'worklet';
      const nearestIndex = findNearestIndex(positions, x);
      if (nearestIndex === activeIndex.get()) return;
      activeIndex.set(nearestIndex);
      if (onStep) scheduleOnRN(onStep);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(endDrag, activeIndex.get());
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x }, isTap) => {
      if (isTap) scheduleOnRN(onSelect, findNearestIndex(positions, x));
    });

  return { gesture: Gesture.Race(pan, tap), activeIndex, isDragging };
}
