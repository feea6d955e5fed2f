import type { ScanFix } from '../contract/scan';
import { buildNameKey, type MealItem } from './mealItem';
import { mentionsFood, removeNegatedText } from './mentions';

/** The `ref` by which the model knows the item at `index` of a correction request. */
export const getItemRef = (index: number) => index + 1;

function excludeRemovedItems(items: MealItem[], { removed = [], words }: ScanFix) {
  const removedKeys = new Set(removed.map(buildNameKey));
  const affirmedText = removeNegatedText(words);
  return items.filter(
    ({ id, food }) =>
      id || !removedKeys.has(buildNameKey(food.name)) || mentionsFood(affirmedText, food.name),
  );
}

/** Pairs each previous item with at most one new item: by name first, then by the model's `ref`. */
function matchPreviousItems(items: MealItem[], fix: ScanFix) {
  const matches = new Map<MealItem, ScanFix['items'][number]>();
  const findUnmatched = (predicate: (item: MealItem) => boolean) =>
    items.find((item) => !matches.has(item) && predicate(item));

  for (const previous of fix.items) {
    const item = findUnmatched(
      ({ food }) => buildNameKey(food.name) === buildNameKey(previous.name),
    );
    if (item) matches.set(item, previous);
  }
  const matchedByName = new Set(matches.values());
  fix.items.forEach((previous, index) => {
    const item = findUnmatched(({ ref }) => ref === getItemRef(index));
    if (item && !matchedByName.has(previous)) matches.set(item, previous);
  });
  return matches;
}

/** Links `items` to the client's ids, and keeps the user's own grams and removals. */
export function applyCorrection(items: MealItem[], fix: ScanFix): MealItem[] {
  const matches = matchPreviousItems(items, fix);
  const linkedItems = items.map((item) => {
    const previous = matches.get(item);
    if (!previous) return item;
    const grams = previous.edited && !item.stated ? previous.grams : item.grams;
    return { ...item, id: previous.id, grams };
  });
  return excludeRemovedItems(linkedItems, fix);
}
