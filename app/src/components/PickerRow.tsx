import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import { Text } from './Text';

export interface PickerLabel {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
}

export function PickerRow({ label, hideLabel, children }: PickerLabel & { children: ReactNode }) {
  if (hideLabel) return children;
  return (
    <View style={[layout.wrap, styles.row]}>
      <Text aria-hidden weight="medium">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', minHeight: size.touch },
});
