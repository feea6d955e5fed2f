import type { Suggestions } from '@mesura/core/review/corrections';
import { setGrams, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';

interface SuggestionChipsProps {
  item: ReviewItem;
  suggestions: Suggestions;
  onEdit: (edit: ReviewEdit) => void;
}

/** Offers to repeat the user's earlier corrections of this food. */
export function SuggestionChips({
  item,
  suggestions: { grams, food },
  onEdit,
}: SuggestionChipsProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  return (
    <View style={layout.wrap}>
      {grams !== undefined && (
        <Chip
          label={t('suggestion.amount', { amount: format.grams(grams) })}
          tone="green"
          icon={Repeat}
          onPress={() => onEdit(setGrams(item.id, grams))}
        />
      )}
      {food && (
        <Chip
          label={
            food.name === item.name
              ? t('suggestion.nutrients')
              : t('suggestion.food', { name: food.name })
          }
          tone="green"
          icon={Repeat}
          onPress={() => onEdit(swapFood(item.id, food))}
        />
      )}
    </View>
  );
}
