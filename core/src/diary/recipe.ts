import { clamp, isWithin, roundTo, sum, type Range } from '../numbers';
import { GRAMS_RANGE, KCAL_PER_GRAM, scaleNutrients, sumKnownNutrients } from '../nutrition';
import { extractPortion } from './entry';
import { DEFAULT_GRAMS, servingOfFood, type Food, type Recipe } from './food';
import { nutrientsIn, UNWEIGHED_GRAMS, type Portion } from './portion';

export const SERVINGS_RANGE: Range = { min: 1, max: 100 };
export const COOKED_GRAMS_RANGE: Range = { min: 1, max: 50_000 };

export type RecipeProblem =
  'noIngredients' | 'noYield' | 'cookedWeightTooLow' | 'servingOutOfRange';
type ServingResult = { ok: true; serving: Portion } | { ok: false; problem: RecipeProblem };

/** Drops the extra fields of a scan item, an idea's ingredient or a search result. */
export const buildIngredient = (portion: Portion): Portion =>
  extractPortion({ ...portion, grams: clamp(portion.grams, GRAMS_RANGE) });

export const sumIngredients = (ingredients: Portion[]) =>
  sumKnownNutrients(ingredients.map(nutrientsIn));

const applyServingUnit = (portion: Portion): Portion =>
  portion.servingG
    ? { ...portion, unit: { measure: 'serving', grams: portion.servingG } }
    : portion;

/** Computes one serving of `recipe`, or 100 g if it has only a cooked weight. */
export function computeServing(name: string, recipe: Recipe): ServingResult {
  const { ingredients, servingCount, cookedG } = recipe;
  const [mainIngredient] = [...ingredients].sort(
    (a, b) => nutrientsIn(b).kcal - nutrientsIn(a).kcal,
  );
  if (!mainIngredient) return { ok: false, problem: 'noIngredients' };
  if (!servingCount && !cookedG) return { ok: false, problem: 'noYield' };

  const { kind } = mainIngredient;
  const total = sumIngredients(ingredients);
  if (servingCount && !cookedG && ingredients.some(({ unweighed }) => unweighed)) {
    const per100g = scaleNutrients(total, 1 / servingCount);
    return { ok: true, serving: { name, kind, per100g, grams: UNWEIGHED_GRAMS, unweighed: true } };
  }

  // No food has more energy per gram than pure fat, so such a weight was typed in another unit.
  if (cookedG && total.kcal / cookedG > KCAL_PER_GRAM.fatG) {
    return { ok: false, problem: 'cookedWeightTooLow' };
  }
  const totalG = cookedG ?? sum(ingredients.map(({ grams }) => grams));
  const servingG = servingCount ? roundTo(totalG / servingCount, 2) : null;
  const grams = servingG ?? DEFAULT_GRAMS;
  if (!isWithin(grams, GRAMS_RANGE)) return { ok: false, problem: 'servingOutOfRange' };
  const per100g = scaleNutrients(total, 100 / totalG);
  return { ok: true, serving: applyServingUnit({ name, kind, per100g, grams, servingG }) };
}

export const listRecipeServings = (ownFoods: Food[]): Portion[] =>
  ownFoods.filter(({ recipe }) => recipe).map((food) => applyServingUnit(servingOfFood(food)));
