import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** Below this the brackets would overlap, so nothing is drawn. */
const MIN_SIDE = 140;
const MAX_SIDE = 420;
const TOP_LEFT_BRACKET = 'M2 62V40A38 38 0 0 1 40 2H62';
const BRACKET_ANGLES = [0, 90, 180, 270];

/** Corner brackets around the largest square that fits the free space. `children` fill that square. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const [side, setSide] = useState(0);
  const measureSide = ({ nativeEvent: { layout: bounds } }: LayoutChangeEvent) =>
    setSide(Math.min(bounds.width, bounds.height, MAX_SIDE));

  return (
    <View aria-hidden onLayout={measureSide} style={[layout.centre, styles.container]}>
      {side >= MIN_SIDE && (
        <View style={[styles.square, { width: side, height: side }]}>
          <View style={[layout.centre, styles.content]}>{children}</View>
          <Svg width={side} height={side} style={layout.cover}>
            {BRACKET_ANGLES.map((angle) => (
              <Path
                key={angle}
                d={TOP_LEFT_BRACKET}
                transform={`rotate(${angle} ${side / 2} ${side / 2})`}
                fill="none"
                stroke={colors.white}
                strokeWidth={4}
                strokeLinecap="round"
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', marginHorizontal: space.sm },
  square: { position: 'absolute', padding: space.md },
  content: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
});
