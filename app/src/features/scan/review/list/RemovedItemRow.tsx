import { restoreItem, type ReviewEdit } from '@mesura/core/review/edits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { FOOD_ROW_HEIGHT } from './FoodRow';

interface RemovedItemRowProps {
  id: string;
  name: string;
  onEdit: (edit: ReviewEdit) => void;
}

export function RemovedItemRow({ id, name, onEdit }: RemovedItemRowProps) {
  const { t } = useTranslation(['review', 'common']);
  const message = t('item.removed', { name });
  useAnnouncement(message);
  return (
    <View role="group" aria-label={message} style={[layout.row, useStyles().row]}>
      <Text variant="secondary" color="secondary" style={layout.fill}>
        {message}
      </Text>
      <Button label={t('common:undo')} variant="text" onPress={() => onEdit(restoreItem(id))} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: FOOD_ROW_HEIGHT, borderTopWidth: 1, borderColor: colors.line },
}));
