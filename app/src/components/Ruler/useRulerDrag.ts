import type { Range } from '@mesura/core/numbers';
import { useEffect } from 'react';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, tick, useReducedMotion } from '@/styles/motion';
import { createHorizontalPan } from '../createHorizontalPan';

export const TICK_SPACING = 10;
export const MAX_FLING_DISTANCE = 1500;
/** In points per second. A slower release stops at the nearest tick. */
const MIN_FLING_VELOCITY = 400;
/** A resting finger sends no events, so after a pause `velocityX` can be stale. */
const MAX_PAUSE_BEFORE_FLING_MS = 100;
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_SECONDS = 0.3;

interface RulerDragOptions {
  index: number;
  indexRange: Range;
  /** Set to the nearest tick index while the ruler moves, and to `null` at rest. */
  movingIndex: SharedValue<number | null>;
  /** Receives the index at which the ruler will stop, so a save during a fling stores it. */
  onRelease: (index: number) => void;
}

function readTimestamp() {
  'worklet';
  return Date.now();
}

/** Runs drags and flings on the UI thread. `position` is the fractional index under the needle. */
export function useRulerDrag({ index, indexRange, movingIndex, onRelease }: RulerDragOptions) {
  const { min, max } = indexRange;
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(index);
  const restingIndex = useSharedValue(index);
  const isMoving = useSharedValue(false);
  const lastMoveAt = useSharedValue(0);
  const touchStart = useSharedValue({ x: 0, position: index });

  // Follows a value that was typed or stepped.
  useEffect(() => {
    if (restingIndex.get() === index) return;
    restingIndex.set(index);
    position.set(index);
    isMoving.set(false);
  }, [index, isMoving, position, restingIndex]);

  useAnimatedReaction(
    () => (isMoving.get() ? Math.round(position.get()) : null),
    (nearestIndex, previousIndex) => {
      if (nearestIndex === previousIndex) return;
      movingIndex.set(nearestIndex);
      if (nearestIndex !== null) scheduleOnRN(tick);
    },
  );

  const pan = createHorizontalPan()
    .withTestId('ruler')
    .onBegin(({ absoluteX }) => {
      'worklet';
      cancelAnimation(position);
      touchStart.set({ x: absoluteX, position: position.get() });
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      // `translationX` omits the distance travelled before the pan activated.
      const start = touchStart.get();
      position.set(clamp(start.position - (absoluteX - start.x) / TICK_SPACING, min, max));
      isMoving.set(true);
      lastMoveAt.set(readTimestamp());
    })
    .onFinalize(({ velocityX }, isReleased) => {
      'worklet';
      if (!isMoving.get()) return;
      const hasPaused = readTimestamp() - lastMoveAt.get() > MAX_PAUSE_BEFORE_FLING_MS;
      const isFling =
        isReleased && !hasPaused && !isMotionReduced && Math.abs(velocityX) >= MIN_FLING_VELOCITY;
      const flingDistance = isFling
        ? clamp(velocityX * FLING_PROJECTION_SECONDS, -MAX_FLING_DISTANCE, MAX_FLING_DISTANCE)
        : 0;
      const endIndex = Math.round(clamp(position.get() - flingDistance / TICK_SPACING, min, max));
      const timing = {
        duration: isFling ? durations.value : durations.press,
        easing: Easing.out(Easing.cubic),
      };
      restingIndex.set(endIndex);
      scheduleOnRN(onRelease, endIndex);
      position.set(
        withTiming(endIndex, timing, (isFinished) => {
          if (isFinished) isMoving.set(false);
        }),
      );
    });

  return { pan, position };
}
