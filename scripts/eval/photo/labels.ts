import { createNumberSchema } from '@mesura/core/recognition/modelReply';
import { z } from 'zod';
import { readJsonLines } from '../jsonLines';

const grams = createNumberSchema('g').pipe(z.number().nonnegative());
const kcal = createNumberSchema('kcal').pipe(z.number().nonnegative());

export const mealTotals = z.object({ grams, kcal, proteinG: grams, carbsG: grams, fatG: grams });
export type MealTotals = z.output<typeof mealTotals>;

const labelledMeal = mealTotals.extend({
  /** The photo's path, relative to the label file. */
  file: z.string().trim().min(1),
  ingredients: z.array(mealTotals.extend({ name: z.string().trim().min(1) })).min(1),
});
export type LabelledMeal = z.output<typeof labelledMeal>;

/** Reads a JSON Lines file with one weighed meal per line. */
export function readLabels(labelsPath: string): LabelledMeal[] {
  const meals = readJsonLines(labelsPath, labelledMeal);
  if (meals.length === 0) throw new Error(`${labelsPath}: expected at least one meal`);
  return meals;
}
