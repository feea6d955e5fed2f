import { clamp, roundTo } from '@mesura/core/numbers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { durations, useReducedMotion } from '@/styles/motion';
import type { ColorName } from '@/styles/palette';
import { useTheme, type Tone } from '@/styles/theme';
import { LimitedFontScale } from '../Text';
import { Arc } from './Arc';
import { ArcTip } from './ArcTip';

interface RingProps {
  /** From 0 to 1; more draws a full ring. */
  progress: number;
  label: string;
  /** The value as it is spoken, such as "1,077 of 2,226 kcal". */
  valueText: string;
  size?: number;
  stroke?: number;
  tone?: Tone;
  trackColor?: ColorName;
  children?: ReactNode;
}

export function Ring({
  progress,
  label,
  valueText,
  size = 130,
  stroke = 11,
  tone = 'green',
  trackColor,
  children,
}: RingProps) {
  const { colors, tones } = useTheme();
  const durationMs = useReducedMotion() ? 0 : durations.value;
  const share = roundTo(clamp(progress || 0, { min: 0, max: 1 }), 3);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={valueText}
      style={[layout.centre, { width: size, height: size, padding: stroke }]}
    >
      <View aria-hidden style={[layout.cover, layout.untouchable, { overflow: 'hidden' }]}>
        <Arc
          share={share}
          size={size}
          stroke={stroke}
          color={tones[tone].fill}
          trackColor={trackColor ? colors[trackColor] : tones[tone].tint}
          durationMs={durationMs}
        />
        {stroke >= 10 && <ArcTip share={share} stroke={stroke} durationMs={durationMs} />}
      </View>
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}
