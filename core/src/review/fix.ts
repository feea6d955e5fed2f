import type { FixItem, ScanFix, ScanItem, ScanReply } from '../contract/scan';
import { roundTo } from '../numbers';
import { totalOf } from '../nutrition';
import { buildNameKey } from '../recognition/mealItem';
import { pickFoodFields, type ReviewEdit } from './edits';
import { limitFlags } from './flags';
import { getAddedFatRatio } from './oil';
import {
  createItemFromScan,
  type FixChange,
  type ItemSnapshot,
  type Review,
  type ReviewItem,
} from './review';
import { getEatenNutrients } from './shares';
import { summarizeReview } from './summary';

function buildFixItem(item: ReviewItem): FixItem {
  const { id, name, grams, share, scanUnit, inedibleRatio = 0 } = item;
  const count = scanUnit && roundTo(grams / scanUnit.grams, 1);
  return {
    id,
    name,
    grams,
    // Unknown macros are sent as 0.
    per100g: totalOf([item.per100g]),
    ...(count && { count, unit: scanUnit.measure }),
    inedibleG: roundTo(grams * inedibleRatio, 1),
    addedFatG: roundTo(grams * getAddedFatRatio(item), 1),
    share,
    drink: item.isDrink,
    cookingOil: item.isCookingOil,
    edited: item.isFoodEdited || item.amountSource === 'user',
  };
}

/** Describes the meal as the user sees it, with any weighed total applied. */
export const buildFixRequest = (review: Review, words: string): ScanFix => ({
  words,
  items: summarizeReview(review).servedItems.map(buildFixItem),
  removed: review.items.filter((item) => item.isRemoved).map((item) => item.name),
});

/** Copies only what `scanItem.changed` lists. Returns `item` itself if that is nothing. */
function applyItemChanges(item: ReviewItem, scanItem: ScanItem | undefined): ReviewItem {
  if (item.isRemoved) return item;
  if (!scanItem) return { ...item, isRemoved: true };
  const { changed = [], stated } = scanItem;
  if (changed.length === 0) return item;

  const replyItem = createItemFromScan(scanItem, item.id);
  const { grams, share, scanUnit, isDrink, isFlagged, alternatives } = replyItem;
  const keepsNutrients = replyItem.per100g.kcal === item.per100g.kcal && !scanItem.nutrientsStated;
  const { nutrientSource } = keepsNutrients ? item : replyItem;
  const food = { ...pickFoodFields(replyItem), nutrientSource, isDrink, isFlagged, alternatives };
  return {
    ...item,
    ...(changed.includes('food') && { ...food, isFoodEdited: false }),
    ...(changed.includes('amount') && { grams, scanUnit, unit: undefined, amountSource: 'fix' }),
    ...(stated && { grams, amountSource: 'user' }),
    ...(changed.includes('share') && { share }),
  };
}

/** A fix that changes the oil's share alone is about the oil. Otherwise it follows the foods again. */
function markOwnOilShare(items: ReviewItem[], reply: ScanReply) {
  const changedIds = reply.items.flatMap(({ id, changed }) =>
    changed?.includes('share') ? [id] : [],
  );
  return items.map((item) =>
    item.isCookingOil && changedIds.includes(item.id)
      ? { ...item, hasOwnShare: changedIds.length === 1 }
      : item,
  );
}

/** A food that the user had removed takes that item's id, so that Undo cannot list it twice. */
function addScanItem(items: ReviewItem[], scanItem: ScanItem, generateId: () => string) {
  const removedItem = items.find(
    (item) => item.isRemoved && buildNameKey(item.name) === buildNameKey(scanItem.name),
  );
  if (!removedItem) return [...items, createItemFromScan(scanItem, generateId())];
  const { id, recognizedFood, isCookingOil } = removedItem;
  const restoredItem = { ...createItemFromScan(scanItem, id), recognizedFood, isCookingOil };
  return items.map((item) => (item === removedItem ? restoredItem : item));
}

function createSnapshots(review: Review) {
  const createSnapshot = (item: ReviewItem): ItemSnapshot => {
    const { name, grams, share, unweighed } = item;
    return { name, grams, share, unweighed, kcal: getEatenNutrients(item).kcal };
  };
  return new Map(
    summarizeReview(review).servedItems.map((item) => [item.id, createSnapshot(item)]),
  );
}

/** Lists the edited items, and those whose grams or share follow from them. */
function listChanges(previous: Review, next: Review): FixChange[] {
  const [before, after] = [createSnapshots(previous), createSnapshots(next)];
  const hasOtherAmount = (id: string) =>
    (['grams', 'share'] as const).some((key) => before.get(id)?.[key] !== after.get(id)?.[key]);
  return next.items
    .filter((item) => !previous.items.includes(item) || hasOtherAmount(item.id))
    .map(({ id }) => ({ id, before: before.get(id), after: after.get(id) }));
}

/** Applies the `reply` to `buildFixRequest(review)`, and records what changed in `lastFix`. */
export const applyFix =
  (reply: ScanReply, generateId: () => string): ReviewEdit =>
  (review) => {
    const scanItemsById = new Map(reply.items.map((scanItem) => [scanItem.id, scanItem]));
    let items = review.items.map((item) => applyItemChanges(item, scanItemsById.get(item.id)));
    items = markOwnOilShare(items, reply);
    for (const scanItem of reply.items.filter(({ id }) => !id)) {
      items = addScanItem(items, scanItem, generateId);
    }

    const changes = listChanges(review, { ...review, items });
    if (changes.length === 0) return review;
    const previousItems = review.items.filter((item) => !items.includes(item));
    return {
      ...review,
      items: limitFlags(items),
      suggestedName: reply.mealName ?? review.suggestedName,
      lastFix: { changes, previousItems, previousName: review.suggestedName },
    };
  };

export const dismissFix: ReviewEdit = (review) => ({ ...review, lastFix: undefined });

/** Reverts the items that the last fix edited or added. Later edits of other items are kept. */
export const undoFix: ReviewEdit = (review) => {
  if (!review.lastFix) return review;
  const { changes, previousItems, previousName } = review.lastFix;
  const items = review.items.flatMap((item) => {
    const previousItem = previousItems.find(({ id }) => id === item.id);
    const wasAdded = changes.some(({ id, before }) => id === item.id && !before);
    return previousItem ?? (wasAdded ? [] : item);
  });
  return dismissFix({ ...review, items: limitFlags(items), suggestedName: previousName });
};
