import type { Range } from '@mesura/core/numbers';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { Text } from '../Text';
import { MAX_FLING_DISTANCE, TICK_SPACING } from './useRulerDrag';

export const RULER_HEIGHT = 116;
const TICK_WIDTH = 1.5;
const LABEL_WIDTH = 80;
const EDGE_FADE_FRACTION = 0.09;

interface TicksProps {
  width: number;
  /** The fractional tick index under the needle. */
  position: SharedValue<number>;
  ticksPerLabel: number;
}

interface RulerScaleProps extends TicksProps {
  selectedIndex: number;
  indexRange: Range;
  formatIndex: (index: number) => string;
}

const listIntegers = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

/** A weight range has several thousand ticks, so one strip of the repeating pattern wraps around. */
const Ticks = memo(function Ticks({ width, position, ticksPerLabel }: TicksProps) {
  const styles = useStyles();
  const ticksPerSide = Math.ceil(width / 2 / TICK_SPACING);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(position.get() % ticksPerLabel) * TICK_SPACING }],
  }));
  return (
    <Animated.View style={[styles.strip, offsetStyle]}>
      {listIntegers(-ticksPerSide, ticksPerSide + ticksPerLabel).map((index) => (
        <View
          key={index}
          style={[
            styles.tick,
            index % (ticksPerLabel / 2) === 0 && styles.mediumTick,
            index % ticksPerLabel === 0 && styles.majorTick,
            { left: index * TICK_SPACING - TICK_WIDTH / 2 },
          ]}
        />
      ))}
    </Animated.View>
  );
});

/** Must be placed on the card colour, with which it fades its edges and masks out-of-range ticks. */
export function RulerScale({
  selectedIndex,
  indexRange,
  formatIndex,
  ...ticksProps
}: RulerScaleProps) {
  const { width, position, ticksPerLabel } = ticksProps;
  const styles = useStyles();
  const { card } = useTheme().colors;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * TICK_SPACING }],
  }));
  // Nothing renders during a gesture, so every label that one can reach is mounted beforehand.
  const reach = (MAX_FLING_DISTANCE + 1.5 * width) / TICK_SPACING;
  const labelIndexes = listIntegers(
    Math.ceil(Math.max(indexRange.min, selectedIndex - reach) / ticksPerLabel),
    Math.floor(Math.min(indexRange.max, selectedIndex + reach) / ticksPerLabel),
  ).map((labelNumber) => labelNumber * ticksPerLabel);

  return (
    <View aria-hidden style={[layout.cover, layout.untouchable, styles.scale]}>
      <Ticks {...ticksProps} />
      <Animated.View style={[styles.strip, offsetStyle]}>
        <View
          style={[styles.mask, { width, left: (indexRange.min - 0.5) * TICK_SPACING - width }]}
        />
        <View style={[styles.mask, { width, left: (indexRange.max + 0.5) * TICK_SPACING }]} />
        {labelIndexes.map((index) => (
          <Text
            key={index}
            weight="semibold"
            color={index === selectedIndex ? 'green' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { left: index * TICK_SPACING - LABEL_WIDTH / 2 }]}
          >
            {formatIndex(index)}
          </Text>
        ))}
      </Animated.View>
      <LinearGradient
        colors={[card, `${card}00`, `${card}00`, card]}
        locations={[0, EDGE_FADE_FRACTION, 1 - EDGE_FADE_FRACTION, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={layout.cover}
      />
      <View style={styles.needleHead} />
      <View style={styles.needle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { alignItems: 'center', overflow: 'hidden' },
  strip: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '50%' },
  mask: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.card },
  label: { position: 'absolute', top: 92, width: LABEL_WIDTH },
  tick: {
    position: 'absolute',
    top: 20,
    width: TICK_WIDTH,
    height: 24,
    borderRadius: 1,
    backgroundColor: colors.switchOff,
  },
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
