import { useMemo } from 'react';
import { Animated, PanResponder } from 'react-native';
import { useLatest } from '@/hooks/useLatest';
import {
  durations,
  easeOut,
  nativeDriver,
  useAnimatedValue,
  useReducedMotion,
} from '@/styles/motion';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;

/** Pan handlers and an offset for a swipeable view. `direction` is 1 for a swipe to the left. */
export function useHorizontalSwipe(onSwipe: (direction: 1 | -1) => void) {
  const translateX = useAnimatedValue(0);
  const getOnSwipe = useLatest(onSwipe);
  const duration = useReducedMotion() ? 0 : durations.sheet;

  const panHandlers = useMemo(() => {
    const resetOffset = () =>
      Animated.timing(translateX, {
        toValue: 0,
        duration,
        easing: easeOut,
        ...nativeDriver,
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > ACTIVATION_DISTANCE && Math.abs(dx) > Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => translateX.setValue(dx),
      onPanResponderRelease(_, { dx }) {
        if (Math.abs(dx) >= SWIPE_DISTANCE) {
          getOnSwipe()(dx < 0 ? 1 : -1);
          // The new content enters from the opposite side.
          translateX.setValue(-dx);
        }
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    }).panHandlers;
  }, [duration, getOnSwipe, translateX]);

  return { panHandlers, translateX };
}
