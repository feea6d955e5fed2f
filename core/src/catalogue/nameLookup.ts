import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import { listNames, type CatalogueFood } from './food';
import { parseFoodName, type FoodState } from './foodName';
import type { FoodLibrary } from './library';
import { termsOf } from './words';

/** USDA phrases that mark the default variety of a food, which nobody says when naming it. */
const DEFAULT_VARIETY_PHRASES = [
  'all (commercial )?(varieties|types|classes)',
  'canned, (chunky|prepared with equal volume water)',
  'commercial(ly prepared)?',
  'domesticated',
  'drained',
  '(dry|moist) heat',
  '(un)?enriched',
  'home[ -]prepared',
  'mature seeds',
  'meat only',
  'mixed species',
  'prepared[ -]from[ -]recipe',
  '(canned, )?ready[ -]to[ -](serve|eat)',
  'regular',
  'salad or cooking',
  'without (added )?salt( added)?',
];
const IGNORED_DESCRIPTION_TEXT = new RegExp(
  `\\([^)]*\\)|\\b(${DEFAULT_VARIETY_PHRASES.join('|')})\\b`,
  'gi',
);
/** A food is named with or without its USDA category: "muenster cheese" or "muenster". */
const CATEGORY_PREFIX =
  /^(salad(?= dressing)|(fish|mollusks|crustaceans|nuts|seeds|spices|cheese|game meat|candies|snacks|beverages|alcoholic beverages?|fast foods?|restaurant, \w+|melons|squash, \w+|desserts),)/i;
const UNCOOKED_DESCRIPTION = /\b(raw|uncooked|unprepared|dry(?! (heat|roasted)))\b/i;
const KINDS_EATEN_RAW: FoodKind[] = ['fruit', 'nut', 'salad'];

type NameIndex = Map<string, CatalogueFood[]>;

const buildExactKey = (name: string) => termsOf(name).join(' ');
const buildStateKey = (terms: string[], state: FoodState) =>
  `${state}:${[...terms].sort().join(' ')}`;

function buildNameIndex(foods: CatalogueFood[], getKeys: (food: CatalogueFood) => string[]) {
  const index: NameIndex = new Map();
  for (const food of foods) {
    for (const key of new Set(getKeys(food))) index.set(key, [...(index.get(key) ?? []), food]);
  }
  return index;
}

/** A label with a neutral word matches only exactly: "potato wedges" is not a name for potato. */
function buildLabelKeys(label: string) {
  const { foodTerms, methodTerms, state } = parseFoodName(label);
  const keyTerms = [...foodTerms, ...methodTerms];
  const stateTermCount = state !== 'unspecified' && methodTerms.length === 0 ? 1 : 0;
  const hasNeutralTerm = termsOf(label).length > keyTerms.length + stateTermCount;
  return [buildExactKey(label), ...(hasNeutralTerm ? [] : [buildStateKey(keyTerms, state)])];
}

function buildDescriptionKeys({ description, kind }: CatalogueFood) {
  const name = description.replace(IGNORED_DESCRIPTION_TEXT, '');
  return [name, name.replace(CATEGORY_PREFIX, '')].flatMap((variant) => {
    const { foodTerms, state } = parseFoodName(variant);
    const isEatenRaw = state === 'raw' && KINDS_EATEN_RAW.includes(kind);
    return buildStateKey(foodTerms, isEatenRaw ? 'unspecified' : state);
  });
}

const buildLabelIndex = (foods: CatalogueFood[], language: Language) =>
  buildNameIndex(foods, (food) => listNames(food, language).flatMap(buildLabelKeys));

let indexes: Record<Language | 'description', NameIndex> | undefined;

/** Indexes the everyday and generic foods in memory, so that `findFoodsByName` is synchronous. */
export async function loadNameLookup(library: FoodLibrary) {
  const everydayFoods = await library.listFoods('everyday');
  indexes = {
    en: buildLabelIndex(everydayFoods, 'en'),
    es: buildLabelIndex(everydayFoods, 'es'),
    description: buildNameIndex(await library.listFoods('generic'), buildDescriptionKeys),
  };
}

const isUncooked = ({ description }: CatalogueFood) => UNCOOKED_DESCRIPTION.test(description);
const isRaw = (food: CatalogueFood) => isUncooked(food) || KINDS_EATEN_RAW.includes(food.kind);

function lookUpName(index: NameIndex, name: string): CatalogueFood[] {
  const { foodTerms, methodTerms, state } = parseFoodName(name);
  const exactMatches = index.get(buildExactKey(name));
  if (exactMatches || foodTerms.length === 0) return exactMatches ?? [];

  const getFoods = (foodState: FoodState, terms = foodTerms) =>
    index.get(buildStateKey(terms, foodState)) ?? [];
  switch (state) {
    case 'cooked':
      return [
        ...getFoods('cooked', [...foodTerms, ...methodTerms]),
        ...getFoods('cooked'),
        ...getFoods('unspecified').filter((food) => !isUncooked(food)),
      ];
    case 'raw':
      return [...getFoods('raw'), ...getFoods('unspecified').filter(isRaw)];
    case 'unspecified':
      return [
        ...getFoods('unspecified'),
        ...getFoods('cooked'),
        ...getFoods('raw').filter(({ kind }) => kind === 'vegetable'),
      ];
  }
}

/**
 * Returns the foods that `name` denotes, best first. Unlike search, it accounts for every word of
 * `name` and accepts no prefix or typo. A name without a state means the food as it is eaten.
 */
export function findFoodsByName(name: string, language: Language): CatalogueFood[] {
  if (!indexes) throw new Error('findFoodsByName was called before loadNameLookup resolved');
  const labelledFoods = lookUpName(indexes[language], name);
  const needsFallback = labelledFoods.length === 0 && language === 'en';
  return [...new Set(needsFallback ? lookUpName(indexes.description, name) : labelledFoods)];
}
