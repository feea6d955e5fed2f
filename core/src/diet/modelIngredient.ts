import { z } from 'zod';
import { ingredient, type Ingredient } from '../contract/diet';
import type { Language } from '../language';
import { buildScanReply } from '../recognition/buildScanReply';
import { ImplausibleReplyError } from '../recognition/mealItem';
import { modelPortion } from '../recognition/modelReply';
import { allergens, dietClasses } from './restrictions';

export const MAX_INGREDIENT_COUNT = 10;

/** The strict schema of an ingredient in a meal idea or a coach's card. */
export const requestedIngredient = z.object({
  name: z.string(),
  generic: z.string(),
  allergens: z.array(z.enum(allergens)),
  dietClass: z.enum(dietClasses),
  grams: z.number(),
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
});

const label = z.string().trim().toLowerCase();

export const modelAllergens = z
  .union([z.array(label), label.transform((text) => text.split(','))])
  .nullish()
  .transform((labels) => labels ?? []);

/** The lenient schema that a meal's ingredients are parsed with. */
export const modelIngredients = z
  .array(
    modelPortion.extend({
      allergens: modelAllergens,
      dietClass: label.optional().catch(undefined),
    }),
  )
  .min(1)
  .max(MAX_INGREDIENT_COUNT * 2);
export type ModelIngredients = z.output<typeof modelIngredients>;

/** Runs the scan's validation and catalogue step. Returns an empty list for an impossible meal. */
export function resolveIngredients(
  ingredients: ModelIngredients,
  language: Language,
): Ingredient[] {
  const items = ingredients.map((item) => ({ ...item, confidence: 1 }));
  try {
    return buildScanReply({ items }, { language }).items.map((item) => ingredient.parse(item));
  } catch (error) {
    if (error instanceof ImplausibleReplyError) return [];
    throw error;
  }
}
