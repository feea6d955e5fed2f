import type { Range } from '@mesura/core/numbers';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { Text } from '../Text';

export const TICK_SPACING = 10;
export const RULER_HEIGHT = 116;
const LABEL_WIDTH = 80;
const EDGE_FADE_WIDTH = 28;

interface RulerScaleProps {
  width: number;
  /** The tick index under the needle; fractional during a drag. */
  position: number;
  indexRange: Range;
  ticksPerLabel: number;
  formatIndex: (index: number) => string;
}

/** Renders only the ticks that fit in `width`: a weight range has several thousand. */
export function RulerScale({
  width,
  position,
  indexRange,
  ticksPerLabel,
  formatIndex,
}: RulerScaleProps) {
  const styles = useStyles();
  const ticksPerSide = width / 2 / TICK_SPACING;
  const firstIndex = Math.max(indexRange.min, Math.ceil(position - ticksPerSide));
  const lastIndex = Math.min(indexRange.max, Math.floor(position + ticksPerSide));
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );

  return (
    <View aria-hidden style={[layout.cover, layout.untouchable, styles.scale]}>
      {indexes.map((index) => {
        const x = width / 2 + (index - position) * TICK_SPACING;
        const edgeDistance = Math.min(x, width - x);
        const opacity = Math.min(1, edgeDistance / EDGE_FADE_WIDTH);
        const isMajor = index % ticksPerLabel === 0;
        const isMedium = index % (ticksPerLabel / 2) === 0;
        return (
          <View key={index} style={[styles.column, { opacity, transform: [{ translateX: x }] }]}>
            <View
              style={[styles.tick, isMedium && styles.mediumTick, isMajor && styles.majorTick]}
            />
            {isMajor && edgeDistance >= EDGE_FADE_WIDTH && (
              <Text
                weight="semibold"
                color={index === Math.round(position) ? 'green' : 'secondary'}
                maxFontSizeMultiplier={1.2}
              >
                {formatIndex(index)}
              </Text>
            )}
          </View>
        );
      })}
      <View style={styles.needleHead} />
      <View style={styles.needle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { alignItems: 'center', overflow: 'hidden', userSelect: 'none' },
  column: {
    position: 'absolute',
    top: 20,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
    gap: 18,
  },
  tick: { width: 1.5, height: 24, borderRadius: 1, backgroundColor: colors.switchOff },
  mediumTick: { height: 38 },
  majorTick: { height: 54, backgroundColor: colors.secondary },
  needleHead: { width: 14, height: 14, borderRadius: radius.pill, backgroundColor: colors.primary },
  needle: {
    width: 4,
    height: 74,
    marginTop: -2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
