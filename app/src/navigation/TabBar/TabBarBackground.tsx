import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { ADD_BUTTON_OVERHANG } from './geometry';

const NOTCH_WIDTH = 124;
/** Relative path commands for the notch: NOTCH_WIDTH wide and 42 deep. */
const NOTCH_PATH = 'c19 0 23 10 29 22c7 14 19 20 33 20s26-6 33-20c6-12 10-22 29-22';
/** `boxShadow` cannot follow a path, so translucent strokes are layered along the edge instead. */
const SHADOW_STROKE_WIDTHS = [24, 18, 12, 6, 2];

export function TabBarBackground({ height }: { height: number }) {
  const { colors, scheme } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const topEdge = `M0 ${ADD_BUTTON_OVERHANG}H${(width - NOTCH_WIDTH) / 2}${NOTCH_PATH}H${width}`;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[layout.cover, layout.untouchable]}
    >
      <Svg width={width} height={height} fill="none">
        {/* Hides the content that scrolls behind the notch. */}
        <Rect y={ADD_BUTTON_OVERHANG} width={width} height={height} fill={colors.page} />
        {SHADOW_STROKE_WIDTHS.map((strokeWidth) => (
          <Path
            key={strokeWidth}
            d={topEdge}
            stroke={colors.black}
            strokeOpacity={0.012}
            strokeWidth={strokeWidth}
          />
        ))}
        {scheme === 'dark' && <Path d={topEdge} stroke={colors.line} strokeWidth={2} />}
        <Path d={`${topEdge}V${height}H0Z`} fill={colors.card} />
      </Svg>
    </View>
  );
}
