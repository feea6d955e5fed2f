import { Animated, Easing, View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTransition } from '@/styles/motion';
import { useTheme } from '@/styles/theme';

interface ArcTipProps {
  share: number;
  stroke: number;
  durationMs: number;
}

/** The white dot that rides the end of the arc, at the arc's own even pace. */
export function ArcTip({ share, stroke, durationMs }: ArcTipProps) {
  const { colors } = useTheme();
  const rotate = useTransition(share, {
    duration: durationMs,
    easing: Easing.linear,
  }).interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  const dot = stroke * 0.45;
  return (
    <Animated.View style={[layout.cover, { alignItems: 'center', transform: [{ rotate }] }]}>
      <View
        style={{
          width: dot,
          height: dot,
          marginTop: (stroke - dot) / 2,
          borderRadius: dot,
          backgroundColor: colors.white,
          opacity: share > 0 && share < 1 ? 1 : 0,
        }}
      />
    </Animated.View>
  );
}
