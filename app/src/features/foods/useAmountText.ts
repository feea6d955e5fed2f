import { measureName } from '@mesura/core/catalogue/measures';
import { findHouseholdAmount, formatCount, type AmountDraft } from '@mesura/core/diary/amounts';
import { listMeasures, type MeasurableFood } from '@mesura/core/diary/measures';
import type { Portion } from '@mesura/core/diary/portion';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useLibraryFood } from './hooks';

/** Formats amounts of `food`. It opens the food library, so Today must not use it. */
export function useAmountText(food?: MeasurableFood) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const libraryFood = useLibraryFood(food?.catalogueId);
  const measures = food ? listMeasures(food, libraryFood) : [];

  /** "1½ cups", or undefined if no household measure matches. */
  function formatMeasure({ grams, unit }: AmountDraft) {
    const amount = findHouseholdAmount(grams, unit ? [unit] : measures);
    if (!amount) return undefined;
    const unitName = measureName(amount.unit.measure, format.language, amount.count);
    return `${formatCount(amount.count)} ${unitName}`;
  }

  /** "1½ cups, 237 g", or "80 g". */
  const formatAmount = (amount: AmountDraft) =>
    [formatMeasure(amount), format.grams(amount.grams)].filter(Boolean).join(', ');

  const formatPortion = (portion: Portion) =>
    portion.unweighed ? t('amount.onePortion') : formatAmount({ grams: portion.grams });

  return { measures, formatMeasure, formatAmount, formatPortion };
}
