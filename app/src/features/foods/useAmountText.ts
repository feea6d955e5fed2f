import { measureName } from '@mesura/core/catalogue/measures';
import { findHouseholdAmount, formatCount, type AmountDraft } from '@mesura/core/diary/amounts';
import { listMeasures, type MeasurableFood } from '@mesura/core/diary/measures';
import type { Portion } from '@mesura/core/diary/portion';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** These formatters read the catalogue, so Today must not use them. */
export function useAmountText() {
  const { t } = useTranslation('addFood');
  const format = useFormat();

  /** "1½ cups", or undefined if no household measure matches. */
  function formatMeasure(food: MeasurableFood, { grams, unit }: AmountDraft) {
    const amount = findHouseholdAmount(grams, unit ? [unit] : listMeasures(food));
    if (!amount) return undefined;
    const unitName = measureName(amount.unit.measure, format.language, amount.count);
    return `${formatCount(amount.count)} ${unitName}`;
  }

  /** "1½ cups, 237 g", or "80 g". */
  const formatAmount = (food: MeasurableFood, amount: AmountDraft) =>
    [formatMeasure(food, amount), format.grams(amount.grams)].filter(Boolean).join(', ');

  const formatPortion = (portion: Portion) =>
    portion.unweighed ? t('amount.onePortion') : formatAmount(portion, { grams: portion.grams });

  return { formatMeasure, formatAmount, formatPortion };
}
