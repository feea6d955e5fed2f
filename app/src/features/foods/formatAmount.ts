import { computeQuantity, formatCount, getAmount } from '@mesura/core/diary/amounts';
import { isStandardUnit } from '@mesura/core/diary/amountUnits';
import type { Portion } from '@mesura/core/diary/portion';
import { getUnitName } from '@mesura/core/diary/unitNames';
import type { Format } from '@/locales/format';

/** Formats the amount in its own unit: "3 tacos", "1½ cups" or "12 fl oz". */
export function formatAmount(
  portion: Pick<Portion, 'name' | 'grams' | 'unit' | 'unweighed'>,
  format: Format,
): string {
  const amount = getAmount(portion);
  const quantity = computeQuantity(amount);
  const isFraction = !isStandardUnit(amount.unit) && quantity > 0 && quantity % 0.25 === 0;
  const unitName = getUnitName(amount.unit, portion.name, format.language, quantity);
  return `${isFraction ? formatCount(quantity) : format.number(quantity, 2)} ${unitName}`;
}
