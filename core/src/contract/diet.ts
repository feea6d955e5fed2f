import { z } from 'zod';
import { allergens, AVOIDED_FOOD_MAX_LENGTH, diets, MAX_AVOIDED_FOODS } from '../diet/restrictions';
import { GRAMS_RANGE } from '../nutrition';
import { scanFood } from './scan';

export const dietaryRestrictions = z.object({
  diet: z.enum(diets),
  allergens: z.array(z.enum(allergens)).max(allergens.length),
  // An import merges lists, so a stored list can exceed the form's limit.
  avoidedFoods: z.array(z.string().max(AVOIDED_FOOD_MAX_LENGTH)).max(MAX_AVOIDED_FOODS * 5),
});

export const ingredient = scanFood.extend({
  grams: z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max),
});
export type Ingredient = z.infer<typeof ingredient>;
