import { z } from 'zod';
import {
  allergens,
  AVOIDED_FOOD_MAX_LENGTH,
  diets,
  MAX_AVOIDED_FOODS,
  NO_RESTRICTIONS,
} from '../diet/restrictions';
import { foodKinds } from '../foodKinds';
import {
  IDEA_COUNT,
  MAX_PANTRY_ITEMS,
  PANTRY_NAME_MAX_LENGTH,
  PANTRY_QUANTITY_MAX_LENGTH,
} from '../ideas/limits';
import { slots } from '../nutrition';
import { requestId } from './allowance';
import { signedNutrients } from './coach';
import { defineEndpoint } from './endpoint';
import { scanFood } from './scan';

const pantryName = z.string().trim().min(1).max(PANTRY_NAME_MAX_LENGTH);
const pantryItem = z.object({
  name: pantryName,
  quantity: z.string().max(PANTRY_QUANTITY_MAX_LENGTH).nullish(),
});

const mealIdea = signedNutrients.extend({
  name: z.string(),
  kind: z.enum(foodKinds),
  grams: z.number(),
  ingredients: z.array(scanFood.extend({ grams: z.number() })).min(1),
  method: z.array(z.string()).min(1).describe('The steps, in order.'),
});
export type MealIdea = z.infer<typeof mealIdea>;

export const mealIdeas = defineEndpoint({
  method: 'POST',
  path: '/ideas',
  summary: "Suggests three meals from the pantry that fit the day's remaining macros. Needs Pro.",
  auth: 'required',
  input: z.object({
    pantry: z.array(z.union([pantryItem, pantryName])).max(MAX_PANTRY_ITEMS),
    remaining: signedNutrients,
    slot: z.enum(slots).optional(),
    restrictions: z
      .object({
        diet: z.enum(diets),
        allergens: z.array(z.enum(allergens)).max(allergens.length),
        // An import merges lists, so a stored list can exceed the form's limit.
        avoidedFoods: z.array(z.string().max(AVOIDED_FOOD_MAX_LENGTH)).max(MAX_AVOIDED_FOODS * 5),
      })
      .default(NO_RESTRICTIONS),
    requestId,
  }),
  reply: z.object({ ideas: z.array(mealIdea).length(IDEA_COUNT) }),
});
export type MealIdeasInput = z.output<typeof mealIdeas.input>;
