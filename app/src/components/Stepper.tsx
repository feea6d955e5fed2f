import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tick } from '@/styles/motion';
import { size } from '@/styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is being changed: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  step: number;
  range: Range;
  onChange: (value: number) => void;
  /** The value as it is shown, such as "140 g". */
  text?: string;
  buttonVariant?: 'tint' | 'raised';
  buttonSize?: number;
  style?: StyleProp<ViewStyle>;
  /** In place of the text. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  step,
  range,
  onChange,
  text,
  buttonVariant = 'tint',
  style,
  children,
  buttonSize = children ? size.touch : size.chip,
}: StepperProps) {
  const { t } = useTranslation();
  const stepButton = (direction: 1 | -1) => (
    <IconButton
      icon={direction > 0 ? Plus : Minus}
      label={t(direction > 0 ? 'increase' : 'decrease', { label })}
      variant={buttonVariant}
      size={buttonSize}
      disabled={direction > 0 ? value >= range.max : value <= range.min}
      onPress={() => {
        tick();
        onChange(clamp(roundTo(value + direction * step, 6), range));
      }}
    />
  );

  return (
    <View style={[styles.stepper, style]}>
      {stepButton(-1)}
      {children ?? (
        <View aria-live="polite" style={styles.value}>
          <Text weight="semibold" align="center">
            {text}
          </Text>
        </View>
      )}
      {stepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 60, maxWidth: 110, minHeight: size.touch, justifyContent: 'center' },
});
