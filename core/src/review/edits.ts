import { UNWEIGHED_GRAMS, type Portion } from '../diary/portion';
import { clamp, type Range } from '../numbers';
import { macros } from '../nutrition';
import { createItemFromPortion, type Review, type ReviewFood, type ReviewItem } from './review';

/** A pure update of a review. */
export type ReviewEdit = (review: Review) => Review;

export const SHARE_RANGE: Range = { min: 0.05, max: 1 };
const MIN_OIL_FAT_PER_100G = 95;

export const updateItem =
  (id: string, getChanges: (item: ReviewItem) => Partial<ReviewItem>): ReviewEdit =>
  (review) => ({
    ...review,
    items: review.items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item)),
  });

const updateMeal =
  (changes: Partial<Review>): ReviewEdit =>
  (review) => ({ ...review, ...changes });

export const setGrams = (id: string, grams: number) =>
  updateItem(id, () => ({ grams, isAmountEdited: true }));
export const removeItem = (id: string) => updateItem(id, () => ({ isRemoved: true }));
export const restoreItem = (id: string) => updateItem(id, () => ({ isRemoved: false }));
export const confirmItem = (id: string) => updateItem(id, () => ({ isLowConfidence: false }));

/** Replaces the item's food and keeps its grams, unless `food` is an unweighed portion. */
export const swapFood = (id: string, food: ReviewFood) =>
  updateItem(id, (item) => ({
    name: food.name,
    kind: food.kind,
    per100g: food.per100g,
    nutrientSource: food.nutrientSource,
    // Listed explicitly, so that a field missing from `food` clears the previous value.
    catalogueId: food.catalogueId,
    foodId: food.foodId,
    barcode: food.barcode,
    servingG: food.servingG,
    unweighed: food.unweighed,
    grams: food.unweighed ? UNWEIGHED_GRAMS : item.grams,
    isFoodEdited: true,
    isLowConfidence: false,
  }));

/** Applies the item form. Values equal to the current ones do not count as an edit. */
export const setItemDetails = (id: string, { name, per100g }: Pick<Portion, 'name' | 'per100g'>) =>
  updateItem(id, (item) => {
    const hasNewNutrients = (['kcal', ...macros] as const).some(
      (nutrient) => per100g[nutrient] !== item.per100g[nutrient],
    );
    return {
      name,
      per100g,
      nutrientSource: hasNewNutrients ? 'user' : item.nutrientSource,
      isFoodEdited: item.isFoodEdited || hasNewNutrients || name !== item.name,
      isLowConfidence: false,
    };
  });

export const isOil = ({ per100g, unweighed }: Portion) =>
  !unweighed && (per100g.fatG ?? 0) >= MIN_OIL_FAT_PER_100G;

/** Appends `portions`. An added oil replaces the estimated cooking oil, to avoid counting it twice. */
export const addItems =
  (portions: Portion[], generateId: () => string): ReviewEdit =>
  (review) => {
    const includesOil = portions.some(isOil);
    const existingItems = review.items.map((item) =>
      includesOil && item.isCookingOil && !item.isAmountEdited
        ? { ...item, isRemoved: true }
        : item,
    );
    const addedItems = portions.map((portion) => createItemFromPortion(portion, generateId()));
    return { ...review, items: [...existingItems, ...addedItems] };
  };

export const setWeighedTotal = (weighedTotalG: number | undefined) => updateMeal({ weighedTotalG });
export const setShare = (share: number) =>
  updateMeal({ share: clamp(share, SHARE_RANGE), isShareEdited: true });
export const setMealName = (name: string) => updateMeal({ customName: name.trim() || undefined });
