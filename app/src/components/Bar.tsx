import { clamp } from '@mesura/core/numbers';
import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useTransition } from '@/styles/motion';
import { useTheme, type Tone } from '@/styles/theme';

interface BarProps {
  /** From 0 to 1; more draws a full bar. */
  progress: number;
  tone?: Tone;
  height?: number;
}

/** Screen readers skip it, so its figures belong in the text beside it. */
export function Bar({ progress, tone = 'green', height = 6 }: BarProps) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const share = useTransition(clamp(progress || 0, { min: 0, max: 1 }));
  const translateX = share.interpolate({ inputRange: [0, 1], outputRange: [-width - 1, 0] });
  const pill = { height, borderRadius: height / 2 };
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[pill, { overflow: 'hidden', backgroundColor: colors.line }]}
    >
      {width > 0 && (
        <Animated.View
          style={[pill, { backgroundColor: tones[tone].fill, transform: [{ translateX }] }]}
        />
      )}
    </View>
  );
}
