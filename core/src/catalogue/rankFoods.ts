import type { Language } from '../language';
import { capitalise } from '../text';
import type { Locale } from './dialects';
import { getDisplayName, listNames, type FoodSource, type LibraryFood } from './food';
import type { FoodLibrary, IndexedName } from './library';
import { parseQueryWords, scoreName, type QueryWord } from './matcher';
import { termsOf } from './words';

const SOURCE_BONUS: Record<FoodSource, number> = {
  everyday: 0.4,
  prepared: 0.18,
  generic: 0.1,
  branded: 0.05,
  product: 0,
};
/** For a query that starts with the brand. */
const BRAND_QUERY_BONUS = 0.15;
const DISPLAY_NAME_BONUS = 0.06;
/** "Tuna" and "pan" are other foods in the other language. */
const OTHER_LANGUAGE_PENALTY = 0.55;
/** Keeps the many products that are named just "Milk" below the other milks. */
const MAX_PRODUCT_SCORE = 1.25;

export interface FoodMatch {
  food: LibraryFood;
  /** The name for the locale, with any brand. */
  name: string;
  /** The synonym that matched, if `name` does not match the query itself. */
  matchedName?: string;
}

interface ScoredName {
  name: IndexedName;
  score: number;
}

function scoreCandidate(name: IndexedName, words: QueryWord[], language: Language) {
  const isBrandQuery = name.source === 'branded' && name.terms[0] === words[0]?.term;
  const bonus = SOURCE_BONUS[name.source] + (isBrandQuery ? BRAND_QUERY_BONUS : 0);
  const score = scoreName(name.terms, words) + bonus;
  if (name.source === 'product') return Math.min(score, MAX_PRODUCT_SCORE);
  return name.language && name.language !== language ? score - OTHER_LANGUAGE_PENALTY : score;
}

/** A branded food's other wordings count only if the query has the brand, which is their first term. */
const isEligibleName = ({ source, isDisplayed, terms }: IndexedName, words: QueryWord[]) =>
  source !== 'branded' || isDisplayed || words.some(({ term }) => term === terms[0]);

/** Returns each food's best name, best first. */
function rankNames(names: IndexedName[], words: QueryWord[], language: Language) {
  const isOwnLanguage = (name: IndexedName) => (name.language ?? language) === language;
  const displayedIds = new Set(
    names.filter((name) => name.isDisplayed && isOwnLanguage(name)).map(({ foodId }) => foodId),
  );
  // A query that no name in `language` matches was typed in the other language.
  const queryLanguage = names.some((name) => name.language === language) ? language : undefined;
  const bestNames = new Map<string, ScoredName>();
  const scoredNames = names.map((name) => ({
    name,
    score: scoreCandidate(name, words, queryLanguage ?? name.language ?? language),
  }));
  const addBonus = ({ name, score }: ScoredName) =>
    score + (displayedIds.has(name.foodId) ? DISPLAY_NAME_BONUS : 0);
  for (const { name, score } of scoredNames.sort((a, b) => addBonus(b) - addBonus(a))) {
    if (!bestNames.has(name.foodId)) bestNames.set(name.foodId, { name, score });
  }
  return bestNames;
}

/** Returns the foods with a name that matches every word of `query`, best first. */
export async function rankFoods(
  library: FoodLibrary,
  query: string,
  locale: Locale,
  limit: number,
): Promise<FoodMatch[]> {
  const words = parseQueryWords(query);
  const names = (await library.findNames(words)).filter((name) => isEligibleName(name, words));
  const bestNames = rankNames(names, words, locale.language);
  const foods = await library.findFoods([...bestNames.keys()].slice(0, limit));
  // The index flags every dialect's name as displayed, so the bonus is recomputed for `locale`.
  const scoredMatches = foods.map((food) => {
    const name = getDisplayName(food, locale);
    const { name: bestName, score } = bestNames.get(food.id) as ScoredName;
    if (scoreName(termsOf(name), words) > 0) {
      return { match: { food, name }, score: score + DISPLAY_NAME_BONUS };
    }
    const synonym = listNames(food, bestName.language ?? locale.language)[bestName.position];
    // The index also has other wordings of `name`, under its own position.
    const matchedName = synonym && synonym !== name ? capitalise(synonym) : undefined;
    return { match: { food, name, matchedName }, score };
  });
  return scoredMatches.sort((a, b) => b.score - a.score).map(({ match }) => match);
}
