import { nutrientsIn } from '../diary/portion';
import { clamp, roundTo, type Range } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { computeMealShare } from '../recognition/mealShare';
import { updateItem, type ReviewEdit } from './edits';
import type { ReviewItem } from './review';

export const MEAL_SHARE_RANGE: Range = { min: 0.05, max: 1 };
export const ITEM_SHARE_RANGE: Range = { min: 0, max: 1 };

/** The items that the meal's share covers: all but the drinks, unless the meal is only drinks. */
function listSharedItems(items: ReviewItem[]) {
  const hasFood = items.some((item) => !item.isDrink && !item.isRemoved);
  return hasFood ? items.filter((item) => !item.isDrink) : items;
}

export const getMealShare = (items: ReviewItem[]) =>
  computeMealShare(
    listSharedItems(items)
      .filter((item) => !item.isRemoved && !item.isCookingOil)
      .map((item) => ({ kcal: nutrientsIn(item).kcal, share: item.share })),
  );

export const setItemShare = (id: string, share: number) =>
  updateItem(id, () => ({ share: clamp(share, ITEM_SHARE_RANGE) }));

const updateSharedItems =
  (changes: Partial<ReviewItem>): ReviewEdit =>
  (review) => {
    const sharedItems = listSharedItems(review.items);
    const items = review.items.map((item) =>
      sharedItems.includes(item) ? { ...item, ...changes } : item,
    );
    return { ...review, items };
  };

export const setMealShare = (share: number) =>
  updateSharedItems({ share: clamp(share, MEAL_SHARE_RANGE) });

export const setItemLeftovers = (id: string, keepsLeftovers: boolean) =>
  updateItem(id, () => ({ keepsLeftovers }));

export const setMealLeftovers = (keepsLeftovers: boolean) => updateSharedItems({ keepsLeftovers });

export const hasMealLeftovers = (items: ReviewItem[]) =>
  listSharedItems(items).some((item) => item.keepsLeftovers);

/** Splits `item` into eaten and leftover grams. Each is 0 or at least the minimum entry weight. */
export function applyShare<Item extends ReviewItem>(item: Item): Item & { leftoverG: number } {
  if (item.share === 0) return { ...item, grams: 0, leftoverG: item.grams };
  const grams = Math.max(GRAMS_RANGE.min, roundTo(item.grams * item.share, 1));
  const leftoverG = roundTo(item.grams - grams, 1);
  return leftoverG < GRAMS_RANGE.min ? { ...item, leftoverG: 0 } : { ...item, grams, leftoverG };
}

/** The nutrients that a served item contributes to the meal's total. */
export const getEatenNutrients = (item: ReviewItem) => nutrientsIn(applyShare(item));
