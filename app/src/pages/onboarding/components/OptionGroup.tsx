import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface OptionGroupProps {
  label: string;
  showLabel?: boolean;
  children: ReactNode;
}

export function OptionGroup({ label, showLabel, children }: OptionGroupProps) {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap: 10 }}>
      {showLabel && (
        <Text variant="secondary" weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}
