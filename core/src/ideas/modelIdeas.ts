import { z } from 'zod';
import { allergens } from '../diet/restrictions';
import { foodKinds } from '../foodKinds';
import { modelPortion } from '../recognition/modelReply';

export const IDEAS_SCHEMA_NAME = 'meal_ideas';
/** One more than is shown, so that a rejected idea rarely costs a second request. */
export const REQUESTED_IDEA_COUNT = 4;
const MAX_INGREDIENT_COUNT = 10;
const MAX_STEP_COUNT = 5;

/** The strict schema that the model is asked to follow. */
export const requestedIdeas = z.object({
  ideas: z
    .array(
      z.object({
        name: z.string(),
        kind: z.enum(foodKinds),
        ingredients: z
          .array(
            z.object({
              name: z.string(),
              generic: z.string(),
              grams: z.number(),
              kcal: z.number(),
              proteinG: z.number(),
              carbsG: z.number(),
              fatG: z.number(),
            }),
          )
          .min(1)
          .max(MAX_INGREDIENT_COUNT),
        method: z.array(z.string()).min(1).max(MAX_STEP_COUNT),
        allergens: z.array(z.enum(allergens)).max(allergens.length),
      }),
    )
    .length(REQUESTED_IDEA_COUNT),
});
export type RequestedIdeas = z.infer<typeof requestedIdeas>;

const methodStep = z.string().trim().min(1).max(600);

/** The lenient schema that one idea is parsed with. */
export const modelIdea = z.object({
  name: modelPortion.shape.name,
  kind: modelPortion.shape.kind,
  ingredients: z
    .array(modelPortion)
    .min(1)
    .max(MAX_INGREDIENT_COUNT * 2),
  method: z.union([
    z
      .array(methodStep)
      .min(1)
      .max(MAX_STEP_COUNT * 2),
    methodStep.transform((step) => [step]),
  ]),
  allergens: z.array(z.string()).default([]),
});
export type ModelIdea = z.output<typeof modelIdea>;
