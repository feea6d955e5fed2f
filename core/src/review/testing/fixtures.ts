import type { ScanItem } from '../../contract/scan';
import type { Portion } from '../../diary/portion';
import type { FoodKind } from '../../foodKinds';
import { buildFixReply } from '../../recognition/buildFixReply';
import { modelFixReply } from '../../recognition/modelReply';
import type { ReviewEdit } from '../edits';
import { applyFix, buildFixRequest } from '../fix';
import { createReview, type ReviewFood } from '../review';
import { summarizeReview, type ReviewSummary } from '../summary';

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

export const buildPortion = (
  name: string,
  grams: number,
  kcalPer100g: number,
  kind: FoodKind = 'dish',
): Portion => ({
  name,
  kind,
  grams,
  per100g: { kcal: kcalPer100g, proteinG: 0, carbsG: 0, fatG: 0 },
});

/** 248 + 260 + 35 = 543 kcal in 450 g. */
export const PLATE_ITEMS = [
  buildScanItem('Chicken', 150, 165),
  buildScanItem('Rice', 200, 130),
  buildScanItem('Broccoli', 100, 35),
];
export const [CHICKEN_ID, RICE_ID, BROCCOLI_ID] = ['0', '1', '2'];

/** `PLATE_ITEMS` with 20 g of oil on the chicken: 543 + 177 = 720 kcal in 470 g. */
export const OILED_PLATE_ITEMS = [
  buildScanItem('Chicken', 170, 250, { fatG: 25, addedFatG: 20 }),
  ...PLATE_ITEMS.slice(1),
];

export const NEW_OIL = { id: 'oil', name: 'Cooking oil' };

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

export const summarizePlate = (...edits: ReviewEdit[]) =>
  summarizeReview(buildReview(PLATE_ITEMS, ...edits));

export const getServedGrams = ({ servedItems }: ReviewSummary) =>
  Object.fromEntries(servedItems.map(({ name, grams }) => [name, grams]));

let addedItemCount = 0;

/** Runs a fix from the request to the review, with `modelReply` as the model's raw reply. */
export const applyModelFix =
  (modelReply: object): ReviewEdit =>
  (review) => {
    const request = buildFixRequest(review, 'words');
    const reply = buildFixReply(modelFixReply.parse(modelReply), request, 'en');
    return applyFix(reply, () => `added-${addedItemCount++}`)(review);
  };
