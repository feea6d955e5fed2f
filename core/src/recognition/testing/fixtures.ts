import { buildScanReply, type MealInput } from '../buildScanReply';
import { modelReply } from '../modelReply';

/** Builds an item in the minimal reply shape. */
export const createItem = (
  name: string,
  grams: number,
  [kcal, proteinG, carbsG, fatG]: number[],
) => ({ name, grams, kcal, proteinG, carbsG, fatG, confidence: 0.9 });

export const RICE = createItem('White rice', 200, [280, 5, 60, 1]);
export const CHICKEN = createItem('Chicken breast', 100, [170, 30, 0, 4]);
export const UNLISTED_DISH = createItem('Grandmother’s casserole', 200, [300, 20, 30, 11]);

/** Runs a raw model reply through parsing and validation. */
export const processReply = (reply: object, input: Partial<MealInput> = {}) =>
  buildScanReply(modelReply.parse(reply), { language: 'en', ...input });

export const processItems = (items: object[], input: Partial<MealInput> = {}) =>
  processReply({ items }, input).items;
