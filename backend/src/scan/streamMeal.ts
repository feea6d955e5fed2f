import { isDeepStrictEqual } from 'node:util';
import type { ScanItem, StreamedItem } from '@mesura/core/contract/scan';
import {
  formatMeal,
  isBlankMeal,
  resolveScannedItem,
  type MealInput,
} from '@mesura/core/recognition/buildScanReply';
import { MAX_MEAL_ITEMS } from '@mesura/core/recognition/limits';
import type { MealItem } from '@mesura/core/recognition/mealItem';
import { mergeDuplicates } from '@mesura/core/recognition/mergeDuplicates';
import { modelItem } from '@mesura/core/recognition/modelReply';
import type { Ask } from '../ai/model';
import { parseStreamedItems } from '../ai/parseStreamedItems';
import { recognizeMeal } from './recognizeMeal';

/** Like `recognizeMeal`, but first passes each validated item to `sendItem` as the model completes it. */
export async function streamMeal(
  ask: Ask,
  input: MealInput,
  photos: Buffer[],
  sendItem: (streamedItem: StreamedItem) => void,
) {
  const mealItems: MealItem[] = [];
  let sentItems: ScanItem[] = [];

  // A repeated food is merged into an earlier item, which is then sent again.
  function sendChangedItems(items: ScanItem[]) {
    items.forEach((item, index) => {
      if (!isDeepStrictEqual(item, sentItems[index])) sendItem({ index, item });
    });
    sentItems = items;
  }

  const onText = parseStreamedItems((value) => {
    // Bounds the merging work for a model that repeats itself.
    if (mealItems.length >= MAX_MEAL_ITEMS) return;
    const mealItem = resolveScannedItem(modelItem.parse(value), input);
    if (mealItem) mealItems.push(mealItem);
    if (!isBlankMeal(mealItems)) sendChangedItems(formatMeal(mergeDuplicates(mealItems), {}).items);
  });

  const meal = await recognizeMeal((request) => ask(request, onText), input, ...photos);
  sendChangedItems(meal.items);
  return meal;
}
