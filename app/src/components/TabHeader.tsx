import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, icon, trailing }: TabHeaderProps) {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <View style={layout.row}>
          {icon && <Icon icon={icon} size={22} color="green" />}
          <Text role="heading" variant="title" style={layout.shrink}>
            {title}
          </Text>
        </View>
        {!!subtitle && (
          <Text variant="secondary" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
