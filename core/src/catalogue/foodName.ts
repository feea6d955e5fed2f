import { termsOf } from './words';

const createTermSet = (words: string) => new Set(termsOf(words));

/** Size, cut and presentation: none of them changes the nutrients per 100 g. */
const NEUTRAL_TERMS = createTermSet(`
  fresh ripe organic homemade plain small medium large big mini warm chilled leftover
  sliced slice chopped diced cubed cube shredded grated crumbled halved halves quartered peeled
  pitted wedge chunk piece strip floret spear sprig cut fillet filet boneless thin thick
  serving portion side handful garnish seasoned
  fresco fresca maduro madura casero casera pequeño pequeña mediano mediana grande
  picado picada rallado rallada troceado troceada pelado pelada laminado laminada
  rodaja rebanada loncha trozo dado gajo tira filete ración porción puñado
`);
const RAW_TERMS = createTermSet('raw uncooked crudo cruda');
const COOKED_TERMS = createTermSet(`
  cooked boiled steamed blanched simmered wilted cocido cocida cocinado cocinada hervido hervida vapor
`);
/** Frying is absent: it changes a food too much for the plain cooked values to apply. */
const METHOD_TERMS = createTermSet(`
  grilled roasted roast baked broiled seared charred poached braised stewed sauteed
  asado asada plancha parrilla horno horneado horneada salteado salteada escalfado guisado guisada
`);

export type FoodState = 'raw' | 'cooked' | 'unspecified';

export interface ParsedFoodName {
  /** The terms that identify the food, in their original order. */
  foodTerms: string[];
  /** Specific cooking methods, such as "roasted". */
  methodTerms: string[];
  state: FoodState;
}

const isPreparationTerm = (term: string) =>
  RAW_TERMS.has(term) || COOKED_TERMS.has(term) || METHOD_TERMS.has(term);

function detectState(terms: string[]): FoodState {
  if (terms.some((term) => COOKED_TERMS.has(term) || METHOD_TERMS.has(term))) return 'cooked';
  return terms.some((term) => RAW_TERMS.has(term)) ? 'raw' : 'unspecified';
}

/** Separates an English or Spanish food name into the food and its preparation. */
export function parseFoodName(name: string): ParsedFoodName {
  const terms = [...new Set(termsOf(name))];
  return {
    foodTerms: terms.filter((term) => !NEUTRAL_TERMS.has(term) && !isPreparationTerm(term)),
    methodTerms: terms.filter((term) => METHOD_TERMS.has(term)),
    state: detectState(terms),
  };
}
