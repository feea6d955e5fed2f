import { searchCatalogue } from '../catalogue/catalogue';
import type { CatalogueFood } from '../catalogue/food';
import { everydayMatcher } from '../catalogue/foodTables';
import { createMatcher } from '../catalogue/matcher';
import { listQueryVariants, searchWithFallback } from '../catalogue/query';
import type { Language } from '../language';
import { clamp } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { servingOfFood } from './food';
import type { Portion } from './portion';
import { getFoodKey, listRecentFoods, type FoodHistory } from './recents';

export const searchScopes = ['all', 'recent', 'own'] as const;
export type SearchScope = (typeof searchScopes)[number];

export interface SearchGroup {
  source: 'recent' | 'own' | 'catalogue' | 'common';
  portions: Portion[];
}

/** `preview` limits the user's lists in scope "all", so that catalogue results stay on screen. */
const RESULT_LIMITS = { preview: 6, catalogue: 12, singleScope: 100 };
/** Their top catalogue results are shown while the query is empty. */
const COMMON_FOOD_QUERIES = ['banana', 'egg', 'chicken breast', 'white rice', 'bread', 'apple'];

export function buildCataloguePortion(food: CatalogueFood, language: Language): Portion {
  const { id: catalogueId, kind, per100g, portions } = food;
  const grams = clamp(portions[0]?.grams ?? 100, GRAMS_RANGE);
  return { name: food.name[language], kind, grams, per100g, catalogueId };
}

function createPortionFilter(portions: Portion[], language: Language) {
  const matcher = createMatcher(portions, ({ name }) => [name]);
  const isCatalogueName = (text: string) =>
    everydayMatcher[language]().search(text, 1, { allowTypos: false }).length > 0;

  return (query: string) => {
    if (!query) return portions;
    for (const variant of listQueryVariants(query)) {
      const matches = matcher.search(variant, Infinity, { allowTypos: false });
      // A looser match for a known name is another food: "beef" for "beer".
      if (matches.length > 0 || isCatalogueName(variant)) return matches;
    }
    return searchWithFallback(query, (variant) => matcher.search(variant));
  };
}

/** Returns the same Portion object for a food across queries, so that its row is not re-rendered. */
function createCatalogueFilter(language: Language) {
  const portionsById = new Map<string, Portion>();

  function getPortion(food: CatalogueFood): Portion {
    const portion = portionsById.get(food.id) ?? buildCataloguePortion(food, language);
    portionsById.set(food.id, portion);
    return portion;
  }

  return (query: string) => {
    const foods = query
      ? searchCatalogue(query, language, RESULT_LIMITS.catalogue)
      : COMMON_FOOD_QUERIES.flatMap((commonQuery) => searchCatalogue(commonQuery, 'en', 1));
    return foods.map(getPortion);
  };
}

function excludeFoods(portions: Portion[], excluded: Portion[]): Portion[] {
  const excludedKeys = new Set(excluded.map(getFoodKey));
  return portions.filter((portion) => !excludedKeys.has(getFoodKey(portion)));
}

/** Keeps the first `maxCount` portions of `groups`, and drops the groups that are left empty. */
/** Returns a search over recent foods, own foods and the catalogue that lists each food once. */
export function createFoodSearch(history: FoodHistory, language: Language) {
  const filters = {
    recent: createPortionFilter(listRecentFoods(history), language),
    own: createPortionFilter(history.ownFoods.map(servingOfFood), language),
    catalogue: createCatalogueFilter(language),
  };

  function findGroups(query: string, scope: SearchScope): SearchGroup[] {
    const { preview, singleScope } = RESULT_LIMITS;
    if (scope !== 'all') {
      return [{ source: scope, portions: filters[scope](query).slice(0, singleScope) }];
    }
    const recent = filters.recent(query).slice(0, preview);
    const own = excludeFoods(filters.own(query), recent).slice(0, preview);
    const catalogue = excludeFoods(filters.catalogue(query), [...recent, ...own]);
    return [
      { source: 'recent', portions: recent },
      { source: 'own', portions: own },
      { source: query ? 'catalogue' : 'common', portions: catalogue },
    ];
  }

  return (query: string, scope: SearchScope) =>
    findGroups(query.trim(), scope).filter(({ portions }) => portions.length > 0);
}
