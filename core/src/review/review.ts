import type { HouseholdMeasure } from '../catalogue/measures';
import type { ScanFood, ScanItem, ScanReply } from '../contract/scan';
import { isDrinkPortion } from '../diary/measures';
import type { Portion } from '../diary/portion';
import type { MarkedPortion } from '../diary/searchResult';
import { scaleNutrients } from '../nutrition';
import { DOUBTFUL_BELOW } from '../recognition/limits';
import { limitFlags } from './flags';

export type NutrientSource = ScanFood['values'] | 'user';

/** The identity and composition of an item. No field depends on its amount. */
export interface ReviewFood extends Omit<Portion, 'grams'> {
  nutrientSource: NutrientSource;
  /** The measure in which the scan counted the food. */
  scanUnit?: HouseholdMeasure;
  /** Grams of bone, peel or shell per edible gram. */
  inedibleRatio?: number;
  /** Grams of cooking fat per gram, which `per100g` includes. */
  addedFatRatio?: number;
}

export interface ReviewItem extends ReviewFood {
  id: string;
  /** The edible weight as served, before a weighed total is applied. */
  grams: number;
  /** `fix` is the model's estimate after a fix such as "less rice". A weighing scales only `scan`. */
  amountSource: 'scan' | 'fix' | 'user';
  /** The fraction eaten, in [0, 1]. */
  share: number;
  /** The user asked for the uneaten part to be offered in Quick add. */
  keepsLeftovers?: boolean;
  point?: ScanItem['point'];
  isDrink: boolean;
  /** The user set the food, its name or its nutrients in the editor. */
  isFoodEdited: boolean;
  /** Soft delete, which supports undo. */
  isRemoved: boolean;
  isFlagged: boolean;
  isCookingOil: boolean;
  /** How much of the cooking oil item is on this food, relative to the other foods. */
  oilWeight?: number;
  /** A fix set the share of this cooking oil item, so it no longer follows the foods. */
  hasOwnShare?: boolean;
  alternatives: ReviewFood[];
  /** The food that the scan first reported. Undefined for an item that was added later. */
  recognizedFood?: ReviewFood;
}

export interface Weighing {
  /** The food alone. */
  totalG: number;
  /** The plate's weight, if the scale's reading included it. */
  tareG?: number;
  /** The items on the plate when its weight was entered. */
  plateIds: string[];
  /** Whether an added or removed item was on the scale, by item id, as the user answered. */
  answers: Record<string, boolean>;
}

export type ItemSnapshot = Pick<ReviewItem, 'name' | 'grams' | 'share' | 'unweighed'> & {
  /** The calories eaten. */
  kcal: number;
};

/** What a fix did to one item. An addition has no `before`, and a removal has no `after`. */
export interface FixChange {
  id: string;
  before?: ItemSnapshot;
  after?: ItemSnapshot;
}

export interface AppliedFix {
  changes: FixChange[];
  /** The earlier state of the changed items. */
  previousItems: ReviewItem[];
  previousName?: string;
}

/** The editable state of a recognized meal. It survives a round trip through JSON. */
export interface Review {
  items: ReviewItem[];
  suggestedName?: string;
  customName?: string;
  /** The reading of a kitchen scale in the photo. It has no effect until the user accepts it. */
  scaleG?: number;
  weighing?: Weighing;
  lastFix?: AppliedFix;
}

/** Converts `scanItem` itself, or one of its alternatives, which has the same size and shape. */
export function createFoodFromScan(scanItem: ScanItem, alternative?: ScanFood): ReviewFood {
  const { grams, count, unit, inedibleG = 0, addedFatG = 0 } = scanItem;
  const source = alternative ?? scanItem;
  const { name, kind = 'dish', values = 'estimate', catalogueId } = source;
  const per100g = source.per100g ?? scaleNutrients(scanItem, 100 / grams);
  return {
    name,
    kind,
    per100g,
    catalogueId,
    nutrientSource: scanItem.nutrientsStated && !alternative ? 'user' : values,
    scanUnit: count && unit ? { measure: unit, grams: grams / count } : undefined,
    inedibleRatio: inedibleG / grams,
    addedFatRatio: Math.min(addedFatG / grams, per100g.fatG / 100),
  };
}

export const createItemFromScan = (scanItem: ScanItem, id: string): ReviewItem => ({
  ...createFoodFromScan(scanItem),
  id,
  grams: scanItem.grams,
  amountSource: scanItem.stated ? 'user' : 'scan',
  share: scanItem.share ?? 1,
  point: scanItem.point,
  isDrink: scanItem.drink ?? false,
  isFoodEdited: false,
  isRemoved: false,
  isFlagged: scanItem.confidence < DOUBTFUL_BELOW,
  isCookingOil: false,
  alternatives: (scanItem.alternatives ?? []).map((food) => createFoodFromScan(scanItem, food)),
});

export function createFoodFromPortion({
  grams,
  hasCatalogueValues,
  ...food
}: MarkedPortion): ReviewFood {
  return { ...food, nutrientSource: hasCatalogueValues ? 'catalogue' : 'user' };
}

export const createItemFromPortion = (portion: MarkedPortion, id: string): ReviewItem => ({
  ...createFoodFromPortion(portion),
  id,
  grams: portion.grams,
  amountSource: 'user',
  share: 1,
  isDrink: isDrinkPortion(portion),
  isFoodEdited: true,
  isRemoved: false,
  isFlagged: false,
  isCookingOil: false,
  alternatives: [],
});

export function createReview(reply: ScanReply, generateId: () => string): Review {
  const items = reply.items.map((scanItem) => ({
    ...createItemFromScan(scanItem, generateId()),
    recognizedFood: createFoodFromScan(scanItem),
  }));
  return { items: limitFlags(items), suggestedName: reply.mealName, scaleG: reply.scaleG };
}

export const getActiveItems = ({ items }: Review) => items.filter((item) => !item.isRemoved);

/** The scan's other candidates for `item`, including its first guess after a swap. */
export const getSwapOptions = ({ name, recognizedFood, alternatives }: ReviewItem) =>
  [...(recognizedFood ? [recognizedFood] : []), ...alternatives].filter(
    (food) => food.name !== name,
  );
