import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDrag } from '@/hooks/useDrag';
import { layout } from '@/styles/layout';
import { tick } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { adjustable } from './adjustable';
import { LimitedFontScale, Text } from './Text';

const THUMB = 28;

interface SliderProps {
  label: string;
  value: number;
  /** The value as it is spoken, such as "75%". */
  valueText: string;
  range: Range;
  step: number;
  onChange: (value: number) => void;
  /** Captions spread evenly under the track. */
  marks?: readonly string[];
}

export function Slider({
  label,
  value,
  valueText,
  range,
  step,
  onChange,
  marks = [],
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const touchedAt = useRef(0);
  const [span, travel] = [range.max - range.min, Math.max(1, width - THUMB)];
  const offset = ((clamp(value, range) - range.min) / span) * travel;

  function change(wanted: number) {
    const next = clamp(roundTo(Math.round(wanted / step) * step, 6), range);
    if (next === value) return;
    tick();
    onChange(next);
  }
  // A finger that scrolls the page across the slider must not move it.
  function follow({ dx, dy }: { dx: number; dy: number }, isTap = false) {
    if (!isTap && Math.abs(dx) <= Math.abs(dy)) return;
    change(range.min + ((touchedAt.current + dx - THUMB / 2) / travel) * span);
  }
  const drag = useDrag({
    onStart: (x) => (touchedAt.current = x),
    onMove: follow,
    onEnd: (gesture) => follow(gesture, Math.hypot(gesture.dx, gesture.dy) < 6),
  });

  return (
    <View>
      <View
        {...adjustable({
          label,
          value,
          valueText,
          range,
          stepBy: (steps) => change(value + steps * step),
        })}
        {...drag}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[layout.untouchable, styles.track]}>
          <View style={[styles.fill, { width: offset + THUMB / 2 }]} />
          {marks.slice(2).map((mark) => (
            <View key={mark} style={styles.notch} />
          ))}
        </View>
        <View style={[layout.untouchable, styles.thumb, { left: offset }]} />
      </View>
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
  fill: { position: 'absolute', left: 0, height: 6, backgroundColor: colors.mint },
  notch: { width: 2, backgroundColor: colors.card },
  marks: { flexDirection: 'row' },
  // An end mark spans half an interval and half the thumb, which centres the rest on their notches.
  mark: { flexGrow: 2, flexBasis: 0, textAlign: 'center' },
  firstMark: { flexGrow: 1, flexBasis: THUMB / 2, textAlign: 'left' },
  lastMark: { flexGrow: 1, flexBasis: THUMB / 2, textAlign: 'right' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
}));
