import { isUsdaId, type CatalogueFood } from '@mesura/core/catalogue/food';
import type { FoodKind } from '@mesura/core/foodKinds';
import { roundTo, sum } from '@mesura/core/numbers';
import { scaleNutrients, totalOf, type Nutrients } from '@mesura/core/nutrition';
import { MAX_KCAL_PER_GRAM } from '@mesura/core/recognition/plausibility';

export type FoodsById = Map<string, CatalogueFood>;

export function getFood(foodsById: FoodsById, id = '') {
  const food = foodsById.get(id);
  if (!food) throw new Error(`id "${id}" is neither a USDA food nor an earlier recipe`);
  return food;
}

/** Rounding can take a pure fat or sugar past 900 kcal or 100 g, which the app rejects. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  const proteinG = roundTo(nutrients.proteinG, 1);
  const fatG = roundTo(Math.min(nutrients.fatG, 100 - proteinG), 1);
  const carbsG = roundTo(Math.min(nutrients.carbsG, 100 - proteinG - fatG), 1);
  const kcal = Math.min(Math.round(nutrients.kcal), 100 * MAX_KCAL_PER_GRAM);
  return { kcal, proteinG, carbsG, fatG };
}

const MEAT_KINDS: FoodKind[] = ['meat', 'poultry', 'fish'];

const splitRecipe = (recipe: string) => recipe.split(' ').map((part) => part.split(':'));

/** Gives the diet check the meat that a name such as "cochinita pibil" does not state. */
export const describeRecipe = (recipe: string, foodsById: FoodsById) =>
  splitRecipe(recipe)
    .map(([id]) => getFood(foodsById, id))
    .filter(({ id, kind }) => MEAT_KINDS.includes(kind) || !isUsdaId(id))
    .flatMap(({ description }) => description.split(',')[0] || [])
    .join(' and ');

/** `recipe` lists food ids with their parts by weight as served: "20045:60 01129:40". */
export function computeRecipe(recipe: string, foodsById: FoodsById): Nutrients {
  const parts = splitRecipe(recipe);
  const totalWeight = sum(parts.map(([, weight]) => Number(weight)));
  const partNutrients = parts.map(([id, weight]) =>
    scaleNutrients(getFood(foodsById, id).per100g, Number(weight) / totalWeight),
  );
  return roundNutrients(totalOf(partNutrients));
}
