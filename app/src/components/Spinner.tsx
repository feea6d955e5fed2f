import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing } from 'react-native';
import { durations, nativeDriver, useAnimatedValue, useReducedMotion } from '@/styles/motion';
import type { ColorName } from '@/styles/palette';
import { useTheme } from '@/styles/theme';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
  label?: string;
}

export function Spinner({ size = 28, color = 'mint', label }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reduced = useReducedMotion();
  const turn = useAnimatedValue(0);
  useEffect(() => {
    const duration = reduced ? durations.scan : durations.spin;
    const loop = Animated.loop(
      Animated.timing(turn, { toValue: 1, duration, easing: Easing.linear, ...nativeDriver }),
    );
    loop.start();
    return () => loop.stop();
  }, [reduced, turn]);

  const rotate = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  const opacity = turn.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t('loading')}
      style={[
        {
          width: size,
          height: size,
          alignSelf: 'center',
          borderRadius: size / 2,
          borderWidth: Math.max(2, size / 10),
          borderColor: `${colors[color].slice(0, 7)}40`,
          borderTopColor: colors[color],
        },
        reduced ? { opacity } : { transform: [{ rotate }] },
      ]}
    />
  );
}
