import type { ScanFix, ScanItem, ScanReply } from '../contract/scan';
import type { Language } from '../language';
import { roundTo } from '../numbers';
import { portionOf } from '../nutrition';
import { ImplausibleReplyError, type MealItem } from './mealItem';
import { computeMealShare } from './mealShare';
import { mergeDuplicates } from './mergeDuplicates';
import type { ModelItem, ModelReply } from './modelReply';
import { isPossible, MAX_KCAL_PER_GRAM } from './plausibility';
import { assertGramsInRange, isTraceAmount, resolveItem } from './resolveItem';

/** The contract's meal `share` excludes 0. */
const MIN_MEAL_SHARE = 0.001;

/** What the user supplied besides a photo. */
export interface MealInput {
  language: Language;
  note?: string;
  description?: string;
  fix?: ScanFix;
}

const isBlankEstimate = ({ food, drink, nutrientsStated }: MealItem) =>
  food.values === 'estimate' && food.per100g.kcal === 0 && !drink && !nutrientsStated;

/** Rounds down to 0.01 g, so that the macros never add up to more than the food. */
const truncateGrams = (grams: number) => Math.floor(roundTo(grams * 100, 6)) / 100;

/** Computes the item's nutrients, and omits the fields that have their default value. */
export function formatItem({ food, ...item }: MealItem): ScanItem {
  const grams = roundTo(item.grams, 1);
  assertGramsInRange(grams);
  const portion = portionOf(food.per100g, grams);
  // Limits rounding only. A calories-only entry that a fix sends back may exceed it.
  const maxKcal = Math.floor(grams * MAX_KCAL_PER_GRAM);
  const fatG = truncateGrams(portion.fatG);
  return {
    ...food,
    ...item,
    grams,
    kcal: isPossible(food.per100g) ? Math.min(portion.kcal, maxKcal) : portion.kcal,
    proteinG: truncateGrams(portion.proteinG),
    carbsG: truncateGrams(portion.carbsG),
    fatG,
    addedFatG: Math.min(item.addedFatG ?? 0, fatG) || undefined,
    share: item.share === 1 ? undefined : item.share,
    drink: item.drink || undefined,
    stated: item.stated || undefined,
    nutrientsStated: item.nutrientsStated || undefined,
    cookingOil: item.cookingOil || undefined,
    alternatives: item.alternatives?.length ? item.alternatives : undefined,
  };
}

/** Builds the API response from validated items. */
export function formatMeal(
  mealItems: MealItem[],
  { mealName, scaleG }: Pick<ScanReply, 'mealName' | 'scaleG'>,
): ScanReply {
  const items = mealItems.map(formatItem);
  const share = Math.max(MIN_MEAL_SHARE, computeMealShare(items));
  return { items, mealName, scaleG, share: share < 1 ? share : undefined };
}

/** Without user text, a stated amount or a share can only come from writing in the photo. */
const removeUnsupportedClaims = (item: ModelItem, { note, description }: MealInput): ModelItem =>
  note || description ? item : { ...item, amountStated: false, share: 1 };

/** Returns undefined for a trace amount. Throws `ImplausibleReplyError` for values that cannot be repaired. */
export type ItemResolver = (item: ModelItem) => MealItem | undefined;

/** Caches its results, because a stream resolves each item and then the whole reply. */
export function createItemResolver(input: MealInput): ItemResolver {
  const mealItemsByJson = new Map<string, MealItem>();
  return (item) => {
    if (isTraceAmount(item)) return undefined;
    const json = JSON.stringify(item);
    const mealItem =
      mealItemsByJson.get(json) ??
      resolveItem(removeUnsupportedClaims(item, input), input.language);
    mealItemsByJson.set(json, mealItem);
    return mealItem;
  };
}

/** True if the model estimated 0 kcal for every item. */
export const isBlankMeal = (items: MealItem[]) => items.length > 0 && items.every(isBlankEstimate);

/**
 * Turns the parsed reply to a scan into the API response. `items` is empty when there is no food.
 * Throws `ImplausibleReplyError` for values that cannot be repaired.
 */
export function buildScanReply(
  reply: ModelReply,
  input: MealInput,
  resolveScannedItem = createItemResolver(input),
): ScanReply {
  const items = reply.items.flatMap((item) => resolveScannedItem(item) ?? []);
  if (isBlankMeal(items))
    throw new ImplausibleReplyError('Expected kcal above 0 for at least one item');
  return formatMeal(mergeDuplicates(items), reply);
}
