import { splitWords } from '@mesura/core/catalogue/words';
import { sum } from '@mesura/core/numbers';
import { scaleNutrients } from '@mesura/core/nutrition';
import { findCandidates } from '@mesura/core/recognition/catalogueStep';
import { buildNameKey } from '@mesura/core/recognition/mealItem';
import { formatPercent, formatTable } from '../table';
import type { LabelledMeal, MealTotals } from './labels';
import { sumTotals, type Prediction } from './metrics';
import { ERROR_COLUMNS, formatPredictions } from './report';

const LISTED_NAME_COUNT = 10;

type Ingredient = LabelledMeal['ingredients'][number];

interface IngredientMatch {
  ingredient: Ingredient;
  foodName?: string;
  estimate?: MealTotals;
}

/** There is no model estimate to check against, so the first candidate is always taken. */
function matchIngredient(ingredient: Ingredient): IngredientMatch {
  const { name, grams } = ingredient;
  const [food] = findCandidates({ name }, 'en');
  if (!food) return { ingredient };
  const estimate = { ...scaleNutrients(food.per100g, grams / 100), grams };
  return { ingredient, foodName: food.name.en, estimate };
}

function predictMeal(meal: LabelledMeal): Prediction[] {
  const matches = meal.ingredients.map(matchIngredient).filter((match) => match.estimate);
  const estimate = sumTotals(matches.flatMap((match) => match.estimate ?? []));
  const matchedTruth = sumTotals(matches.map(({ ingredient }) => ingredient));
  return [
    { method: 'Unmatched counted as 0 kcal', meal, estimate },
    { method: 'Matched ingredients only', meal: { ...meal, ...matchedTruth }, estimate },
  ];
}

/** Runs the catalogue step on the true ingredient names and grams. */
export function evaluateCatalogue(meals: LabelledMeal[]) {
  const matches = meals.flatMap(({ ingredients }) => ingredients.map(matchIngredient));
  const sumKcal = (subset: IngredientMatch[]) => sum(subset.map((match) => match.ingredient.kcal));
  return {
    matches,
    matchedKcalRatio: sumKcal(matches.filter(({ estimate }) => estimate)) / sumKcal(matches),
    predictions: meals.flatMap(predictMeal),
  };
}

function formatLargestErrors(matches: IngredientMatch[]) {
  const errorsByName = new Map<string, { name: string; foodName: string; errorKcal: number }>();
  for (const { ingredient, estimate, foodName = 'unmatched' } of matches) {
    const key = buildNameKey(ingredient.name);
    const previousErrorKcal = errorsByName.get(key)?.errorKcal ?? 0;
    const errorKcal = previousErrorKcal + (estimate?.kcal ?? 0) - ingredient.kcal;
    errorsByName.set(key, { name: splitWords(ingredient.name).join(' '), foodName, errorKcal });
  }
  const rows = [...errorsByName.values()]
    .sort((a, b) => Math.abs(b.errorKcal) - Math.abs(a.errorKcal))
    .slice(0, LISTED_NAME_COUNT)
    .map(({ name, foodName, errorKcal }) => [name, foodName, String(Math.round(errorKcal))]);
  return formatTable(['Largest errors', 'Catalogue food', 'Total kcal'], rows);
}

export const formatCatalogueReport = (result: ReturnType<typeof evaluateCatalogue>) =>
  [
    `Calories matched: ${formatPercent(result.matchedKcalRatio)}`,
    formatPredictions(result.predictions, ERROR_COLUMNS),
    formatLargestErrors(result.matches),
  ].join('\n\n');
