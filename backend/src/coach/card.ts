import { cardScreens, coachCard, type CoachCard } from '@mesura/core/contract/coach';
import {
  modelIngredients,
  requestedIngredient,
  resolveIngredients,
} from '@mesura/core/diet/modelIngredient';
import { createIngredientCheck } from '@mesura/core/diet/restrictionCheck';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import type { Language } from '@mesura/core/language';
import { slots } from '@mesura/core/nutrition';
import { foodName } from '@mesura/core/recognition/modelReply';
import { z } from 'zod';

/** Uses `z.union` and `z.enum`, because some providers reject `oneOf` and `const`. */
export const requestedCard = z.union([
  z.object({
    type: z.enum(['meal']),
    name: z.string(),
    slot: z.enum(slots),
    ingredients: z.array(requestedIngredient),
  }),
  z.object({ type: z.enum(['fast']), hours: z.number() }),
  z.object({ type: z.enum(['screen']), screen: z.enum(cardScreens) }),
  z.null(),
]);

const [mealCard, ...otherCards] = coachCard.options;

export const modelCard = z.discriminatedUnion('type', [
  mealCard.omit({ restrictions: true }).extend({
    name: foodName,
    slot: mealCard.shape.slot.catch(undefined),
    ingredients: modelIngredients,
  }),
  ...otherCards,
]);

/** Returns undefined for a meal that `restrictions` exclude or that has impossible values. */
export function validateCard(
  card: z.output<typeof modelCard>,
  restrictions: DietaryRestrictions,
  language: Language,
): CoachCard | undefined {
  if (card.type !== 'meal') return card;
  if (card.ingredients.some(createIngredientCheck(restrictions, language))) return undefined;
  const ingredients = resolveIngredients(card.ingredients, language);
  return ingredients.length > 0 ? { ...card, ingredients, restrictions } : undefined;
}
