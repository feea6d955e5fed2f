import { clamp, type Range } from '@mesura/core/numbers';
import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useDrag } from '@/hooks/useDrag';
import { useLatest } from '@/hooks/useLatest';
import { durations, easeOut, useAnimatedValue, useReducedMotion } from '@/styles/motion';
import { TICK_SPACING } from './RulerScale';

/** In points per millisecond. A slower release stops at the nearest tick. */
const MIN_FLING_VELOCITY = 0.4;
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_MS = 300;

/** Converts drags and flings to tick indexes. `position` is fractional while the ruler moves. */
export function useRulerDrag(index: number, indexRange: Range, onChange: (index: number) => void) {
  const isMotionReduced = useReducedMotion();
  const animatedPosition = useAnimatedValue(index);
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  const startIndex = useRef(index);
  const getLatestProps = useLatest({ index, onChange });

  useEffect(() => {
    const listenerId = animatedPosition.addListener(({ value }) => {
      const latest = getLatestProps();
      setDragPosition(value);
      if (Math.round(value) !== latest.index) latest.onChange(Math.round(value));
    });
    return () => animatedPosition.removeListener(listenerId);
  }, [animatedPosition, getLatestProps]);

  const computePosition = (dx: number) => clamp(startIndex.current - dx / TICK_SPACING, indexRange);
  const endDrag = () => setDragPosition(null);

  const panHandlers = useDrag({
    onStart() {
      animatedPosition.stopAnimation();
      startIndex.current = index;
    },
    onMove: ({ dx }) => animatedPosition.setValue(computePosition(dx)),
    onEnd({ dx, vx }) {
      if (isMotionReduced || Math.abs(vx) < MIN_FLING_VELOCITY) return endDrag();
      Animated.timing(animatedPosition, {
        toValue: Math.round(computePosition(dx + vx * FLING_PROJECTION_MS)),
        duration: durations.value,
        easing: easeOut,
        useNativeDriver: false,
      }).start(endDrag);
    },
    onCancel: endDrag,
  });

  return { position: dragPosition ?? index, panHandlers };
}
