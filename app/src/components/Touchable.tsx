import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { durations, nativeDriver, useAnimatedValue, useReducedMotion } from '@/styles/motion';
import { recordTap } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable with scale and opacity feedback. `role` defaults to `button`. */
export function Touchable({ style, onPress, onPressIn, onPressOut, ...props }: TouchableProps) {
  const press = useAnimatedValue(0);
  const pressedScale = useReducedMotion() ? 1 : 0.97;
  const animatePress = (toValue: number) =>
    Animated.timing(press, { toValue, duration: durations.press, ...nativeDriver }).start();
  const restingOpacity = props.disabled && !props['aria-busy'] ? 0.45 : 1;
  // New interpolation nodes would be re-attached to the native view on every render.
  const feedbackStyle = useMemo(() => {
    const interpolatePress = (outputRange: number[]) =>
      press.interpolate({ inputRange: [0, 1], outputRange });
    return {
      opacity: interpolatePress([restingOpacity, 0.75]),
      transform: [{ scale: interpolatePress([1, pressedScale]) }],
    };
  }, [press, pressedScale, restingOpacity]);

  return (
    <AnimatedPressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      onPress={(event) => {
        recordTap(event);
        onPress?.();
      }}
      onPressIn={(event) => {
        animatePress(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animatePress(0);
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
    />
  );
}
