import type { CatalogueFood } from '@mesura/core/catalogue/food';
import { z } from 'zod';
import { nameListSchema, readTable } from './readTable';

const optionalNameListSchema = nameListSchema.transform((names) => names.filter(Boolean));

const rowsByName = new Map(
  readTable(
    'tables/preparedSynonyms.csv',
    z.object({ name: z.string(), en: optionalNameListSchema, es: optionalNameListSchema }),
  ).map((row) => [row.name, row]),
);

/** Adds the names that people use for a dish: "dolmas" for "Grape leaves stuffed with rice". */
export function addPreparedSynonyms(food: CatalogueFood): CatalogueFood {
  const row = rowsByName.get(food.name.en);
  if (!row) return food;
  const [spanishName = food.name.es, ...spanishSynonyms] = row.es;
  return {
    ...food,
    name: { ...food.name, es: spanishName },
    synonyms: {
      en: [...food.synonyms.en, ...row.en],
      es: [...food.synonyms.es, ...spanishSynonyms],
    },
  };
}
