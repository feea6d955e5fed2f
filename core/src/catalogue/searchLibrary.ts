import { languages } from '../language';
import type { Locale } from './dialects';
import { listNames } from './food';
import type { FoodLibrary } from './library';
import { satisfiesQualifier, splitQualifiers } from './qualifiers';
import { hasAccompaniment, listBroaderQueries, simplifyQuery } from './query';
import { splitQueryAmount, type QueryAmount } from './queryAmount';
import { rankFoods, type FoodMatch } from './rankFoods';
import { correctSpelling, removeUnknownWords } from './spelling';
import { splitWords, termsOf } from './words';

export interface LibraryResults {
  matches: FoodMatch[];
  /** True if `matches` are guesses, found by respelling or dropping words that identify the food. */
  isSimilar: boolean;
  /** The form of the query that `matches` match. */
  matchedQuery: string;
  /** Undefined if the query has none, or if its number is part of a name, as in "3 Musketeers". */
  amount?: QueryAmount;
}

/** With more matches than this, related foods are not searched for. */
const FEW_MATCHES = 2;
const RELATED_CANDIDATE_LIMIT = 10;
/** A typo, so that the spelling terms are loaded too. */
const WARM_UP_QUERY = 'chiken';
/** "Un cuarto de pollo" is one of the food named "cuarto de pollo". */
const ARTICLE_BEFORE_QUARTER = /^un (?=cuarto )/i;

const normalizePhrase = (text: string) => ` ${splitWords(text).join(' ')}`;

/** Outside the everyday foods only the start of a name counts, since its end may state an amount. */
function isNamedByPhrase({ food, name, matchedName }: FoodMatch, phrase: string) {
  const offset = normalizePhrase(matchedName ?? name).indexOf(normalizePhrase(phrase));
  return food.source === 'everyday' ? offset >= 0 : offset === 0 && food.source !== 'product';
}

type MatchFinder = (query: string) => Promise<FoodMatch[]>;

/** A long name can contain the query's words by chance: "Instant Oatmeal, Banana Bread". */
function isWeakMatch({ food, name }: FoodMatch, query: string) {
  if (food.source === 'everyday' || food.source === 'prepared') return false;
  return splitWords(name)[0] !== splitWords(query)[0];
}

/** In "wheat thins", "thins" is part of a brand's name and not a cut. */
const isExactBrandedName = ({ food, name }: FoodMatch, query: string) =>
  food.source === 'branded' && termsOf(name).join() === termsOf(query).join();

/** Matches `query` without its qualifiers, and keeps the foods that satisfy all of them. */
async function findQualifiedMatches(findMatches: MatchFinder, query: string) {
  const { foodQuery, qualifiers } = splitQualifiers(query);
  const candidates = foodQuery && qualifiers.length > 0 ? await findMatches(foodQuery) : [];
  const foodTerms = termsOf(foodQuery);
  // A prefix or part of a name is not enough: "sal natural" is not "Salmón".
  const hasWholeName = ({ food }: FoodMatch) =>
    languages
      .flatMap((language) => listNames(food, language))
      .some((name) => termsOf(name).join() === foodTerms.join());
  const matches = candidates.filter(
    (match) =>
      qualifiers.every((qualifier) => satisfiesQualifier(match.food, qualifier)) &&
      hasWholeName(match),
  );
  return { matches, matchedQuery: foodQuery };
}

