import { sum } from '@mesura/core/numbers';
import { computeEnergyShare, macros, type Macro, type Nutrients } from '@mesura/core/nutrition';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '@/styles/layout';
import { macroTones, useTheme } from '@/styles/theme';

export const DONUT_SIZE = 176;
const STROKE_WIDTH = 11;
const SEGMENT_GAP = STROKE_WIDTH + 5;
const CENTER = DONUT_SIZE / 2;
const RADIUS = (DONUT_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Draws each macro's share of the energy as a background for its parent. */
export function MacroDonut({ targets }: { targets: Nutrients }) {
  const { tones } = useTheme();
  const computeArcLength = (macro: Macro) => CIRCUMFERENCE * computeEnergyShare(targets, macro);
  const segments = macros.map((macro, index) => ({
    macro,
    start: sum(macros.slice(0, index).map(computeArcLength)) + SEGMENT_GAP / 2,
    length: computeArcLength(macro) - SEGMENT_GAP,
  }));
  return (
    <View aria-hidden style={[layout.cover, layout.untouchable]}>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE} fill="none">
        {segments
          .filter(({ length }) => length > 0)
          .map(({ macro, start, length }) => (
            <Circle
              key={macro}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              stroke={tones[macroTones[macro]].fill}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[length, CIRCUMFERENCE]}
              transform={`rotate(${(start / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
            />
          ))}
      </Svg>
    </View>
  );
}
