import { z } from 'zod';
import {
  MAX_INGREDIENT_COUNT,
  modelAllergens,
  modelIngredients,
  requestedIngredient,
} from '../diet/modelIngredient';
import { foodKinds } from '../foodKinds';
import { modelPortion } from '../recognition/modelReply';

export const IDEAS_SCHEMA_NAME = 'meal_ideas';
/** One more than is shown, so that a rejected idea rarely costs a second request. */
export const REQUESTED_IDEA_COUNT = 4;
const MAX_STEP_COUNT = 5;

/** The strict schema that the model is asked to follow. */
export const requestedIdeas = z.object({
  ideas: z
    .array(
      z.object({
        name: z.string(),
        kind: z.enum(foodKinds),
        ingredients: z.array(requestedIngredient).min(1).max(MAX_INGREDIENT_COUNT),
        method: z.array(z.string()).min(1).max(MAX_STEP_COUNT),
      }),
    )
    .length(REQUESTED_IDEA_COUNT),
});
export type RequestedIdeas = z.infer<typeof requestedIdeas>;

const methodStep = z.string().trim().min(1).max(600);

/** The lenient schema that one idea is parsed with. */
export const modelIdea = z
  .object({
    name: modelPortion.shape.name,
    kind: modelPortion.shape.kind,
    ingredients: modelIngredients,
    method: z.union([
      z
        .array(methodStep)
        .min(1)
        .max(MAX_STEP_COUNT * 2),
      methodStep.transform((step) => [step]),
    ]),
    allergens: modelAllergens,
  })
  // An allergen that is declared for the whole meal could be in any ingredient.
  .transform(({ allergens, ingredients, ...idea }) => ({
    ...idea,
    ingredients: ingredients.map((item) => ({
      ...item,
      allergens: [...item.allergens, ...allergens],
    })),
  }));
