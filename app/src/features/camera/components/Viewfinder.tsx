import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** Below this the brackets would overlap, so nothing is drawn. */
const MIN_SIDE = 140;
const MAX_SIDE = 420;
const TOP_LEFT_BRACKET = 'M3 62V40A37 37 0 0 1 40 3H62';

interface ViewfinderProps {
  /** Width divided by height. */
  aspectRatio?: number;
  /** Gives the frame a background, for content other than a photo or the camera preview. */
  isFilled?: boolean;
  children?: ReactNode;
}

/** Corner brackets around the largest frame that fits the free space. `children` fill that frame. */
export function Viewfinder({ aspectRatio = 1, isFilled, children }: ViewfinderProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = width / aspectRatio;
  const measureWidth = ({ nativeEvent: { layout: bounds } }: LayoutChangeEvent) =>
    setWidth(Math.min(bounds.width, bounds.height * aspectRatio, MAX_SIDE));
  const cornerTransforms = [
    'scale(1 1)',
    `translate(${width} 0) scale(-1 1)`,
    `translate(0 ${height}) scale(1 -1)`,
    `translate(${width} ${height}) scale(-1 -1)`,
  ];

  return (
    <View aria-hidden onLayout={measureWidth} style={[layout.centre, styles.container]}>
      {height >= MIN_SIDE && (
        <View style={[styles.frame, { width, height }]}>
          <View
            style={[layout.centre, styles.content, isFilled && { backgroundColor: colors.forest }]}
          >
            {children}
          </View>
          <Svg width={width} height={height} style={layout.cover}>
            {cornerTransforms.map((transform) => (
              <G key={transform} transform={transform} fill="none" strokeLinecap="round">
                {/* The outline keeps the bracket visible over a white plate or package. */}
                <Path d={TOP_LEFT_BRACKET} stroke={colors.glass} strokeWidth={6} />
                <Path d={TOP_LEFT_BRACKET} stroke={colors.white} strokeWidth={4} />
              </G>
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', marginHorizontal: space.sm },
  frame: { position: 'absolute', padding: space.md },
  content: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
});
