import { removeItem, updateItem, type ReviewEdit } from './edits';
import { createItemFromPortion, type ReviewItem } from './review';

export const oilLevels = ['none', 'light', 'regular', 'heavy'] as const;
export type OilLevel = (typeof oilLevels)[number];

/** Approximately one teaspoon, one tablespoon and two tablespoons. */
export const OIL_GRAMS: Record<OilLevel, number> = { none: 0, light: 5, regular: 14, heavy: 28 };
/** USDA's values for vegetable oils. */
const OIL_PER_100G = { kcal: 884, proteinG: 0, carbsG: 0, fatG: 100 };

type OilIdentity = Pick<ReviewItem, 'id' | 'name'>;

/** Returns the level nearest to `grams`. Only 0 g maps to `none`. */
export function getOilLevel(grams: number): OilLevel {
  if (grams === 0) return 'none';
  if (grams < (OIL_GRAMS.light + OIL_GRAMS.regular) / 2) return 'light';
  return grams < (OIL_GRAMS.regular + OIL_GRAMS.heavy) / 2 ? 'regular' : 'heavy';
}

function createOilItem({ id, name }: OilIdentity): ReviewItem {
  const portion = { name, kind: 'fat', grams: OIL_GRAMS.light, per100g: OIL_PER_100G } as const;
  return { ...createItemFromPortion(portion, id), isCookingOil: true };
}

/** Sets the amount of the meal's single cooking oil item, creating it as `newOil` if absent. */
export const setOilLevel =
  (level: OilLevel, newOil: OilIdentity): ReviewEdit =>
  (review) => {
    const existingOil = review.items.find((item) => item.isCookingOil);
    const oil = existingOil ?? createOilItem(newOil);
    const reviewWithOil = existingOil ? review : { ...review, items: [...review.items, oil] };
    if (level === 'none') return removeItem(oil.id)(reviewWithOil);
    const changes = { grams: OIL_GRAMS[level], isAmountEdited: true, isRemoved: false };
    return updateItem(oil.id, () => changes)(reviewWithOil);
  };
