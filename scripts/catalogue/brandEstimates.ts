import type { CatalogueFood } from '@mesura/core/catalogue/food';
import { splitWords } from '@mesura/core/catalogue/words';
import { foodKinds } from '@mesura/core/foodKinds';
import { z } from 'zod';
import { nameListSchema, portionsSchema, readTable } from './readTable';
import { computeRecipe } from './recipes';

const estimateSchema = z.object({
  brands: nameListSchema,
  en: z.string(),
  es: z.string(),
  kind: z.enum(foodKinds),
  portions: portionsSchema,
  recipe: z.string(),
});

/** The values are not the brand's own, so each name says that it is an estimate. */
export function readBrandEstimates(ingredients: CatalogueFood[]): CatalogueFood[] {
  const foodsById = new Map(ingredients.map((food) => [food.id, food]));
  return readTable('tables/brandEstimates.csv', estimateSchema).flatMap(
    ({ brands, en, es, kind, portions, recipe }) =>
      brands.map((brand) => ({
        id: splitWords(`${brand} ${en}`).join('-'),
        source: 'branded',
        name: { en: `${brand} ${en} (estimate)`, es: `${brand}, ${es} (estimado)` },
        synonyms: { en: [], es: [] },
        description: '',
        kind,
        per100g: computeRecipe(recipe, foodsById),
        portions,
      })),
  );
}
