import type { MealIdea, MealIdeasInput } from '../contract/ideas';
import { totalIn } from '../diary/portion';
import { createRestrictionCheck, listExcludedGroups } from '../diet/restrictionCheck';
import type { DietaryRestrictions } from '../diet/restrictions';
import type { Language } from '../language';
import { sum } from '../numbers';
import { GRAMS_RANGE, type Nutrients } from '../nutrition';
import { buildNameKey, ImplausibleReplyError } from '../recognition/mealItem';
import { resolveItem } from '../recognition/resolveItem';
import { computeScaleFactor } from './budget';
import { IDEA_COUNT } from './limits';
import { modelIdea, type ModelIdea } from './modelIdeas';

type Ingredient = MealIdea['ingredients'][number];

function removeRestrictedIdeas(
  ideas: ModelIdea[],
  restrictions: DietaryRestrictions,
  language: Language,
) {
  const excludedGroups: string[] = listExcludedGroups(restrictions);
  const isRestricted = createRestrictionCheck(restrictions);
  return ideas.filter(
    ({ name, ingredients, method, allergens }) =>
      !allergens.some((allergen) => excludedGroups.includes(allergen)) &&
      ![name, ...method].some((text) => isRestricted(text, language)) &&
      !ingredients.some(
        (item) => isRestricted(item.name, language) || isRestricted(item.generic ?? '', 'en'),
      ),
  );
}

/** Returns an empty list if any ingredient has impossible values. */
function resolveIngredients(idea: ModelIdea, language: Language): Ingredient[] {
  try {
    return idea.ingredients.map((ingredient) => {
      const { food, grams } = resolveItem({ ...ingredient, confidence: 1 }, language);
      return { ...food, grams };
    });
  } catch (error) {
    if (error instanceof ImplausibleReplyError) return [];
    throw error;
  }
}

function fitIdea(idea: ModelIdea, remaining: Nutrients, language: Language) {
  const fullIngredients = resolveIngredients(idea, language);
  // Each ingredient's kcal is rounded before and after scaling, which can add up to 1 kcal.
  const kcal = remaining.kcal - fullIngredients.length;
  const scaleFactor = computeScaleFactor(totalIn(fullIngredients), { ...remaining, kcal });
  const ingredients = fullIngredients
    .map((ingredient) => ({ ...ingredient, grams: Math.floor(ingredient.grams * scaleFactor) }))
    .filter(({ grams }) => grams >= GRAMS_RANGE.min);

  const fittedIdea: MealIdea = {
    name: idea.name,
    kind: idea.kind ?? 'dish',
    grams: sum(ingredients.map(({ grams }) => grams)),
    ...totalIn(ingredients),
    ingredients,
    method: idea.method,
  };
  return { fittedIdea, scaleFactor };
}

/**
 * Validates the model's `candidates` and scales them to `remaining`. Returns up to `IDEA_COUNT`
 * distinct ideas that respect `restrictions`, least reduced first.
 */
export function selectIdeas(
  candidates: unknown[],
  { remaining, restrictions }: Pick<MealIdeasInput, 'remaining' | 'restrictions'>,
  language: Language,
): MealIdea[] {
  const parsedIdeas = candidates.flatMap((candidate) => modelIdea.safeParse(candidate).data ?? []);
  const allowedIdeas = removeRestrictedIdeas(parsedIdeas, restrictions, language);
  const ideasByName = new Map(allowedIdeas.map((idea) => [buildNameKey(idea.name), idea]));
  return [...ideasByName.values()]
    .map((idea) => fitIdea(idea, remaining, language))
    .filter(({ fittedIdea }) => fittedIdea.kcal > 0)
    .sort((first, second) => second.scaleFactor - first.scaleFactor)
    .slice(0, IDEA_COUNT)
    .map(({ fittedIdea }) => fittedIdea);
}
