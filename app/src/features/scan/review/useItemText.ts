import { measureName } from '@mesura/core/catalogue/measures';
import { formatCount } from '@mesura/core/diary/amounts';
import { findItemCount } from '@mesura/core/review/counts';
import type { ReviewFood, ReviewItem } from '@mesura/core/review/review';
import { getSourceTag } from '@mesura/core/review/sources';
import { useTranslation } from 'react-i18next';
import { useLibraryFood } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';

const joinDetails = (...details: (string | false)[]) => details.filter(Boolean).join(' · ');

/** `catalogueId` supplies the measures for `formatServing` and `formatAmount`. */
export function useItemText(catalogueId?: string | null) {
  const { t } = useTranslation(['review', 'addFood']);
  const format = useFormat();
  const libraryFood = useLibraryFood(catalogueId);

  const formatShare = (share: number) =>
    share === 0 ? t('share.notEaten') : t('share.eaten', { percent: format.percent(share) });

  /** "1 fillet · 140 g", or the weight alone. */
  function formatServing(item: ReviewItem) {
    if (item.unweighed) return t('addFood:amount.onePortion');
    const amount = findItemCount(item, libraryFood);
    return joinDetails(
      !!amount &&
        `${formatCount(amount.count)} ${measureName(amount.unit.measure, format.language, amount.count)}`,
      format.foodWeight(item.grams),
    );
  }

  /** The serving, and the share eaten if the item was not finished. */
  const formatAmount = (item: ReviewItem) =>
    joinDetails(formatServing(item), item.share < 1 && formatShare(item.share));

  /** "USDA · 206 kcal per 100 g". */
  const formatSource = (food: ReviewFood) =>
    joinDetails(
      t(`item.source.${getSourceTag(food)}`),
      !food.unweighed && t('item.kcalPer100g', { kcal: format.kcal(food.per100g.kcal) }),
    );

  return { formatShare, formatServing, formatAmount, formatSource };
}
