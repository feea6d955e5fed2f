import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { durations, nativeDriver, useAnimatedValue, useReducedMotion } from '@/styles/motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped. It shows the press, and is a button unless `role` says otherwise. */
export function Touchable({ style, onPress, onPressIn, onPressOut, ...props }: TouchableProps) {
  const press = useAnimatedValue(0);
  const pressedScale = useReducedMotion() ? 1 : 0.97;
  const animateTo = (toValue: number) =>
    Animated.timing(press, { toValue, duration: durations.press, ...nativeDriver }).start();
  const whenPressed = (pressed: number, resting = 1) =>
    press.interpolate({ inputRange: [0, 1], outputRange: [resting, pressed] });
  const dimmed = props.disabled && !props['aria-busy'];

  return (
    <AnimatedPressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      onPress={() => onPress?.()}
      onPressIn={(event) => {
        animateTo(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animateTo(0);
        onPressOut?.(event);
      }}
      style={[
        style,
        {
          opacity: whenPressed(0.75, dimmed ? 0.45 : 1),
          transform: [{ scale: whenPressed(pressedScale) }],
        },
      ]}
    />
  );
}
