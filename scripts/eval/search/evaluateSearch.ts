import type { FoodLibrary } from '@mesura/core/catalogue/library';
import { createFoodSearch } from '@mesura/core/diary/search';
import { languages } from '@mesura/core/language';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const querySchema = z.object({
  query: z.string(),
  language: z.string().toLowerCase().pipe(z.enum(languages)),
  group: z.string().default('all'),
});
export type SearchQuery = z.infer<typeof querySchema>;

export function parseQueries(tsv: string): SearchQuery[] {
  const options = { bom: true, columns: true, relax_quotes: true, skip_empty_lines: true } as const;
  return parse(tsv, { ...options, delimiter: '\t' }).map((row, index) => {
    const { data, error } = querySchema.safeParse(row);
    if (!data) throw new Error(`Invalid query row ${index + 1}: ${z.prettifyError(error)}`);
    return data;
  });
}

/** Lists what Search shows a user with no history. A matched synonym follows the name. */
export async function listResults(
  library: FoodLibrary,
  { query, language }: SearchQuery,
  regionCode?: string,
) {
  const searchFoods = createFoodSearch(
    library,
    { rows: [], ownFoods: [] },
    { language, regionCode },
  );
  return (await searchFoods(query, 'all')).flatMap(({ source, results }) =>
    results.map(({ portion, matchedName }) => ({
      name: matchedName ? `${portion.name} (${matchedName})` : portion.name,
      kcalPer100g: portion.per100g.kcal,
      ...(source === 'similar' && { similar: true }),
    })),
  );
}
