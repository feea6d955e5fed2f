import type { AmountUnit } from '../diary/amountUnits';
import { UNWEIGHED_GRAMS, type Portion } from '../diary/portion';
import { macros } from '../nutrition';
import { buildNameKey, isDrinkKind } from '../recognition/mealItem';
import { createItemFromPortion, type Review, type ReviewFood, type ReviewItem } from './review';

/** A pure update of a review. */
export type ReviewEdit = (review: Review) => Review;

export const updateItem =
  (id: string, getChanges: (item: ReviewItem) => Partial<ReviewItem>): ReviewEdit =>
  (review) => ({
    ...review,
    items: review.items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item)),
  });

export const setGrams = (id: string, grams: number) =>
  updateItem(id, () => ({ grams, amountSource: 'user' }));
export const setUnit = (id: string, unit: AmountUnit) => updateItem(id, () => ({ unit }));
export const removeItem = (id: string) => updateItem(id, () => ({ isRemoved: true }));
export const restoreItem = (id: string) => updateItem(id, () => ({ isRemoved: false }));
export const confirmItem = (id: string) => updateItem(id, () => ({ isFlagged: false }));

/** Lists every field, so that one missing from `food` clears the item's previous value. */
export const pickFoodFields = (food: ReviewFood) =>
  ({
    name: food.name,
    kind: food.kind,
    per100g: food.per100g,
    nutrientSource: food.nutrientSource,
    catalogueId: food.catalogueId,
    foodId: food.foodId,
    barcode: food.barcode,
    servingG: food.servingG,
    unweighed: food.unweighed,
    unit: food.unit,
    scanUnit: food.scanUnit,
    inedibleRatio: food.inedibleRatio,
    addedFatRatio: food.addedFatRatio,
  }) satisfies Record<keyof ReviewFood, unknown>;

/** Replaces the item's food and keeps its grams, unless `food` is an unweighed portion. */
export const swapFood = (id: string, food: ReviewFood) =>
  updateItem(id, (item) => ({
    ...pickFoodFields(food),
    grams: food.unweighed ? UNWEIGHED_GRAMS : item.grams,
    unit: undefined,
    isDrink: item.isDrink || isDrinkKind(food.kind),
    isFoodEdited: true,
    isFlagged: false,
  }));

/** Applies the item form. Values equal to the current ones do not count as an edit. */
export const setItemDetails = (id: string, { name, per100g }: Pick<Portion, 'name' | 'per100g'>) =>
  updateItem(id, (item) => {
    const hasNewNutrients = (['kcal', ...macros] as const).some(
      (nutrient) => per100g[nutrient] !== item.per100g[nutrient],
    );
    // The catalogue's values are only an estimate of a food with another name.
    const isOtherFood = buildNameKey(name) !== buildNameKey(item.name);
    const nutrientSource = item.nutrientSource === 'user' ? 'user' : 'estimate';
    return {
      name,
      ...(isOtherFood && { nutrientSource, catalogueId: undefined }),
      ...(hasNewNutrients && { per100g, nutrientSource: 'user', barcode: undefined }),
      isFoodEdited: item.isFoodEdited || hasNewNutrients || name !== item.name,
      isFlagged: false,
    };
  });

export const addItems =
  (portions: Portion[], generateId: () => string): ReviewEdit =>
  (review) => {
    const addedItems = portions.map((portion) => createItemFromPortion(portion, generateId()));
    return { ...review, items: [...review.items, ...addedItems] };
  };

export const setMealName =
  (name: string): ReviewEdit =>
  (review) => ({ ...review, customName: name.trim() || undefined });
