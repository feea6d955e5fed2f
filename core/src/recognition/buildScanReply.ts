import type { ScanFix, ScanItem, ScanReply } from '../contract/scan';
import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import { roundTo } from '../numbers';
import { GRAMS_RANGE, portionOf } from '../nutrition';
import { addCookingOil } from './cookingOil';
import { applyCorrection } from './correction';
import { ImplausibleReplyError, type MealItem } from './mealItem';
import { mergeDuplicates } from './mergeDuplicates';
import type { ModelItem, ModelReply } from './modelReply';
import { MAX_KCAL_PER_GRAM } from './plausibility';
import { assertGramsInRange, resolveItem } from './resolveItem';
import { applyStatedAmounts } from './statedAmounts';

const ZERO_CALORIE_KINDS: FoodKind[] = ['drink', 'coffee'];

/** What the user supplied besides a photo. */
export interface MealInput {
  language: Language;
  note?: string;
  description?: string;
  fix?: ScanFix;
}

/** A pinch of salt or a herb garnish: below the minimum entry weight, and nutritionally nil. */
const isTraceAmount = ({ grams, kcal }: ModelItem) =>
  grams >= 0 && grams < GRAMS_RANGE.min && kcal <= MAX_KCAL_PER_GRAM;

const isBlankEstimate = ({ food }: MealItem) =>
  food.values === 'estimate' && food.per100g.kcal === 0 && !ZERO_CALORIE_KINDS.includes(food.kind);

/** Rounds down to 0.01 g, so that the macros never add up to more than the food. */
const truncateGrams = (grams: number) => Math.floor(roundTo(grams * 100, 6)) / 100;

function buildScanItem(item: MealItem): ScanItem {
  const { food, confidence, id, stated, cookingOil, alternatives } = item;
  const grams = roundTo(item.grams, 1);
  assertGramsInRange(grams);
  const portion = portionOf(food.per100g, grams);
  return {
    ...food,
    grams,
    kcal: Math.min(portion.kcal, Math.floor(grams * MAX_KCAL_PER_GRAM)),
    proteinG: truncateGrams(portion.proteinG),
    carbsG: truncateGrams(portion.carbsG),
    fatG: truncateGrams(portion.fatG),
    confidence,
    ...(id && { id }),
    ...(stated && { stated }),
    ...(cookingOil && { cookingOil }),
    ...(alternatives.length > 0 && { alternatives }),
  };
}

/**
 * Turns a parsed model reply into the API response. `items` is empty when there is no food.
 * Throws `ImplausibleReplyError` for values that cannot be repaired.
 */
export function buildScanReply(reply: ModelReply, input: MealInput): ScanReply {
  const { language, fix } = input;
  const userText = fix?.words ?? input.description ?? input.note ?? '';
  // Without user text, a stated amount or a share can only come from writing in the photo.
  const hasUserText = userText !== '';
  const oilGrams = reply.cookingOilG ?? 0;
  const options = { language, hasSeparateOil: oilGrams >= GRAMS_RANGE.min };

  const resolvedItems = reply.items
    .filter((item) => !isTraceAmount(item))
    .map((item) => resolveItem({ ...item, stated: hasUserText && item.stated }, options));
  if (resolvedItems.length > 0 && resolvedItems.every(isBlankEstimate)) {
    throw new ImplausibleReplyError('Expected kcal above 0 for at least one item');
  }

  const mergedItems = addCookingOil(mergeDuplicates(resolvedItems), oilGrams, language);
  const correctedItems = fix ? applyCorrection(mergedItems, fix) : mergedItems;
  return {
    items: applyStatedAmounts(correctedItems, userText, language).map(buildScanItem),
    mealName: reply.mealName,
    share: hasUserText ? reply.share : undefined,
  };
}
