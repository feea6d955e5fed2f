import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface PreviewCardProps {
  title: string;
  /** Opens the full list. */
  action: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A titled card that previews a longer list. */
export function PreviewCard({ title, action, children }: PreviewCardProps) {
  return (
    <Card padding={0} style={styles.card}>
      <View style={[layout.spread, styles.header]}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Button {...action} variant="text" size="small" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  title: { ...layout.shrink, paddingVertical: space.sm },
  header: { minHeight: size.touch, marginRight: -space.sm },
});
