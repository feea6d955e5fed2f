import type { MealIdea } from '../contract/ideas';
import { totalIn } from '../diary/portion';
import { sum } from '../numbers';
import { GRAMS_RANGE, macros, type Macro, type Nutrients, type Slot } from '../nutrition';

/** Every meal has some of each macro, so an exhausted macro still allows this many grams. */
const MIN_MACRO_BUDGET_G: Record<Macro, number> = { proteinG: 10, carbsG: 10, fatG: 5 };
const MIN_MEAL_KCAL: Record<Slot, number> = { breakfast: 250, lunch: 350, dinner: 350, snack: 100 };

/** `minKcal` takes precedence over the macros, and `kcal` over both. */
export type MealBudget = Nutrients & { minKcal: number };
export type Recipe = Pick<MealIdea, 'name' | 'kind' | 'ingredients' | 'method'>;

export const listExhaustedMacros = (remaining: Nutrients) =>
  macros.filter((macro) => remaining[macro] < MIN_MACRO_BUDGET_G[macro]);

export function computeMealBudget(remaining: Nutrients, slot: Slot = 'dinner'): MealBudget {
  const getMacroBudget = (macro: Macro) => Math.max(remaining[macro], MIN_MACRO_BUDGET_G[macro]);
  return {
    minKcal: Math.min(MIN_MEAL_KCAL[slot], Math.floor(remaining.kcal / 2)),
    kcal: remaining.kcal,
    proteinG: getMacroBudget('proteinG'),
    carbsG: getMacroBudget('carbsG'),
    fatG: getMacroBudget('fatG'),
  };
}

/** The largest factor, at most 1, that brings the recipe within `budget`. */
export function computeScaleFactor({ ingredients }: Recipe, budget: MealBudget): number {
  const total = totalIn(ingredients);
  const macroFactor = Math.min(...macros.map((macro) => budget[macro] / total[macro]));
  // Each ingredient's kcal is rounded before and after scaling, which can add up to 1 kcal.
  const kcalFactor = total.kcal > budget.kcal ? (budget.kcal - ingredients.length) / total.kcal : 1;
  return Math.min(kcalFactor, Math.max(macroFactor, budget.minKcal / total.kcal));
}

/** Scales `recipe` down to `budget` and computes its totals. */
export function fitRecipe(recipe: Recipe, budget: MealBudget): MealIdea {
  const scaleFactor = computeScaleFactor(recipe, budget);
  const ingredients = recipe.ingredients
    .map((ingredient) => ({ ...ingredient, grams: Math.floor(ingredient.grams * scaleFactor) }))
    .filter(({ grams }) => grams >= GRAMS_RANGE.min);
  return {
    ...recipe,
    ...totalIn(ingredients),
    grams: sum(ingredients.map(({ grams }) => grams)),
    ingredients,
  };
}

/** Lists the whole grams by which `meal` exceeds each remaining macro. */
export const listMacroExcesses = (meal: Nutrients, remaining: Nutrients) =>
  macros
    .map((macro) => ({ macro, grams: Math.round(meal[macro] - Math.max(0, remaining[macro])) }))
    .filter(({ grams }) => grams > 0);
