import type { Language } from '../language';
import { foldText } from '../text';
import { parseFoodName } from './foodName';
import { splitWords } from './words';

const WEIGHT_OR_VOLUME = /\b\d[\d.,/]* ?(g|grs?|gram(me|o)?s?|kg|oz|lbs?|ml|cl)\b/g;
const LEADING_COUNT =
  /^(\d[\d.,/⁄]*x?|x|an?|one|two|three|four|half|un[oa]?s?|dos|tres|cuatro|medi[oa]) /;
const LEADING_MEASURE =
  /^(an? )?(cup|glass|bowl|plate|can|bottle|scoop|tbsp|tsp|(table|tea)spoon|taza|vaso|copa|plato|tazon|bol|lata|botella|cucharad(it)?a)(e?s)? /;

/** Removes the amount, size and cooking method: "2 large boiled eggs" gives "eggs". Keeps "raw". */
function simplifyQuery(query: string): string {
  const text = foldText(query)
    .replace(WEIGHT_OR_VOLUME, '')
    .trim()
    .replace(LEADING_COUNT, '')
    .replace(LEADING_MEASURE, '');
  return splitWords(text)
    .filter((word) => {
      const { foodTerms, state } = parseFoodName(word);
      return foodTerms.length > 0 || state === 'raw';
    })
    .join(' ');
}

/** Runs `search` on `query` as written and, if that finds nothing, on its simplified form. */
export function searchWithFallback<Item>(query: string, search: (query: string) => Item[]) {
  const items = search(query);
  if (items.length > 0) return items;
  const simplifiedQuery = simplifyQuery(query);
  return simplifiedQuery === foldText(query) ? items : search(simplifiedQuery);
}

/** Shortens `query` to two words, then one. The head noun is last in English, first in Spanish. */
export function listBroaderQueries(query: string, language: Language): string[] {
  const words = splitWords(simplifyQuery(query));
  return [2, 1]
    .filter((wordCount) => wordCount < words.length)
    .map((wordCount) => (language === 'es' ? words.slice(0, wordCount) : words.slice(-wordCount)))
    .map((headWords) => headWords.join(' '));
}
