import { z } from 'zod';
import { NO_RESTRICTIONS } from '../diet/restrictions';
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
import { dietaryRestrictions, ingredient } from './diet';
import { defineEndpoint } from './endpoint';

const pantryName = z.string().trim().min(1).max(PANTRY_NAME_MAX_LENGTH);
const pantryItem = z.object({
  name: pantryName,
  quantity: z.string().max(PANTRY_QUANTITY_MAX_LENGTH).nullish(),
});

export const mealIdea = signedNutrients.extend({
  name: z.string(),
  kind: z.enum(foodKinds),
  grams: z.number(),
  ingredients: z.array(ingredient).min(1),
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
    restrictions: dietaryRestrictions.default(NO_RESTRICTIONS),
    requestId,
  }),
  reply: z.object({
    ideas: z
      .array(mealIdea)
      .min(1)
      .max(IDEA_COUNT)
      .describe('Fewer than three if the others failed validation twice.'),
  }),
});
export type MealIdeasInput = z.output<typeof mealIdeas.input>;
