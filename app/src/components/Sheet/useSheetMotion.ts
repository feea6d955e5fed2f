import { Animated } from 'react-native';
import { useDrag } from '@/hooks/useDrag';
import { durations, easeOut, nativeDriver, useAnimatedValue, useTransition } from '@/styles/motion';

const RISE = 160;
const CLOSING_PULL = 80;
const CLOSING_SPEED = 0.8;

export function useSheetMotion(visible: boolean, close: () => void) {
  const shown = useTransition(visible ? 1 : 0, { from: 0, duration: durations.sheet });
  const pull = useAnimatedValue(0);
  const springBack = () =>
    Animated.timing(pull, {
      toValue: 0,
      duration: durations.sheet,
      easing: easeOut,
      ...nativeDriver,
    }).start();
  const pullHandlers = useDrag({
    onMove: ({ dy }) => pull.setValue(Math.max(0, dy)),
    onEnd({ dy, vy }) {
      if (dy > CLOSING_PULL || vy > CLOSING_SPEED) close();
      springBack();
    },
    onCancel: springBack,
  });
  const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });

  return {
    pullHandlers,
    scrimStyle: { opacity: shown },
    cardStyle: {
      opacity: shown.interpolate({ inputRange: [0, 0.6, 1], outputRange: [0, 1, 1] }),
      transform: [{ translateY: Animated.add(rise, pull) }],
    },
  };
}
