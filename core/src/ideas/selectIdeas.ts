import type { MealIdea, MealIdeasInput } from '../contract/ideas';
import { resolveIngredients } from '../diet/modelIngredient';
import { createIngredientCheck } from '../diet/restrictionCheck';
import type { Language } from '../language';
import { buildNameKey } from '../recognition/mealItem';
import { computeMealBudget, computeScaleFactor, fitRecipe, type Recipe } from './budget';
import { IDEA_COUNT } from './limits';
import { modelIdea } from './modelIdeas';

export interface IdeaSelection {
  /** Up to `IDEA_COUNT` distinct ideas, least reduced first. */
  ideas: MealIdea[];
  /** `reason` is written for the model. */
  rejections: { name?: string; reason: string }[];
}

/** Validates the model's `candidates` against `restrictions`, and scales them to `remaining`. */
export function selectIdeas(
  candidates: unknown[],
  { remaining, restrictions, slot }: Pick<MealIdeasInput, 'remaining' | 'restrictions' | 'slot'>,
  language: Language,
): IdeaSelection {
  const isExcluded = createIngredientCheck(restrictions, language);
  const budget = computeMealBudget(remaining, slot);

  function validateCandidate(candidate: unknown): Recipe | IdeaSelection['rejections'][number] {
    const idea = modelIdea.safeParse(candidate).data;
    if (!idea) return { reason: 'It did not match the reply format.' };
    const { name, kind = 'dish', method } = idea;

    const excludedNames = idea.ingredients.filter(isExcluded).map((item) => item.name);
    if (excludedNames.length > 0) {
      return { name, reason: `The restrictions exclude: ${excludedNames.join('; ')}.` };
    }
    const recipe = {
      name,
      kind,
      method,
      ingredients: resolveIngredients(idea.ingredients, language),
    };
    return fitRecipe(recipe, budget).kcal > 0
      ? recipe
      : { name, reason: 'Its weights or nutrients are impossible.' };
  }

  const results = candidates.map(validateCandidate);
  const recipes = results.filter((result) => 'ingredients' in result);
  const recipesByName = new Map(recipes.map((recipe) => [buildNameKey(recipe.name), recipe]));
  const ideas = [...recipesByName.values()]
    .sort((first, second) => computeScaleFactor(second, budget) - computeScaleFactor(first, budget))
    .slice(0, IDEA_COUNT)
    .map((recipe) => fitRecipe(recipe, budget));
  return { ideas, rejections: results.filter((result) => 'reason' in result) };
}
