import type { Language } from '../language';
import type { CatalogueFood } from './food';
import { descriptionMatcher, everydayMatcher } from './foodTables';
import { listBroaderQueries, searchWithFallback } from './query';
import { splitWords } from './words';

/** A shorter prefix matches thousands of USDA descriptions, none of them usefully. */
const MIN_DESCRIPTION_WORD_LENGTH = 3;
/** With fewer results than this, matches in the other language are appended. */
const MIN_OWN_LANGUAGE_RESULTS = 3;

export { findCatalogueFood } from './foodTables';

function searchLabels(query: string, language: Language, limit: number, allowTypos: boolean) {
  const foods = everydayMatcher[language]().search(query, limit, { allowTypos });
  if (foods.length >= MIN_OWN_LANGUAGE_RESULTS) return foods;
  const otherLanguageFoods = everydayMatcher[language === 'en' ? 'es' : 'en']()
    .search(query, limit, { allowTypos })
    .filter(({ id }) => !foods.some((food) => food.id === id));
  return [...foods, ...otherLanguageFoods].slice(0, limit);
}

function searchTables(query: string, language: Language, limit: number, allowTypos: boolean) {
  const foods = searchWithFallback(query, (text) =>
    searchLabels(text, language, limit, allowTypos),
  );
  // USDA's descriptions are English, and so numerous that near misses in them are mostly noise.
  const isFallbackOnly = language !== 'en' || allowTypos;
  const remainingCount = isFallbackOnly && foods.length > 0 ? 0 : limit - foods.length;
  const hasLongWord = splitWords(query).some((word) => word.length >= MIN_DESCRIPTION_WORD_LENGTH);
  if (remainingCount === 0 || !hasLongWord) return foods;
  return [...foods, ...descriptionMatcher.search(query, remainingCount, { allowTypos })];
}

/**
 * Returns everyday foods by their names in either language, then the other USDA foods.
 * If `query` matches nothing, typos are considered, and then broader queries.
 */
export function searchCatalogue(query: string, language: Language, limit = 20): CatalogueFood[] {
  const foods = searchTables(query, language, limit, false);
  if (foods.length > 0) return foods;
  const respelledFoods = searchTables(query, language, limit, true);
  if (respelledFoods.length > 0) return respelledFoods;
  for (const broaderQuery of listBroaderQueries(query, language)) {
    const broaderFoods = searchLabels(broaderQuery, language, limit, false);
    if (broaderFoods.length > 0) return broaderFoods;
  }
  return [];
}
