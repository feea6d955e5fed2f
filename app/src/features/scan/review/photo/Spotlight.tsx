import type { Point } from '@mesura/core/pins/geometry';
import { useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';

const RADIUS = 130;

/** Darkens its parent except around `centre`. */
export function Spotlight({ centre }: { centre: Point }) {
  const { black } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={layout.cover}>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={centre.x}
          cy={centre.y}
          r={RADIUS}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0.45} stopColor={black} stopOpacity={0} />
          <Stop offset={1} stopColor={black} stopOpacity={0.6} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
