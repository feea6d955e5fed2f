import type { Language } from '../language';
import { foldText } from '../text';
import { parseFoodName } from './foodName';
import { splitWords } from './words';

/** The start of what accompanies the main food: "coffee no sugar", "eggs on toast". */
const ACCOMPANIMENT = / (with|without|no|on|in|con|sin) /;

export const hasAccompaniment = (query: string) => ACCOMPANIMENT.test(query);

/** Removes the size and cooking method: "large boiled eggs" gives "eggs". Keeps "raw". */
export const simplifyQuery = (query: string) =>
  splitWords(query)
    .filter((word) => {
      const { foodTerms, state } = parseFoodName(word);
      return foodTerms.length > 0 || state === 'raw';
    })
    .join(' ');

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
  return accompaniment ? [mainFood, words.join(' '), ...headQueries] : headQueries;
}
