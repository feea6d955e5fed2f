import type { Suggestions } from '@mesura/core/review/corrections';
import { removeItem, setGrams, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import { createFoodFromPortion, type ReviewItem } from '@mesura/core/review/review';
import { getEatenNutrients } from '@mesura/core/review/shares';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import { PortionCard } from '@/features/diary/components/PortionCard';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { makeStyles } from '@/styles/theme';
import { ItemSheet } from './ItemSheet';
import { LowConfidencePrompt } from './LowConfidencePrompt';
import { ShareTag } from './ShareTag';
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
  const { id, isFlagged, nutrientSource } = item;

  async function swapFromSearch() {
    const [portion] = await pickFoods({ single: true });
    if (portion) onEdit(swapFood(id, createFoodFromPortion(portion)));
  }

  return (
    <SwipeToRemove onRemove={() => onEdit(removeItem(id))}>
      <PortionCard
        portion={item}
        nutrients={getEatenNutrients(item)}
        badge={
          <>
            <Tag
              label={t(`item.source.${nutrientSource}`)}
              tone={nutrientSource === 'catalogue' ? 'green' : 'neutral'}
            />
            <ShareTag share={item.share} />
          </>
        }
        editHint={t('item.editHint')}
        onEdit={() => setSheetOpen(true)}
        onGramsChange={(grams) => onEdit(setGrams(id, grams))}
        style={isFlagged && styles.flaggedCard}
      >
        {suggestions && <SuggestionChips item={item} suggestions={suggestions} onEdit={onEdit} />}
        {isFlagged && <LowConfidencePrompt item={item} onEdit={onEdit} onSearch={swapFromSearch} />}
      </PortionCard>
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
  flaggedCard: { boxShadow: `0 0 0 1.5px ${tones.warning.fill}` },
}));
