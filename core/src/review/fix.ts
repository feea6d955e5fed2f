import type { ScanFix, ScanItem, ScanReply } from '../contract/scan';
import type { ReviewEdit } from './edits';
import { getFoodKeys } from './foodKeys';
import { createItemFromScan, getActiveItems, type Review, type ReviewItem } from './review';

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

function mergeItem(item: ReviewItem, scanItem: ScanItem, words: string): ReviewItem {
  if (item.isRemoved) return item;
  const replyItem = createItemFromScan(scanItem, item.id);
  // An amount in `words` overrides an earlier edit. A model can set `stated` without one.
  const isAmountRestated = scanItem.stated && /\d/.test(words);
  const keepsAmount = item.unweighed || (item.isAmountEdited && !isAmountRestated);
  const { grams, isAmountEdited } = keepsAmount ? item : replyItem;
  const base = item.isFoodEdited ? item : replyItem;
  return { ...base, grams, isAmountEdited, recognizedFood: item.recognizedFood };
}

/** Merges the `reply` to the fix `words`, preserving the user's edits, additions and removals. */
export const applyFix =
  (words: string, reply: ScanReply, generateId: () => string): ReviewEdit =>
  (review) => {
    const { matches, unmatchedItems } = matchItems(review.items, reply.items);
    const replyItems = reply.items.map((scanItem) => {
      const item = matches.get(scanItem);
      return item ? mergeItem(item, scanItem, words) : createItemFromScan(scanItem, generateId());
    });
    const preservedItems = unmatchedItems.filter((item) => item.isRemoved || isEdited(item));
    return {
      ...review,
      items: [...replyItems, ...preservedItems],
      suggestedName: reply.mealName,
      share: review.isShareEdited ? review.share : (reply.share ?? review.share),
    };
  };
