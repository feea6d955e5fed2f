import { isDeepStrictEqual } from 'node:util';
import type { ScanItem, StreamedItem } from '@mesura/core/contract/scan';
import { memoizeByObject } from '@mesura/core/memoize';
import {
  createItemResolver,
  formatItem,
  isBlankMeal,
  type MealInput,
} from '@mesura/core/recognition/buildScanReply';
import { MAX_MEAL_ITEMS } from '@mesura/core/recognition/limits';
import { lacksOnlyAlternatives } from '@mesura/core/recognition/mealAnswer';
import type { MealItem } from '@mesura/core/recognition/mealItem';
import { mergeDuplicates } from '@mesura/core/recognition/mergeDuplicates';
import { modelItem } from '@mesura/core/recognition/modelReply';
import type { Ask } from '../ai/model';
import { parseStreamedItems } from '../ai/parseStreamedItems';
import { buildMealRequest } from './prompt';
import { parseMeal } from './recognizeMeal';

/** Like `recognizeMeal`, but first passes each validated item to `sendItem` once its figures are final. */
export async function streamMeal(
  ask: Ask,
  input: MealInput,
  photos: Buffer[],
  sendItem: (streamedItem: StreamedItem) => void,
) {
  const resolveItem = createItemResolver(input);
  const getScanItem = memoizeByObject(formatItem);
  let completedItems: MealItem[] = [];
  let sentItems: ScanItem[] = [];

  // An item is sent again when its alternatives follow, or a repeated food is merged into it.
  function sendChangedItems(items: ScanItem[]) {
    items.forEach((item, index) => {
      if (!isDeepStrictEqual(item, sentItems[index])) sendItem({ index, item });
    });
    sentItems = items;
  }

  /** Sends the meal that ends in `value`, and returns its items. */
  function sendMealWith(value: unknown) {
    // Bounds the merging work for a model that repeats itself.
    if (completedItems.length >= MAX_MEAL_ITEMS) return completedItems;
    const mealItems = completedItems.concat(resolveItem(modelItem.parse(value)) ?? []);
    if (!isBlankMeal(mealItems)) sendChangedItems(mergeDuplicates(mealItems).map(getScanItem));
    return mealItems;
  }

  const onText = parseStreamedItems({
    onItem: (value) => (completedItems = sendMealWith(value)),
    // Alternatives take the model as long as the rest of the item, and change none of its figures.
    onPartialItem(value) {
      if (lacksOnlyAlternatives(value)) sendMealWith(value);
    },
  });

  const meal = parseMeal(await ask(buildMealRequest(input, ...photos), onText), input, resolveItem);
  sendChangedItems(meal.items);
  return meal;
}
