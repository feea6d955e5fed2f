import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import { useState } from 'react';
import { View } from 'react-native';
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
  onChange,
}: RulerProps) {
  const [width, setWidth] = useState(0);
  const toIndex = (amount: number) => Math.round(amount / step);
  const toValue = (index: number) => clamp(roundTo(index * step, 6), range);
  const indexRange = { min: toIndex(range.min), max: toIndex(range.max) };

  function selectIndex(index: number) {
    tick();
    onChange(toValue(index));
  }
  const { position, panHandlers } = useRulerDrag(toIndex(value), indexRange, selectIndex);

  return (
    <View
      {...adjustable({
        label,
        value,
        valueText,
        range,
        stepBy: (stepCount) => selectIndex(toIndex(value) + stepCount),
      })}
      {...panHandlers}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: RULER_HEIGHT }}
    >
      <RulerScale
        width={width}
        position={position}
        indexRange={indexRange}
        ticksPerLabel={ticksPerLabel}
        formatIndex={(index) => formatLabel(toValue(index))}
      />
    </View>
  );
}
