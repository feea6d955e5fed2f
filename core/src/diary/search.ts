import type { Locale } from '../catalogue/dialects';
import type { FoodLibrary } from '../catalogue/library';
import { createMatcher } from '../catalogue/matcher';
import { simplifyQuery } from '../catalogue/query';
import { splitQueryAmount, type QueryAmount } from '../catalogue/queryAmount';
import { searchLibrary, type LibraryResults } from '../catalogue/searchLibrary';
import { servingOfFood } from './food';
import type { Portion } from './portion';
import { getFoodKey, listRecentFoods, type FoodHistory } from './recents';
import { buildLibraryPortion, buildSearchResult, type SearchResult } from './searchResult';

export const searchScopes = ['all', 'recent', 'own'] as const;
export type SearchScope = (typeof searchScopes)[number];

export interface SearchGroup {
  source: 'recent' | 'own' | 'catalogue' | 'similar' | 'common';
  results: SearchResult[];
}

/** `preview` limits the user's lists in scope "all", so that catalogue results stay on screen. */
const RESULT_LIMITS = { preview: 6, catalogue: 20, singleScope: 100 };
/** Shown while the query is empty: banana, egg, chicken breast, rice, bread and apple. */
const COMMON_FOOD_IDS = ['09040', '01129', '05064', '20045', '18069', '09003'];

interface PortionMatches {
  portions: Portion[];
  amount?: QueryAmount;
}

function createPortionFilter(portions: Portion[]) {
  const { findItems, findItemsWithTypos } = createMatcher(portions, ({ name }) => name);

  return (query: string, { amount, isSimilar, matchedQuery }: LibraryResults): PortionMatches => {
    if (!query) return { portions };
    const literalMatches = findItems(query);
    if (literalMatches.length > 0) return { portions: literalMatches };
    const foodQuery = amount ? splitQueryAmount(query).foodQuery : query;
    // A looser match for a name that the library knows is another food: "beef" for "beer".
    const matches = isSimilar
      ? findItemsWithTypos(simplifyQuery(foodQuery))
      : findItems(matchedQuery);
    return { portions: matches, amount };
  };
}

/** Keeps the first result for each food. */
function removeDuplicates(groups: SearchGroup[]): SearchGroup[] {
  const seenKeys = new Set<string>();
  function isFirstResult({ portion }: SearchResult) {
    const key = getFoodKey(portion);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  }
  return groups.map(({ source, results }) => ({ source, results: results.filter(isFirstResult) }));
}

const getLibraryId = ({ catalogueId, barcode }: Portion) => catalogueId ?? barcode;

/** Returns a search over recent foods, own foods and the library that lists each food once. */
export function createFoodSearch(library: FoodLibrary, history: FoodHistory, locale: Locale) {
  const filters = {
    recent: createPortionFilter(listRecentFoods(history)),
    own: createPortionFilter(history.ownFoods.map(servingOfFood)),
  };

  async function buildUserResults({ portions, amount }: PortionMatches, limit: number) {
    const listed = portions.slice(0, limit);
    const foods = await library.findFoods(listed.flatMap((portion) => getLibraryId(portion) ?? []));
    return listed.map((portion) => {
      const food = foods.find(({ id }) => id === getLibraryId(portion));
      return buildSearchResult(portion, food, amount);
    });
  }

  async function buildCommonGroup(): Promise<SearchGroup> {
    const foods = await library.findFoods(COMMON_FOOD_IDS);
    const results = foods.map((food) => buildSearchResult(buildLibraryPortion(food, locale), food));
    return { source: 'common', results };
  }

  function buildLibraryGroup({ matches, isSimilar, amount }: LibraryResults): SearchGroup {
    const results = matches.map(({ food, matchedName }) => ({
      ...buildSearchResult(buildLibraryPortion(food, locale), food, amount),
      matchedName,
    }));
    return { source: isSimilar ? 'similar' : 'catalogue', results };
  }

  async function findGroups(query: string, scope: SearchScope): Promise<SearchGroup[]> {
    const libraryResults = await searchLibrary(library, query, locale, RESULT_LIMITS.catalogue);
    const buildUserGroup = async (source: 'recent' | 'own', limit: number) => ({
      source,
      results: await buildUserResults(filters[source](query, libraryResults), limit),
    });
    if (scope !== 'all') return [await buildUserGroup(scope, RESULT_LIMITS.singleScope)];
    return removeDuplicates([
      await buildUserGroup('recent', RESULT_LIMITS.preview),
      await buildUserGroup('own', RESULT_LIMITS.preview),
      query ? buildLibraryGroup(libraryResults) : await buildCommonGroup(),
    ]);
  }

  return async (query: string, scope: SearchScope) =>
    (await findGroups(query.trim(), scope)).filter(({ results }) => results.length > 0);
}
