import type { LibraryFood } from '../catalogue/food';
import { measures } from '../catalogue/measures';
import { isHouseholdUnit } from '../diary/amountUnits';
import { portionOfEntry, type FoodEntry } from '../diary/entry';
import { getFoodMeasures, isDrinkPortion } from '../diary/measures';
import type { Portion } from '../diary/portion';
import type { DiaryRow } from '../diary/rows';
import { markCatalogueValues } from '../diary/searchResult';
import { clamp, roundTo } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { COOKING_OIL_NAMES } from '../recognition/cookingOil';
import { assignOilWeights, deriveOilShare } from './oil';
import { createItemFromPortion, type Review, type ReviewItem } from './review';

function restoreServedAmount({ grams, leftoverG }: FoodEntry): Partial<ReviewItem> {
  if (!leftoverG) return {};
  const servedG = clamp(roundTo(grams + leftoverG, 2), GRAMS_RANGE);
  return { grams: servedG, share: grams / servedG, keepsLeftovers: true };
}

/** The oil's share follows the foods, so its served grams are those that give the saved amount. */
const restoreServedOil = (items: ReviewItem[], eatenG: number) =>
  deriveOilShare(assignOilWeights(items)).map((item) =>
    item.isCookingOil && item.share > 0
      ? { ...item, grams: clamp(roundTo(eatenG / item.share, 2), GRAMS_RANGE) }
      : item,
  );

/** A household unit that is not among the food's own portions came from the scan. */
function restoreScanUnit(item: ReviewItem, food?: LibraryFood): ReviewItem['scanUnit'] {
  const { unit } = item;
  if (!unit || !isHouseholdUnit(unit)) return undefined;
  const isOwnPortion = getFoodMeasures(item, food).portions.some(
    ({ measure, grams }) => measure === unit.measure && grams === unit.grams,
  );
  if (isOwnPortion) return undefined;
  const measure = measures.find((candidate) => candidate === unit.measure);
  return measure && { measure, grams: unit.grams };
}

function restoreItem(portion: Portion, itemId: string, libraryFoods: LibraryFood[]): ReviewItem {
  const food = libraryFoods.find(({ id }) => id === portion.catalogueId);
  const item = createItemFromPortion(markCatalogueValues(portion, food), itemId);
  // An entry does not store the origin of its values or its amount, so both count as estimates.
  const hasKnownSource = item.nutrientSource === 'catalogue' || !!portion.foodId;
  return {
    ...item,
    scanUnit: restoreScanUnit(item, food),
    isDrink: isDrinkPortion(portion, food),
    nutrientSource: hasKnownSource ? item.nutrientSource : 'estimate',
    amountSource: 'scan',
  };
}

/** Reopens a saved meal. Each eaten item has the id of its entry. `libraryFoods` are those that the entries link to. */
export function createReviewFromMeal(
  { name, entries }: Pick<DiaryRow, 'name' | 'entries'>,
  generateId: () => string,
  libraryFoods: LibraryFood[] = [],
): Review {
  const oilNames = Object.values(COOKING_OIL_NAMES);
  const oilEntry = entries.slice(1).findLast((entry) => oilNames.includes(entry.name));
  const items = entries.map((entry) => ({
    ...restoreItem(portionOfEntry(entry), entry.id, libraryFoods),
    ...restoreServedAmount(entry),
    isCookingOil: entry === oilEntry,
  }));
  const uneatenItems = (entries[0].uneatenFoods ?? []).map((portion) => ({
    ...restoreItem(portion, generateId(), libraryFoods),
    share: 0,
    keepsLeftovers: true,
  }));
  const servedItems = [...items, ...uneatenItems];
  return {
    items: oilEntry ? restoreServedOil(servedItems, oilEntry.grams) : servedItems,
    // The name of a single food would be stale after a swap or an addition.
    suggestedName: servedItems.length > 1 ? name : undefined,
  };
}
