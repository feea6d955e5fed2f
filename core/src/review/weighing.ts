import type { FoodKind } from '../foodKinds';
import { isWithin, roundTo, sum } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { ReviewItem } from './review';

const DRINK_KINDS: FoodKind[] = ['drink', 'coffee', 'alcohol'];
/** When every food's amount is edited, the oil may grow to this multiple of its estimate. */
const MAX_OIL_FACTOR = 2;

export type WeightDistribution =
  | { ok: true; gramsById: Map<string, number> }
  /** The total is unreachable given the edited amounts, which sum to `editedG`. */
  | { ok: false; editedG: number };

export const sumGrams = (items: ReviewItem[]) =>
  roundTo(sum(items.map((item) => (item.unweighed ? 0 : item.grams))), 1);

/** The items that a weighed total covers. Drinks are excluded unless the meal is only drinks. */
function getWeighableItems(items: ReviewItem[]) {
  const itemsWithWeight = items.filter((item) => !item.unweighed);
  const solidItems = itemsWithWeight.filter((item) => !DRINK_KINDS.includes(item.kind));
  return solidItems.some((item) => !item.isCookingOil) ? solidItems : itemsWithWeight;
}

/**
 * Estimated cooking oil scales with the whole meal. Otherwise it would absorb the difference
 * between the edited foods and `totalG`, at 9 kcal a gram.
 */
function scaleCookingOil(items: ReviewItem[], totalG: number): ReviewItem[] {
  const oil = items.find((item) => item.isCookingOil && !item.isAmountEdited);
  const foods = items.filter((item) => item !== oil);
  if (!oil || foods.length === 0) return [];
  const grams = foods.every((item) => item.isAmountEdited)
    ? Math.min(roundTo(totalG - sumGrams(foods), 1), oil.grams * MAX_OIL_FACTOR)
    : Math.round((oil.grams * totalG) / sumGrams(items));
  return [{ ...oil, grams: Math.max(GRAMS_RANGE.min, grams) }];
}

/** Scales the items whose amount is unedited, so that the weighable items sum to `totalG`. */
export function distributeWeight(items: ReviewItem[], totalG: number): WeightDistribution {
  const weighableItems = getWeighableItems(items);
  const editedItems = weighableItems.filter((item) => item.isAmountEdited);
  const fixedItems = [...editedItems, ...scaleCookingOil(weighableItems, totalG)];
  const gramsById = new Map(fixedItems.map((item) => [item.id, item.grams]));
  const scalableItems = weighableItems
    .filter((item) => !gramsById.has(item.id))
    .sort((first, second) => first.grams - second.grams);
  const editedG = sumGrams(editedItems);

  let remainingG = roundTo(totalG - sumGrams(fixedItems), 1);
  const scaleFactor = remainingG / sumGrams(scalableItems);
  for (const item of scalableItems) {
    const scaledG = Math.max(GRAMS_RANGE.min, Math.round(item.grams * scaleFactor));
    // The heaviest item is last and absorbs the rounding error.
    const grams = item === scalableItems.at(-1) ? remainingG : scaledG;
    gramsById.set(item.id, grams);
    remainingG = roundTo(remainingG - grams, 1);
  }

  const areAmountsValid = [...gramsById.values()].every((grams) => isWithin(grams, GRAMS_RANGE));
  return remainingG === 0 && areAmountsValid ? { ok: true, gramsById } : { ok: false, editedG };
}
