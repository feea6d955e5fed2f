import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogueFood } from '@mesura/core/catalogue/food';
import { foodKinds } from '@mesura/core/foodKinds';
import { z } from 'zod';
import { nameListSchema, portionsSchema, readTable } from './readTable';
import { computeRecipe, describeRecipe, getFood } from './recipes';

const labelSchema = z.object({
  id: z.string(),
  kind: z.enum(foodKinds),
  en: nameListSchema,
  es: nameListSchema,
  portions: portionsSchema,
  recipe: z.string().optional(),
});

const readLabels = () =>
  readdirSync(join(__dirname, 'labels'))
    .sort()
    .flatMap((fileName) => readTable(`labels/${fileName}`, labelSchema));

/** Returns the labelled foods, with the values of `usdaFoods`. */
export function readEverydayFoods(usdaFoods: CatalogueFood[]): CatalogueFood[] {
  const foodsById = new Map(usdaFoods.map((food) => [food.id, food]));
  return readLabels().map(({ id, kind, en, es, portions, recipe }) => {
    const values = recipe
      ? {
          description: describeRecipe(recipe, foodsById),
          per100g: computeRecipe(recipe, foodsById),
          portions: [],
        }
      : getFood(foodsById, id);
    const food: CatalogueFood = {
      ...values,
      id,
      source: 'everyday',
      kind,
      name: { en: en[0] ?? '', es: es[0] ?? '' },
      synonyms: { en: en.slice(1), es: es.slice(1) },
      portions: portions.length > 0 ? portions : values.portions,
    };
    foodsById.set(id, food);
    return food;
  });
}
