import type { ReviewEdit } from '@mesura/core/review/edits';
import { dismissFix, undoFix } from '@mesura/core/review/fix';
import type { FixChange } from '@mesura/core/review/review';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { FixChangeRow } from './FixChangeRow';

interface FixChangesCardProps {
  changes: FixChange[];
  onEdit: (edit: ReviewEdit) => void;
}

/** Lists what the last fix changed, and offers to undo it. */
export function FixChangesCard({ changes, onEdit }: FixChangesCardProps) {
  const { t } = useTranslation(['review', 'common']);
  const title = t('fix.applied');
  useAnnouncement(title);
  return (
    <Card role="group" aria-label={title} padding={14} gap={space.sm}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <View style={layout.row}>
          <Button
            label={t('common:undo')}
            variant="text"
            size="small"
            onPress={() => onEdit(undoFix)}
          />
          <Button
            label={t('fix.dismiss')}
            variant="text"
            size="small"
            onPress={() => onEdit(dismissFix)}
          />
        </View>
      </View>
      {changes.map((change) => (
        <FixChangeRow key={change.id} change={change} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the buttons' touch padding.
  header: {
    ...layout.wrap,
    justifyContent: 'space-between',
    marginVertical: -space.sm,
    marginRight: -space.sm,
  },
});
