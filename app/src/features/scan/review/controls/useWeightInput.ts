import { getQuantityRule } from '@mesura/core/diary/amounts';
import { GRAM, OUNCE } from '@mesura/core/diary/amountUnits';
import { roundTo } from '@mesura/core/numbers';
import { FOOD_WEIGHT_UNITS } from '@mesura/core/units';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';

/** A number input that is typed in the user's units and read in grams. */
export function useWeightInput(initialGrams: number | undefined) {
  const { units } = useFormat();
  const gramsPerUnit = FOOD_WEIGHT_UNITS[units].grams;
  const input = useNumberInput(
    initialGrams ? initialGrams / gramsPerUnit : null,
    getQuantityRule(units === 'metric' ? GRAM : OUNCE),
  );
  return {
    ...input,
    grams: input.value === null ? undefined : roundTo(input.value * gramsPerUnit, 1),
  };
}
