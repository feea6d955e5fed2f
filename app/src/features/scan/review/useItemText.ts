import { isHouseholdUnit, listStandardUnits } from '@mesura/core/diary/amountUnits';
import { chooseItemUnit, getItemMeasures } from '@mesura/core/review/itemUnits';
import type { ReviewFood, ReviewItem } from '@mesura/core/review/review';
import { getSourceTag } from '@mesura/core/review/sources';
import { GRAMS_PER_OUNCE } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { formatAmount as formatPortionAmount } from '@/features/foods/formatAmount';
import { useLibraryFood } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';

const DENSITY_BASIS_GRAMS = { metric: 100, imperial: GRAMS_PER_OUNCE };

const joinDetails = (...details: (string | false)[]) => details.filter(Boolean).join(' · ');

/** `catalogueId` supplies the measures for `formatServing` and `formatAmount`. */
export function useItemText(catalogueId?: string | null) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const libraryFood = useLibraryFood(catalogueId);

  const formatShare = (share: number) =>
    share === 0 ? t('share.notEaten') : t('share.eaten', { percent: format.percent(share) });

  /** "1 fillet · 140 g", or the weight alone. */
  function formatServing(item: ReviewItem) {
    const unit = chooseItemUnit(item, format.units, libraryFood);
    const [standardUnit] = listStandardUnits(
      getItemMeasures(item, libraryFood).isLiquid,
      format.units,
    );
    return joinDetails(
      formatPortionAmount({ ...item, unit }, format),
      isHouseholdUnit(unit) && formatPortionAmount({ ...item, unit: standardUnit }, format),
    );
  }

  /** The serving, and the share eaten if the item was not finished. */
  const formatAmount = (item: ReviewItem) =>
    joinDetails(formatServing(item), item.share < 1 && formatShare(item.share));

  const formatEnergyDensity = ({ per100g }: ReviewFood) =>
    t(`item.energyDensity.${format.units}`, {
      kcal: format.kcal((per100g.kcal * DENSITY_BASIS_GRAMS[format.units]) / 100),
    });

  /** "USDA · 206 kcal per 100 g". */
  const formatSource = (food: ReviewFood) =>
    joinDetails(
      t(`item.source.${getSourceTag(food)}`),
      !food.unweighed && formatEnergyDensity(food),
    );

  return { formatShare, formatServing, formatAmount, formatSource };
}
