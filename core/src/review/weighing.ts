import type { FoodKind } from '../foodKinds';
import { isWithin, roundTo, sum } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { ReviewItem } from './review';

const DRINK_KINDS: FoodKind[] = ['drink', 'coffee', 'alcohol'];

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

/** Scales the items whose amount is unedited, so that the weighable items sum to `totalG`. */
export function distributeWeight(items: ReviewItem[], totalG: number): WeightDistribution {
  const weighableItems = getWeighableItems(items);
  const editedItems = weighableItems.filter((item) => item.isAmountEdited);
  const scalableItems = weighableItems
    .filter((item) => !item.isAmountEdited)
    .sort((first, second) => first.grams - second.grams);
  const editedG = sumGrams(editedItems);
  const gramsById = new Map(editedItems.map((item) => [item.id, item.grams]));

  let remainingG = roundTo(totalG - editedG, 1);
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
