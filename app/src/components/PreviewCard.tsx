import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { Text } from './Text';

interface PreviewCardProps {
  title: string;
  onSeeAll: () => void;
  children: ReactNode;
}

/** A titled card for the first rows of a longer list. */
export function PreviewCard({ title, onSeeAll, children }: PreviewCardProps) {
  const { t } = useTranslation();
  return (
    <Card padding={0} style={styles.card}>
      <View style={[layout.spread, styles.header]}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Button label={t('seeAll')} variant="text" size="small" onPress={onSeeAll} />
      </View>
      <ListGroup plain>{children}</ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  title: { ...layout.shrink, paddingVertical: space.sm },
  header: { minHeight: size.touch, marginRight: -space.sm },
});
