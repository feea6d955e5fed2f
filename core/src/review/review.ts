import type { ScanFood, ScanItem, ScanReply } from '../contract/scan';
import type { Portion } from '../diary/portion';
import { scaleNutrients } from '../nutrition';
import { DOUBTFUL_BELOW } from '../recognition/limits';

export type NutrientSource = ScanFood['values'] | 'user';

/** The identity and nutrient density of an item, without its amount. */
export type ReviewFood = Omit<Portion, 'grams'> & { nutrientSource: NutrientSource };

export interface ReviewItem extends ReviewFood {
  id: string;
  grams: number;
  /** The user set `grams`, so neither a weighed total nor a fix changes it. */
  isAmountEdited: boolean;
  /** The user set the food, its name or its nutrients, so a fix does not change them. */
  isFoodEdited: boolean;
  /** Soft delete: supports undo, and prevents a fix from adding the item again. */
  isRemoved: boolean;
  isLowConfidence: boolean;
  isCookingOil: boolean;
  alternatives: ReviewFood[];
  /** The food that the scan first reported. Undefined for an item that the user added. */
  recognizedFood?: ReviewFood;
}

/** The editable state of a recognized meal. */
export interface Review {
  items: ReviewItem[];
  suggestedName?: string;
  customName?: string;
  weighedTotalG?: number;
  /** The fraction eaten, in (0, 1]. */
  share: number;
  isShareEdited: boolean;
}

const convertScanFood = ({ values, ...food }: ScanFood): ReviewFood => ({
  ...food,
  nutrientSource: values,
});

export function createItemFromScan(scanItem: ScanItem, id: string): ReviewItem {
  const { name, grams, kind = 'dish', values = 'estimate', catalogueId } = scanItem;
  const per100g = scanItem.per100g ?? scaleNutrients(scanItem, 100 / grams);
  const food = convertScanFood({ name, kind, per100g, values, catalogueId });
  const isCookingOil = scanItem.cookingOil ?? false;
  return {
    ...food,
    id,
    grams,
    isAmountEdited: scanItem.stated ?? false,
    isFoodEdited: false,
    isRemoved: false,
    isLowConfidence: !isCookingOil && scanItem.confidence < DOUBTFUL_BELOW,
    isCookingOil,
    alternatives: (scanItem.alternatives ?? []).map(convertScanFood),
    recognizedFood: food,
  };
}

export const createFoodFromPortion = ({ grams, ...food }: Portion): ReviewFood => ({
  ...food,
  nutrientSource: food.catalogueId ? 'catalogue' : 'user',
});

export const createItemFromPortion = (portion: Portion, id: string): ReviewItem => ({
  ...createFoodFromPortion(portion),
  id,
  grams: portion.grams,
  isAmountEdited: true,
  isFoodEdited: true,
  isRemoved: false,
  isLowConfidence: false,
  isCookingOil: false,
  alternatives: [],
});

export const createReview = (reply: ScanReply, generateId: () => string): Review => ({
  items: reply.items.map((item) => createItemFromScan(item, generateId())),
  suggestedName: reply.mealName,
  share: reply.share ?? 1,
  isShareEdited: false,
});

export const getActiveItems = ({ items }: Review) => items.filter((item) => !item.isRemoved);

/** The scan's other candidates for `item`, including its first guess after a swap. */
export const getSwapOptions = ({ name, recognizedFood, alternatives }: ReviewItem) =>
  [...(recognizedFood ? [recognizedFood] : []), ...alternatives].filter(
    (food) => food.name !== name,
  );
