import type { Language } from '../language';
import { foldText } from '../text';
import { parseFoodName } from './foodName';
import { splitWords } from './words';

const WEIGHT_OR_VOLUME = /\b\d[\d.,/]* ?(g|grs?|gram(me|o)?s?|kg|oz|lbs?|ml|cl)\b/g;
const LEADING_COUNT =
  /^(\d[\d.,/⁄]*x?|x|an?|one|two|three|four|half|un[oa]?s?|dos|tres|cuatro|medi[oa]) /;
const LEADING_MEASURE =
  /^(an? )?(cup|glass|bowl|plate|can|bottle|scoop|tbsp|tsp|(table|tea)spoon|taza|vaso|copa|plato|tazon|bol|lata|botella|cucharad(it)?a)(e?s)? /;
/** The start of what accompanies the main food: "coffee no sugar", "eggs on toast". */
const ACCOMPANIMENT = / (with|without|no|on|in|con|sin) /;

const removeAmount = (query: string) =>
  foldText(query)
    .replace(WEIGHT_OR_VOLUME, '')
    .trim()
    .replace(LEADING_COUNT, '')
    .replace(LEADING_MEASURE, '');

/** Removes the amount, size and cooking method: "2 large boiled eggs" gives "eggs". Keeps "raw". */
const simplifyQuery = (query: string) =>
  splitWords(removeAmount(query))
    .filter((word) => {
      const { foodTerms, state } = parseFoodName(word);
      return foodTerms.length > 0 || state === 'raw';
    })
    .join(' ');

/** Returns `query` as written, without its amount, and simplified, in that order. */
export const listQueryVariants = (query: string) => [
  ...new Set([foldText(query), removeAmount(query), simplifyQuery(query)]),
];

/** Returns the results of `search` for the first variant of `query` that has any. */
export function searchWithFallback<Item>(query: string, search: (query: string) => Item[]) {
  for (const variant of listQueryVariants(query)) {
    const items = search(variant);
    if (items.length > 0) return items;
  }
  return [];
}

/**
 * Shortens `query` to its main food, then to two words of it, then one. The head noun is last in
 * English, first in Spanish.
 */
export function listBroaderQueries(query: string, language: Language): string[] {
  const [mainFood = '', accompaniment] = foldText(query).split(ACCOMPANIMENT);
  const words = splitWords(simplifyQuery(mainFood));
  const headQueries = [2, 1]
    .filter((wordCount) => wordCount < words.length)
    .map((wordCount) => (language === 'es' ? words.slice(0, wordCount) : words.slice(-wordCount)))
    .map((headWords) => headWords.join(' '));
  return accompaniment ? [...listQueryVariants(mainFood), ...headQueries] : headQueries;
}
