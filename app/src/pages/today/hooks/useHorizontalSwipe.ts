import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createHorizontalPan } from '@/components/createHorizontalPan';
import { durations, useReducedMotion } from '@/styles/motion';

const SWIPE_DISTANCE = 48;

/** A gesture and an offset style for a swipeable view. `direction` is 1 for a swipe to the left. */
export function useHorizontalSwipe(onSwipe: (direction: 1 | -1) => void) {
  const translateX = useSharedValue(0);
  const duration = useReducedMotion() ? 0 : durations.sheet;

  const pan = createHorizontalPan()
    .onUpdate(({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      if (isReleased && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new content enters from the opposite side.
        translateX.set(-translationX);
      }
      translateX.set(withTiming(0, { duration, easing: Easing.out(Easing.cubic) }));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  return { pan, offsetStyle };
}
