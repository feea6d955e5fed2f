import type { Locale } from '../catalogue/dialects';
import type { FoodLibrary } from '../catalogue/library';
import { createMatcher } from '../catalogue/matcher';
import { simplifyQuery } from '../catalogue/query';
import { splitQueryAmount, type QueryAmount } from '../catalogue/queryAmount';
import type { FoodMatch } from '../catalogue/rankFoods';
import { findRelatedFoods, searchLibrary, type LibraryResults } from '../catalogue/searchLibrary';
import type { UnitSystem } from '../units';
import { servingOfFood } from './food';
import { getLibraryId } from './measures';
import type { Portion } from './portion';
import { applyOwnFood, getVariantKey, listRecentFoods, type FoodHistory } from './recents';
import { listRecipeServings } from './recipe';
import { buildLibraryPortion, buildSearchResult, type SearchResult } from './searchResult';

export const searchScopes = ['all', 'favorites', 'recipes', 'own'] as const;
export type SearchScope = (typeof searchScopes)[number];

const userSources = ['recent', 'favorites', 'recipes', 'own'] as const;
type UserSource = (typeof userSources)[number];

export interface UserFoods extends FoodHistory {
  favorites?: Portion[];
}

export interface SearchGroup {
  source: UserSource | 'catalogue' | 'similar' | 'common' | 'estimate';
  results: SearchResult[];
}

/** `preview` limits the user's lists in scope "all", so that catalogue results stay on screen. */
const RESULT_LIMITS = { preview: 6, catalogue: 20, similar: 5 };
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
    const key = getVariantKey(portion);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  }
  return groups.map(({ source, results }) => ({ source, results: results.filter(isFirstResult) }));
}

const hasResults = ({ results }: SearchGroup) => results.length > 0;

/** Returns a search over the user's foods and the library that lists each food once. */
export function createFoodSearch(
  library: FoodLibrary,
  userFoods: UserFoods,
  locale: Locale,
  unitSystem: UnitSystem = 'metric',
) {
  const filters = {
    recent: createPortionFilter(listRecentFoods(userFoods)),
    favorites: createPortionFilter(userFoods.favorites ?? []),
    recipes: createPortionFilter(listRecipeServings(userFoods.ownFoods)),
    own: createPortionFilter(userFoods.ownFoods.filter(({ recipe }) => !recipe).map(servingOfFood)),
  };

  async function buildUserResults({ portions, amount }: PortionMatches, limit?: number) {
    const listed = portions.slice(0, limit);
    const foods = await library.findFoods(listed.flatMap((portion) => getLibraryId(portion) ?? []));
    return listed.map((portion) => {
      const food = foods.find(({ id }) => id === getLibraryId(portion));
      return buildSearchResult(portion, { unitSystem, food, amount });
    });
  }

  const buildLibraryResults = (
    matches: Pick<FoodMatch, 'food' | 'matchedName'>[],
    amount?: QueryAmount,
  ) =>
    matches.map(({ food, matchedName }) => {
      const libraryPortion = buildLibraryPortion(food, locale);
      // As in a barcode scan, the user's correction of a product replaces it.
      const portion = applyOwnFood(libraryPortion, userFoods.ownFoods) ?? libraryPortion;
      return { ...buildSearchResult(portion, { unitSystem, food, amount }), matchedName };
    });

  async function buildCommonGroup(): Promise<SearchGroup> {
    const foods = await library.findFoods(COMMON_FOOD_IDS);
    return { source: 'common', results: buildLibraryResults(foods.map((food) => ({ food }))) };
  }

  const buildSimilarGroup = (matches: FoodMatch[], amount?: QueryAmount): SearchGroup => ({
    source: 'similar',
    results: buildLibraryResults(matches.slice(0, RESULT_LIMITS.similar), amount),
  });

  const buildLibraryGroup = ({ matches, isSimilar, amount }: LibraryResults): SearchGroup =>
    isSimilar
      ? buildSimilarGroup(matches, amount)
      : { source: 'catalogue', results: buildLibraryResults(matches, amount) };

  async function buildGroups(query: string, scope: SearchScope, libraryResults: LibraryResults) {
    const buildUserGroup = async (source: UserSource, limit?: number): Promise<SearchGroup> => ({
      source,
      results: await buildUserResults(filters[source](query, libraryResults), limit),
    });
    if (scope !== 'all') return [await buildUserGroup(scope)];
    const userGroups = await Promise.all(
      userSources.map((source) => buildUserGroup(source, RESULT_LIMITS.preview)),
    );
    const libraryGroup = query ? buildLibraryGroup(libraryResults) : await buildCommonGroup();
    return removeDuplicates([...userGroups, libraryGroup]);
  }

  return async function searchFoods(query: string, scope: SearchScope) {
    const text = query.trim();
    const libraryResults = await searchLibrary(library, text, locale, RESULT_LIMITS.catalogue);
    const groups = (await buildGroups(text, scope, libraryResults)).filter(hasResults);
    if (scope !== 'all' || libraryResults.isSimilar) return groups;

    const relatedFoods = await findRelatedFoods(library, libraryResults, locale);
    const relatedGroup = buildSimilarGroup(relatedFoods, libraryResults.amount);
    return removeDuplicates([...groups, relatedGroup]).filter(hasResults);
  };
}
