import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/styles/motion';
import { size } from '@/styles/tokens';
import { IconButton } from './IconButton';
import { LimitedFontScale, Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is being changed: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  step: number;
  range: Range;
  onChange: (value: number) => void;
  /** The value as it is shown, such as "140 g". */
  text?: string;
  caption?: string;
  /** Reserves room for a long `caption`, so that the buttons do not move when it appears. */
  minValueWidth?: number;
  /** Makes the value a button, to type it. */
  onPressValue?: () => void;
  /** In place of the text and its caption. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  step,
  range,
  onChange,
  text,
  caption,
  minValueWidth = 60,
  onPressValue,
  children,
}: StepperProps) {
  const { t } = useTranslation();
  const valueStyle = [styles.value, { minWidth: minValueWidth }];
  const stepButton = (direction: 1 | -1) => (
    <IconButton
      icon={direction > 0 ? Plus : Minus}
      label={t(direction > 0 ? 'increase' : 'decrease', { label })}
      variant="tint"
      size={children ? size.touch : size.chip}
      disabled={direction > 0 ? value >= range.max : value <= range.min}
      onPress={() => {
        tick();
        onChange(clamp(roundTo(value + direction * step, 6), range));
      }}
    />
  );
  const reading = (
    <>
      <Text weight="semibold" align="center">
        {text}
      </Text>
      {!!caption && (
        <LimitedFontScale>
          <Text variant="caption" color="secondary" align="center">
            {caption}
          </Text>
        </LimitedFontScale>
      )}
    </>
  );

  return (
    <View style={styles.stepper}>
      {stepButton(-1)}
      {children ??
        (onPressValue ? (
          <Touchable aria-label={`${label}: ${text}`} onPress={onPressValue} style={valueStyle}>
            {reading}
          </Touchable>
        ) : (
          <View aria-live="polite" style={valueStyle}>
            {reading}
          </View>
        ))}
      {stepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { maxWidth: 110, minHeight: size.touch, justifyContent: 'center' },
});
