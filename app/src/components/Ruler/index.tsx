import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { tick } from '@/styles/motion';
import { adjustable } from '../adjustable';
import { RULER_HEIGHT, RulerScale } from './RulerScale';
import { useRulerDrag } from './useRulerDrag';

export interface RulerProps {
  label: string;
  value: number;
  /** The accessibility value, such as "85.0 kg". */
  valueText: string;
  range: Range;
  /** The difference in value between adjacent ticks. */
  step: number;
  ticksPerLabel?: number;
  formatLabel?: (value: number) => string;
  /** Called once per drag, on release. */
  onChange: (value: number) => void;
}

/** A horizontal scale that is dragged under a fixed needle. */
export function Ruler({
  label,
  value,
  valueText,
  range,
  step,
  ticksPerLabel = 10,
  formatLabel = String,
  movingIndex,
  onChange,
}: RulerProps & { movingIndex: SharedValue<number | null> }) {
  const [width, setWidth] = useState(0);
  const toIndex = (amount: number) => Math.round(amount / step);
  const toValue = (index: number) => clamp(roundTo(index * step, 6), range);
  const indexRange = { min: toIndex(range.min), max: toIndex(range.max) };
  const selectedIndex = toIndex(value);
  const { pan, position } = useRulerDrag({
    index: selectedIndex,
    indexRange,
    movingIndex,
    onRelease: (index) => onChange(toValue(index)),
  });

  function stepValue(stepCount: number) {
    tick();
    onChange(toValue(selectedIndex + stepCount));
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...adjustable({
          label,
          value,
          valueText,
          range,
          stepBy: stepValue,
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: RULER_HEIGHT }}
      >
        <RulerScale
          width={width}
          position={position}
          selectedIndex={selectedIndex}
          indexRange={indexRange}
          ticksPerLabel={ticksPerLabel}
          formatIndex={(index) => formatLabel(toValue(index))}
        />
      </View>
    </GestureDetector>
  );
}
