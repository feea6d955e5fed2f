import { readFileSync } from 'node:fs';
import { createNumberSchema } from '@mesura/core/recognition/modelReply';
import { z } from 'zod';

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

function parseLabel(line: string, location: string): LabelledMeal {
  try {
    return labelledMeal.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : 'expected one JSON object per line, encoded as UTF-8';
    throw new Error(`${location}: ${reason}`);
  }
}

/** Reads a JSON Lines file with one weighed meal per line. */
export function readLabels(labelsPath: string): LabelledMeal[] {
  const meals = new TextDecoder()
    .decode(readFileSync(labelsPath))
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? parseLabel(line, `${labelsPath}:${index + 1}`) : []));
  if (meals.length === 0) throw new Error(`${labelsPath}: expected at least one meal`);
  return meals;
}
