import { z } from 'zod';
import { foodKinds } from '../foodKinds';
import { GRAMS_RANGE } from '../nutrition';
import { MAX_ALTERNATIVES, MAX_MEAL_ITEMS } from './limits';

export const MEAL_SCHEMA_NAME = 'meal';

const names = { name: z.string(), generic: z.string() };
const nutrients = { kcal: z.number(), proteinG: z.number(), carbsG: z.number(), fatG: z.number() };

/**
 * What the model is asked for. It writes the fields in this order, so it names a food before it
 * weighs it, and weighs it before it counts.
 */
export const mealAnswer = z.object({
  mealName: z.string(),
  items: z
    .array(
      z.object({
        ...names,
        kind: z.enum(foodKinds),
        // llama.cpp enforces bounds during generation only for integers.
        grams: z.int().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max),
        stated: z.boolean(),
        ...nutrients,
        confidence: z.number(),
        alternatives: z.array(z.object({ ...names, ...nutrients })).max(MAX_ALTERNATIVES),
        ref: z.number().nullable(),
      }),
    )
    .max(MAX_MEAL_ITEMS),
  cookingOilG: z.number(),
  share: z.number(),
});
export type MealAnswer = z.infer<typeof mealAnswer>;

/** The user's turn. It is sent as JSON, so their words cannot pass for instructions. */
export interface MealQuestion {
  language: 'English' | 'Spanish';
  note?: string;
  description?: string;
  correction?: {
    words: string;
    items: { ref: number; name: string; grams: number; setByUser: boolean }[];
    removed: string[];
  };
}
