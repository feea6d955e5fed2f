import type { ScanItem } from '../../contract/scan';
import type { ReviewEdit } from '../edits';
import { createReview, type ReviewFood } from '../review';

export const buildScanItem = (
  name: string,
  grams: number,
  kcalPer100g: number,
  overrides: Partial<ScanItem> = {},
): ScanItem => ({
  name,
  grams,
  kcal: (kcalPer100g * grams) / 100,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  confidence: 0.9,
  ...overrides,
});

export const buildOilItem = (grams: number) =>
  buildScanItem('Cooking oil', grams, 884, { cookingOil: true });

/** 330 + 195 + 120 + 44 = 689 kcal in 385 g. */
export const BOWL_ITEMS = [
  buildScanItem('Chicken', 200, 165),
  buildScanItem('Rice', 150, 130),
  buildScanItem('Cheese', 30, 400),
  buildOilItem(5),
];
export const [CHICKEN_ID, RICE_ID, CHEESE_ID] = ['0', '1', '2'];

export const TOFU: ReviewFood = {
  name: 'Tofu',
  kind: 'legume',
  nutrientSource: 'user',
  per100g: { kcal: 80, proteinG: 8, carbsG: 2, fatG: null },
};

/** Creates a review in which each item's id is its index, then applies `edits`. */
export function buildReview(items: ScanItem[], ...edits: ReviewEdit[]) {
  let nextIndex = 0;
  const initial = createReview({ items, mealName: 'Chicken and rice' }, () => String(nextIndex++));
  return edits.reduce((review, edit) => edit(review), initial);
}
