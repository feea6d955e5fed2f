import { isWithin, roundTo } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber } from '../parseNumber';
import { foldText } from '../text';
import type { HouseholdMeasure, Measure } from './measures';

/** A weight, or a count of one of `measures`. With no `measures`, a count of the food itself. */
export type QueryAmount = { grams: number } | { count: number; measures?: Measure[] };

export interface ResolvedAmount {
  grams: number;
  /** Undefined if the amount is a weight or a volume. */
  unit?: HouseholdMeasure;
}

/** Keyed by regular expression. The diary stores 1 ml as 1 g. */
const GRAMS_BY_UNIT = Object.entries({
  'g|grs?|gram(?:me|o)?s?|ml|mill?ilit(?:er|re|ro)s?': 1,
  'kg|kilos?|l|lit(?:er|re|ro)s?': 1000,
  cl: 10,
  'fl\\.? ?oz': 29.57,
  'oz|ounces?|onzas?': 28.35,
  'lbs?|libras?': 453.6,
});
const PIECE_MEASURES: Measure[] = ['piece', 'medium', 'large', 'small'];
const MEASURES_BY_UNIT = Object.entries<Measure[]>({
  'cups?|tazas?': ['cup'],
  'tbsp|tablespoons?|cucharadas?|cdas?': ['tbsp'],
  'tsp|teaspoons?|cucharaditas?': ['tsp'],
  'glass(?:es)?|vasos?|copas?': ['glass', 'wineGlass'],
  'pints?|pintas?': ['pint'],
  'shots?|chupitos?|caballitos?': ['shot'],
  'cans?|latas?': ['can'],
  'bottles?|botellas?': ['bottle'],
  'bowls?|plates?|tazon(?:es)?|bol(?:es)?|platos?': ['bowl', 'plate'],
  'servings?|racion(?:es)?|porcion(?:es)?': ['serving', 'wedge', 'plate', 'bowl'],
  'handfuls?|punados?': ['handful'],
  'scoops?|bolas?|medidas?': ['scoop', 'ball'],
  'slices?|rebanadas?|lonchas?|rodajas?': ['slice', 'thinSlice', 'round', 'wedge'],
  'packets?|packs?|bags?|paquetes?|bolsas?': ['packet'],
  'cloves?|dientes?': ['clove'],
  'pieces?|piezas?|unidad(?:es)?|trozos?': [...PIECE_MEASURES, 'wedge', 'slice', 'square'],
  small: ['small', ...PIECE_MEASURES],
  medium: ['medium', ...PIECE_MEASURES],
  large: ['large', ...PIECE_MEASURES],
});
const COUNT_BY_WORD = Object.entries({
  'half(?: an?)?|medi[oa]': 0.5,
  'an?|one|un[oa]?': 1,
  'two|dos': 2,
  'three|tres': 3,
  'four|cuatro': 4,
  'five|cinco': 5,
  'six|seis': 6,
});
const MILLILITRES: Partial<Record<Measure, number>> = {
  cup: 240,
  glass: 240,
  tbsp: 15,
  tsp: 5,
  pint: 473,
};
/** "10 almonds" is not 10 of any of these. */
const BULK_MEASURES: Measure[] = ['cup', 'tbsp', 'tsp', 'oz', 'handful', 'serving', 'packet'];

const joinPatterns = (table: [string, unknown][]) => table.map(([pattern]) => pattern).join('|');
const findValue = <Value>(table: [string, Value][], word: string) =>
  table.find(([pattern]) => new RegExp(`^(?:${pattern})$`).test(word))?.[1];

const NUMBER = '(?:\\d+ )?\\d+/\\d+|\\d*[.,]?\\d+';
const UNIT = joinPatterns([...GRAMS_BY_UNIT, ...MEASURES_BY_UNIT]);
const LEADING_AMOUNT = new RegExp(
  `^(?:(${NUMBER})(?: ?x)?|(${joinPatterns(COUNT_BY_WORD)})\\b)?(?: ?(${UNIT})\\.?)? (?:of |de )?(.+)$`,
);
const TRAILING_AMOUNT = new RegExp(`^(.+?),? (?:(${NUMBER}) ?(${UNIT})|x ?(${NUMBER}))$`);

function parseCount(text: string): number | undefined {
  const [, whole = 0, numerator, denominator] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  const parsed = parseNumber(text, {});
  return parsed.ok ? parsed.value : findValue(COUNT_BY_WORD, text);
}

function buildAmount(countText = '1', unitText = ''): QueryAmount | undefined {
  const count = parseCount(countText);
  if (count === undefined) return undefined;
  const unitGrams = findValue(GRAMS_BY_UNIT, unitText);
  if (unitGrams) return { grams: count * unitGrams };
  return { count, measures: findValue(MEASURES_BY_UNIT, unitText) };
}

/** Splits "2 rebanadas de pan" or "chicken 200g" into the food and its amount. */
export function splitQueryAmount(query: string): { foodQuery: string; amount?: QueryAmount } {
  // Folding turns "½" into digits around a fraction slash, so "1½" needs a space first.
  const text = foldText(query.replace(/[¼-¾⅓⅔]/g, ' $&')).replaceAll('⁄', '/');
  const [, leadingFood, quantity, trailingUnit, multiplier] = TRAILING_AMOUNT.exec(text) ?? [];
  if (leadingFood) {
    return { foodQuery: leadingFood, amount: buildAmount(quantity ?? multiplier, trailingUnit) };
  }
  const [, digits, countWord, unit, foodQuery] = LEADING_AMOUNT.exec(text) ?? [];
  if (!foodQuery) return { foodQuery: text };
  return { foodQuery, amount: buildAmount(digits ?? countWord, unit) };
}

interface MeasuredFood {
  portions: HouseholdMeasure[];
  isLiquid?: boolean;
}

function findCountableUnit({ portions, isLiquid }: MeasuredFood) {
  return isLiquid ? portions[0] : portions.find(({ measure }) => !BULK_MEASURES.includes(measure));
}

/** Weighs a volume `measure` that the food lacks, by the density of one that it has. */
function convertVolume({ portions, isLiquid }: MeasuredFood, measure?: Measure) {
  const millilitres = measure && MILLILITRES[measure];
  if (!millilitres) return undefined;
  for (const portion of portions) {
    const portionMillilitres = MILLILITRES[portion.measure];
    if (portionMillilitres) return (portion.grams / portionMillilitres) * millilitres;
  }
  return isLiquid ? millilitres : undefined;
}

function weighAmount(amount: QueryAmount, food: MeasuredFood): ResolvedAmount | undefined {
  if ('grams' in amount) return amount;
  const { count, measures } = amount;
  const unit = measures
    ? measures.flatMap((name) => food.portions.filter(({ measure }) => measure === name))[0]
    : findCountableUnit(food);
  const unitGrams = unit?.grams ?? convertVolume(food, measures?.[0]);
  return unitGrams ? { grams: count * unitGrams, unit } : undefined;
}

/** Returns undefined if `food` has no such unit, or if the weight is outside `GRAMS_RANGE`. */
export function resolveAmount(amount: QueryAmount, food: MeasuredFood): ResolvedAmount | undefined {
  const resolved = weighAmount(amount, food);
  if (!resolved || !isWithin(resolved.grams, GRAMS_RANGE)) return undefined;
  return { ...resolved, grams: roundTo(resolved.grams, 1) };
}
