import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { space } from '@/styles/tokens';
import { FieldError } from '../FieldError';
import { Stepper } from '../Stepper';
import { Ruler, type RulerProps } from '.';

interface RulerFieldLayoutProps extends RulerProps {
  error: string | null;
  /** Returns one or more RulerInputs. */
  children: (movingIndex: SharedValue<number | null>) => ReactNode;
}

export function RulerFieldLayout({ error, children, ...rulerProps }: RulerFieldLayoutProps) {
  const { label, value, step, range, onChange } = rulerProps;
  const movingIndex = useSharedValue<number | null>(null);
  return (
    <View style={styles.field}>
      <Stepper label={label} value={value} step={step} range={range} onChange={onChange}>
        <View style={styles.inputs}>{children(movingIndex)}</View>
      </Stepper>
      <FieldError message={error} align="center" />
      <View style={styles.ruler}>
        <Ruler {...rulerProps} movingIndex={movingIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  inputs: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  // Extends the scale across the padding of the card or sheet that contains it.
  ruler: { marginHorizontal: -space.lg },
});
