import { confirmItem, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

interface LowConfidencePromptProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
  onSearch: () => unknown;
}

/** Asks the user to confirm `item` or to swap it for an alternative. */
export function LowConfidencePrompt({ item, onEdit, onSearch }: LowConfidencePromptProps) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { id, alternatives } = item;
  return (
    <View style={styles.container}>
      <View style={layout.wrap}>
        <Tag tone="warning" icon={TriangleAlert} label={t('item.check')} />
        <Text variant="caption" color="secondary" style={layout.shrink}>
          {t(alternatives.length > 0 ? 'item.alternativesPrompt' : 'item.checkPrompt')}
        </Text>
      </View>
      <View style={layout.wrap}>
        {alternatives.map((food) => (
          <Chip
            key={food.name}
            label={food.name}
            tone="warning"
            onPress={() => onEdit(swapFood(id, food))}
            style={styles.chip}
          />
        ))}
        <Chip label={t('item.other')} tone="warning" onPress={onSearch} style={styles.chip} />
        <Chip
          label={t('item.confirm')}
          tone="green"
          icon={Check}
          onPress={() => onEdit(confirmItem(id))}
          style={styles.chip}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    gap: 6,
    marginTop: 6,
    paddingTop: space.md,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  chip: { flexGrow: 1 },
}));
