import { confirmItem, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewFood, ReviewItem } from '@mesura/core/review/review';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';

interface FoodSuggestionsProps {
  item: ReviewItem;
  /** The food that the user chose the last time that this one was recognized. */
  usualFood?: ReviewFood;
  onEdit: (edit: ReviewEdit) => void;
}

/** One-tap swaps: the user's earlier correction, and the alternatives of a flagged item. */
export function FoodSuggestions({ item, usualFood, onEdit }: FoodSuggestionsProps) {
  const { t } = useTranslation('review');
  const isLargeText = useIsLargeText();
  const { id, name, isFlagged, alternatives } = item;
  if (!isFlagged && !usualFood) return null;

  return (
    <View>
      {isFlagged && (
        <View style={isLargeText ? layout.wrap : layout.spread}>
          <Text
            variant="secondary"
            color="secondary"
            style={isLargeText ? layout.fullRow : layout.fill}
          >
            {t(alternatives.length > 0 ? 'item.alternativesPrompt' : 'item.checkPrompt')}
          </Text>
          <Chip
            label={t('item.confirm')}
            tone="green"
            icon={Check}
            onPress={() => onEdit(confirmItem(id))}
          />
        </View>
      )}
      <View style={layout.wrap}>
        {usualFood && (
          <Chip
            label={
              usualFood.name === name
                ? t('suggestion.nutrients')
                : t('suggestion.food', { name: usualFood.name })
            }
            tone="green"
            icon={Repeat}
            onPress={() => onEdit(swapFood(id, usualFood))}
          />
        )}
        {isFlagged &&
          alternatives.map((food) => (
            <Chip
              key={food.name}
              label={food.name}
              tone="warning"
              onPress={() => onEdit(swapFood(id, food))}
            />
          ))}
      </View>
    </View>
  );
}
