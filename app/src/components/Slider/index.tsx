import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useScrubGesture } from '@/hooks/useScrubGesture';
import { layout } from '@/styles/layout';
import { tick } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { adjustable } from '../adjustable';
import { ScrubText } from '../ScrubText';
import { LimitedFontScale, Text } from '../Text';

const THUMB = 28;

interface SliderProps {
  label: string;
  caption: string;
  value: number;
  /** The selectable values. The track itself starts at 0. */
  range: Range;
  step: number;
  formatValue: (value: number) => string;
  /** Called once per drag, on release. */
  onChange: (value: number) => void;
  /** Captions spread evenly under the track. */
  marks?: readonly string[];
}

export function Slider({
  label,
  caption,
  value,
  range,
  step,
  formatValue,
  onChange,
  marks = [],
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const getIndex = (amount: number) => Math.round((clamp(amount, range) - range.min) / step);
  const getValue = (index: number) => clamp(roundTo(range.min + index * step, 6), range);
  const values = Array.from({ length: getIndex(range.max) + 1 }, (_, index) => getValue(index));
  const positions = values.map((amount) => THUMB / 2 + (amount / range.max) * (width - THUMB));
  const selectedIndex = getIndex(value);
  const valueText = formatValue(value);

  function selectIndex(index: number) {
    if (getValue(index) === value) return;
    tick();
    onChange(getValue(index));
  }
  const { gesture, activeIndex, isDragging } = useScrubGesture({
    positions,
    selectedIndex,
    onSelect: selectIndex,
    onStep: tick,
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positions[activeIndex.get()] ?? 0 }],
  }));

  return (
    <View>
      <View style={layout.spread}>
        <Text weight="semibold" style={layout.shrink}>
          {label}
        </Text>
        {isDragging ? (
          <ScrubText
            texts={values.map(formatValue)}
            activeIndex={activeIndex}
            initialText={valueText}
            variant="body"
            weight="semibold"
            align="right"
          />
        ) : (
          <Text weight="semibold" color="green">
            {valueText}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondary" style={styles.caption}>
        {caption}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...adjustable({
            label,
            value,
            valueText,
            range,
            stepBy: (stepCount) => selectIndex(selectedIndex + stepCount),
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={[layout.untouchable, styles.track]}>
            <Animated.View style={[styles.fill, { width, left: -width }, offsetStyle]} />
            {marks.slice(2).map((mark) => (
              <View key={mark} style={styles.notch} />
            ))}
          </View>
          <Animated.View style={[layout.untouchable, styles.thumb, offsetStyle]} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.marks}>
        <LimitedFontScale>
          {marks.map((mark, index) => (
            <Text
              key={mark}
              variant="caption"
              color="secondary"
              style={[
                styles.mark,
                index === 0 && styles.firstMark,
                index === marks.length - 1 && styles.lastMark,
              ]}
            >
              {mark}
            </Text>
          ))}
        </LimitedFontScale>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  caption: { marginVertical: space.xs },
  target: { height: size.touch, justifyContent: 'center' },
  track: {
    height: 6,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: THUMB / 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  fill: { position: 'absolute', height: 6, backgroundColor: colors.mint },
  notch: { width: 2, backgroundColor: colors.card },
  marks: { flexDirection: 'row' },
  // An end mark spans half an interval and half the thumb, which centres the rest on their notches.
  mark: { flexGrow: 2, flexBasis: 0, textAlign: 'center' },
  firstMark: { flexGrow: 1, flexBasis: THUMB / 2, textAlign: 'left' },
  lastMark: { flexGrow: 1, flexBasis: THUMB / 2, textAlign: 'right' },
  thumb: {
    position: 'absolute',
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
}));
