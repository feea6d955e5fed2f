import type { ScanFix, ScanItem, ScanReply } from '../contract/scan';
import { mentionsFood, removeNegatedText, splitClauses } from '../recognition/mentions';
import { foldText } from '../text';
import { isOil, type ReviewEdit } from './edits';
import { getFoodKeys } from './foodKeys';
import { createItemFromScan, getActiveItems, type Review, type ReviewItem } from './review';

const AMOUNT =
  /\d|\b(one|two|three|four|five|six|half|double|twice|uno|dos|tres|cuatro|cinco|seis|medi[oa]|mitad|doble)\b/;
const WHOLE_MEAL_EATEN =
  /\b(ate|had|finished|comi|comido|termine)\b.*\b(all|everything|whole|tod[oa]|enter[oa])\b|\ball mine\b|\btodo (es |era )?mio\b/;

const isEdited = (item: ReviewItem) => item.isAmountEdited || item.isFoodEdited;

export const buildFixRequest = (review: Review, words: string): ScanFix => ({
  words,
  items: getActiveItems(review).map((item) => ({
    id: item.id,
    name: item.name,
    grams: item.grams,
    edited: isEdited(item),
  })),
  removed: review.items.filter((item) => item.isRemoved).map((item) => item.name),
});

const hasSameId = (item: ReviewItem, scanItem: ScanItem) => item.id === scanItem.id;

function isSameFood(item: ReviewItem, scanItem: ScanItem) {
  const itemKeys = [item, item.recognizedFood ?? item].flatMap(getFoodKeys);
  return item.isCookingOil || getFoodKeys(scanItem).some((key) => itemKeys.includes(key));
}

/** Matches one to one by id, then by food, because the model may omit an id. */
function matchItems(items: ReviewItem[], scanItems: ScanItem[]) {
  const matches = new Map<ScanItem, ReviewItem>();
  let unmatchedItems = items;
  for (const isMatch of [hasSameId, isSameFood]) {
    for (const scanItem of scanItems) {
      if (matches.has(scanItem)) continue;
      const match = unmatchedItems.find(
        (item) => item.isCookingOil === Boolean(scanItem.cookingOil) && isMatch(item, scanItem),
      );
      if (!match) continue;
      matches.set(scanItem, match);
      unmatchedItems = unmatchedItems.filter((item) => item !== match);
    }
  }
  return { matches, unmatchedItems };
}

/** An oil that the user added in place of the cooking oil absorbs the reply's cooking oil. */
function linkAddedOil(review: Review, scanItems: ScanItem[]): ScanItem[] {
  const activeItems = getActiveItems(review);
  const addedOil = activeItems.find((item) => !item.recognizedFood && isOil(item));
  if (!addedOil || activeItems.some((item) => item.isCookingOil)) return scanItems;
  const isListedSeparately = scanItems.some((item) => !item.cookingOil && item.id === addedOil.id);
  if (isListedSeparately) return scanItems.filter((item) => !item.cookingOil);
  return scanItems.map((item) =>
    item.cookingOil ? { ...item, id: addedOil.id, cookingOil: false } : item,
  );
}

/** `stated` alone is not enough: the model also sets it for an amount in the scan's note. */
function isAmountRestated(scanItem: ScanItem, words: string, scanItems: ScanItem[]) {
  const namesOtherItem = scanItems.some(({ name }) => mentionsFood(words, name, scanItem.name));
  const relevantClauses = splitClauses(words).filter(
    (clause) => !namesOtherItem || mentionsFood(clause, scanItem.name),
  );
  return scanItem.stated && relevantClauses.some((clause) => AMOUNT.test(foldText(clause)));
}

function mergeItem(
  item: ReviewItem,
  scanItem: ScanItem,
  words: string,
  scanItems: ScanItem[],
): ReviewItem {
  const affirmedText = removeNegatedText(words);
  if (item.isRemoved && !mentionsFood(affirmedText, scanItem.name)) return item;
  const replyItem = createItemFromScan(scanItem, item.id);
  const keepsFood = item.isFoodEdited && !mentionsFood(affirmedText, scanItem.name, item.name);
  const keepsAmount = item.unweighed
    ? keepsFood
    : item.isAmountEdited && !isAmountRestated(scanItem, words, scanItems);
  const { grams, isAmountEdited } = keepsAmount ? item : replyItem;
  const base = keepsFood ? item : replyItem;
  return { ...base, grams, isAmountEdited, isRemoved: false, recognizedFood: item.recognizedFood };
}

/** The reply has no `share` both when the whole meal was eaten and when the model omits it. */
function resolveShare(review: Review, reply: ScanReply, words: string) {
  if (review.isShareEdited) return review.share;
  return reply.share ?? (WHOLE_MEAL_EATEN.test(removeNegatedText(words)) ? 1 : review.share);
}

/**
 * Merges the `reply` to the fix `words`. The user's edits, additions and removals are preserved,
 * except for a food that `words` names and the reply changes.
 */
export const applyFix =
  (words: string, reply: ScanReply, generateId: () => string): ReviewEdit =>
  (review) => {
    const scanItems = linkAddedOil(review, reply.items);
    const { matches, unmatchedItems } = matchItems(review.items, scanItems);
    const replyItems = scanItems.map((scanItem) => {
      const item = matches.get(scanItem);
      return item
        ? mergeItem(item, scanItem, words, scanItems)
        : createItemFromScan(scanItem, generateId());
    });
    const preservedItems = unmatchedItems
      .filter((item) => item.isRemoved || isEdited(item))
      .map((item) => (mentionsFood(words, item.name) ? { ...item, isRemoved: true } : item));
    return {
      ...review,
      items: [...replyItems, ...preservedItems],
      suggestedName: reply.mealName,
      share: resolveShare(review, reply, words),
    };
  };
