import { nutrientsIn } from '@mesura/core/diary/portion';
import type { Suggestions } from '@mesura/core/review/corrections';
import {
  confirmItem,
  removeItem,
  setGrams,
  swapFood,
  type ReviewEdit,
} from '@mesura/core/review/edits';
import { createFoodFromPortion, type ReviewItem } from '@mesura/core/review/review';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { AmountStepper } from '@/components/food/AmountStepper';
import { KcalText } from '@/components/food/KcalText';
import { Icon } from '@/components/Icon';
import { MacroLine } from '@/components/MacroLine';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { ItemSheet } from './ItemSheet';
import { SuggestionChips } from './SuggestionChips';
import { SwipeToRemove } from './SwipeToRemove';

interface ItemCardProps {
  item: ReviewItem;
  suggestions?: Suggestions;
  onEdit: (edit: ReviewEdit) => void;
}

export function ItemCard({ item, suggestions, onEdit }: ItemCardProps) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const pickFoods = usePickFoods();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { id, name, alternatives, nutrientSource } = item;
  const nutrients = nutrientsIn(item);

  async function swapFromSearch() {
    const [portion] = await pickFoods({ single: true });
    if (portion) onEdit(swapFood(id, createFoodFromPortion(portion)));
  }

  return (
    <SwipeToRemove onRemove={() => onEdit(removeItem(id))}>
      <Card
        role="group"
        aria-label={name}
        padding={0}
        style={[styles.card, item.isLowConfidence && styles.flaggedCard]}
      >
        <Touchable
          accessibilityHint={t('item.editHint')}
          onPress={() => setSheetOpen(true)}
          style={styles.titleRow}
        >
          <View style={[layout.fill, layout.wrap]}>
            <Text weight="semibold" style={layout.shrink}>
              {name}
            </Text>
            <Tag
              label={t(`item.source.${nutrientSource}`)}
              tone={nutrientSource === 'catalogue' ? 'green' : 'neutral'}
            />
          </View>
          <KcalText kcal={nutrients.kcal} variant="body" />
          <Icon icon={ChevronRight} size={16} color="secondary" />
        </Touchable>
        <View style={styles.amountRow}>
          <View style={layout.fill}>
            <MacroLine nutrients={nutrients} />
          </View>
          {!item.unweighed && (
            <AmountStepper
              food={item}
              grams={item.grams}
              onChange={(grams) => onEdit(setGrams(id, grams))}
            />
          )}
        </View>
        {suggestions && <SuggestionChips item={item} suggestions={suggestions} onEdit={onEdit} />}
        {item.isLowConfidence && (
          <>
            <View style={layout.wrap}>
              <Tag tone="warning" icon={TriangleAlert} label={t('item.check')} />
              <Text variant="caption" color="secondary">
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
                />
              ))}
              <Chip label={t('item.other')} tone="warning" onPress={swapFromSearch} />
              <Chip
                label={t('item.confirm')}
                tone="green"
                icon={Check}
                onPress={() => onEdit(confirmItem(id))}
              />
            </View>
          </>
        )}
      </Card>
      {isSheetOpen && (
        <ItemSheet
          item={item}
          onEdit={onEdit}
          onSearch={swapFromSearch}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </SwipeToRemove>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  card: { paddingLeft: 14, paddingRight: 10, paddingBottom: 6 },
  flaggedCard: { boxShadow: `0 0 0 1.5px ${tones.warning.fill}` },
  titleRow: { ...layout.row, gap: space.xs, minHeight: size.touch, paddingTop: 6 },
  amountRow: { ...layout.row, minHeight: size.chip, marginTop: -space.xs },
}));