/** Matches every word of `query`, or every word but its size, cooking method and qualifiers. */
async function findRealMatches(findMatches: MatchFinder, query: string) {
  const literalMatches = await findMatches(query);
  const literal = { matches: literalMatches, matchedQuery: query };
  const [bestMatch] = literalMatches;
  if (bestMatch?.food.source === 'everyday') return literal;
  if (bestMatch && isExactBrandedName(bestMatch, query)) return literal;

  const simpleQuery = simplifyQuery(query);
  const simpleMatches = simpleQuery === query ? literalMatches : await findMatches(simpleQuery);
  if (hasAccompaniment(query) && (!bestMatch || isWeakMatch(bestMatch, query))) {
    const matches = simpleMatches.filter((match) => !isWeakMatch(match, simpleQuery));
    return { matches, matchedQuery: simpleQuery };
  }
  if (!bestMatch && simpleMatches.length === 0) {
    return findQualifiedMatches(findMatches, simpleQuery);
  }
  if (!bestMatch) return { matches: simpleMatches, matchedQuery: simpleQuery };

  // "grilled chicken breast" lists the plain food above the brands that have all three words.
  const [plainMatch] = simpleMatches;
  if (plainMatch?.food.source !== 'everyday') return literal;
  const otherMatches = literalMatches.filter(({ food }) => food !== plainMatch.food);
  return { matches: [plainMatch, ...otherMatches], matchedQuery: simpleQuery };
}

/** Lists the queries for similar foods, nearest first. `terms` are the correctly spelled terms. */
function listLooserQueries(terms: string[], query: string, { language }: Locale) {
  const respelledQuery = correctSpelling(terms, query);
  const queries = new Set([
    respelledQuery,
    simplifyQuery(respelledQuery),
    removeUnknownWords(terms, simplifyQuery(query)),
    ...listBroaderQueries(respelledQuery, language),
  ]);
  return [...queries].filter((text) => text !== query && text !== simplifyQuery(query));
}

/** Searches every source of the library, from the strictest reading of `query` to the loosest. */
export async function searchLibrary(
  library: FoodLibrary,
  query: string,
  locale: Locale,
  limit = 20,
): Promise<LibraryResults> {
  const findMatches: MatchFinder = (text) => rankFoods(library, text, locale, limit);
  const { foodQuery, amount } = splitQueryAmount(query);
  if (amount && 'count' in amount) {
    const phrase = query.replace(ARTICLE_BEFORE_QUARTER, '');
    const matches = await findMatches(phrase);
    if (matches.some((match) => isNamedByPhrase(match, phrase))) {
      return { matches, matchedQuery: phrase, isSimilar: false };
    }
  }

  const { matches, matchedQuery } = await findRealMatches(findMatches, foodQuery);
  if (matches.length > 0 || !foodQuery) {
    return { matches: matches.slice(0, limit), matchedQuery, amount, isSimilar: false };
  }

  for (const looserQuery of listLooserQueries(
    await library.listSpellingTerms(),
    foodQuery,
    locale,
  )) {
    const similarMatches = await findMatches(looserQuery);
    if (similarMatches.length > 0) {
      return { matches: similarMatches, matchedQuery: looserQuery, amount, isSimilar: true };
    }
  }
  return { matches: [], matchedQuery: foodQuery, amount, isSimilar: true };
}

/** For a query with few matches, finds foods of the same kind that share a word at either end. */
export async function findRelatedFoods(
  library: FoodLibrary,
  { matches, matchedQuery }: LibraryResults,
  locale: Locale,
): Promise<FoodMatch[]> {
  const [bestMatch] = matches;
  const [firstWord, ...otherWords] = splitWords(matchedQuery);
  const lastWord = otherWords.at(-1);
  if (!bestMatch || !firstWord || !lastWord || matches.length > FEW_MATCHES) return [];

  const isRelated = ({ food }: FoodMatch) =>
    food.kind === bestMatch.food.kind && matches.every((match) => match.food.id !== food.id);
  for (const word of locale.language === 'es' ? [firstWord, lastWord] : [lastWord, firstWord]) {
    const related = (await rankFoods(library, word, locale, RELATED_CANDIDATE_LIMIT)).filter(
      isRelated,
    );
    if (related.length > 0) return related;
  }
  return [];
}

/** Does the one-time work of a first search, such as preparing its statements, in advance. */
export async function warmUpSearch(library: FoodLibrary, locale: Locale) {
  await searchLibrary(library, WARM_UP_QUERY, locale);
}
