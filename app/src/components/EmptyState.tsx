import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      {icon && <IconTile icon={icon} tone={tone} size={48} />}
      <View style={styles.words}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" color="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size="medium" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, padding: space.lg },
  words: { alignSelf: 'stretch', gap: space.xs },
});
