import type { Amount } from '../diary/amounts';
import { FLUID_OUNCE, GRAM, MILLILITRE, OUNCE, type AmountUnit } from '../diary/amountUnits';
import { isWithin, roundTo } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber } from '../parseNumber';
import { foldText } from '../text';
import type { HouseholdMeasure, Measure } from './measures';

/** A weight, a volume, or a count of one of `measures`. With no `measures`, a count of the food itself. */
export type QueryAmount = Amount | { count: number; measures?: Measure[] };

/** Keyed by regular expression: the unit that the amount is shown in, and how many of it. */
const STANDARD_UNITS = Object.entries<[AmountUnit, number]>({
  'g|grs?|gram(?:me|o)?s?': [GRAM, 1],
  'kgs?|kilo(?:gramo?)?s?': [GRAM, 1000],
  'mls?|mill?ilit(?:er|re|ro)s?': [MILLILITRE, 1],
  cl: [MILLILITRE, 10],
  'l|lts?|lit(?:er|re|ro)s?': [MILLILITRE, 1000],
  'fl\\.? ?oz': [FLUID_OUNCE, 1],
  'oz|ounces?|onzas?': [OUNCE, 1],
  'lbs?|libras?': [OUNCE, 16],
});
const PIECE_MEASURES: Measure[] = ['piece', 'medium', 'large', 'small'];
const MEASURES_BY_UNIT = Object.entries<Measure[]>({
  'cups?|tazas?': ['cup'],
  'tbsp|tablespoons?|cucharadas?|cdas?': ['tbsp'],
  'tsp|teaspoons?|cucharaditas?|cditas?': ['tsp'],
  'glass(?:es)?|vasos?|copas?': ['glass', 'wineGlass'],
  'pints?|pintas?': ['pint'],
  'shots?|chupitos?|caballitos?': ['shot'],
  'cans?|latas?': ['can'],
  'bottles?|botellas?': ['bottle'],
  'bowls?|plates?|tazon(?:es)?|bol(?:es)?|platos?': ['bowl', 'plate'],
  'servings?|racion(?:es)?|porcion(?:es)?': ['serving', 'wedge', 'plate', 'bowl'],
  'handfuls?|punados?|punos?': ['handful'],
  'scoops?|bolas?|medidas?': ['scoop', 'ball'],
  'slices?|rebanadas?|lonchas?|rodajas?': ['slice', 'thinSlice', 'round', 'wedge'],
  'packets?|packs?|bags?|paquetes?|bolsas?': ['packet'],
  'cloves?|dientes?': ['clove'],
  'pieces?|piezas?|pzas?|unidad(?:es)?|trozos?': [...PIECE_MEASURES, 'wedge', 'slice', 'square'],
  small: ['small', ...PIECE_MEASURES],
  medium: ['medium', ...PIECE_MEASURES],
  large: ['large', ...PIECE_MEASURES],
});
const COUNT_BY_WORD = Object.entries({
  // A phrase that starts with an article must precede the article's own entry.
  '(?:un )?cuarto(?: de)?|a quarter of(?: an?)?': 0.25,
  '(?:un )?par de|a couple(?: of)?': 2,
  'half(?: an?)?|medi[oa]': 0.5,
  'an?|one|un[oa]?': 1,
  'two|dos': 2,
  'three|tres': 3,
  'four|cuatro': 4,
  'five|cinco': 5,
  'six|seis': 6,
  'seven|siete': 7,
  'eight|ocho': 8,
  'nine|nueve': 9,
  'ten|diez': 10,
  'twelve|doce': 12,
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

/** A numerator has one digit, so that the lean ratio in "93/7 ground beef" is not a fraction. */
const NUMBER = '(?:\\d+ )?\\d/\\d+|\\d*[.,]?\\d+';
const UNIT = joinPatterns([...STANDARD_UNITS, ...MEASURES_BY_UNIT]);
/** A food cannot start with "con", so "libra" is not a unit in "cuarto de libra con queso". */
const LEADING_AMOUNT = new RegExp(
  `^(?:(${NUMBER})(?: ?x)?|(${joinPatterns(COUNT_BY_WORD)})\\b)?(?: ?(${UNIT})\\.?)? (?:of |de )?(?!con |with )(.+)$`,
);
const TRAILING_AMOUNT = new RegExp(`^(.+?),? (?:(${NUMBER}) ?(${UNIT})|x ?(${NUMBER}))$`);
const HALF_SUFFIX = / (?:y medi[oa]|and a half)(?= (?:de|of) |$)/;

function parseCount(text: string): number | undefined {
  const [, whole = 0, numerator, denominator] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  const parsed = parseNumber(text, {});
  return parsed.ok ? parsed.value : findValue(COUNT_BY_WORD, text);
}

function buildAmount(countText = '1', unitText = '', extraCount = 0): QueryAmount | undefined {
  const parsedCount = parseCount(countText);
  if (parsedCount === undefined) return undefined;
  const count = parsedCount + extraCount;
  const [unit, factor = 1] = findValue(STANDARD_UNITS, unitText) ?? [];
  if (unit) return { grams: count * factor * unit.grams, unit };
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
  const [, digits, countWord, unit, foodQuery] =
    LEADING_AMOUNT.exec(text.replace(HALF_SUFFIX, '')) ?? [];
  if (!foodQuery) return { foodQuery: text };
  const extraCount = HALF_SUFFIX.test(text) ? 0.5 : 0;
  return { foodQuery, amount: buildAmount(digits ?? countWord, unit, extraCount) };
}

/** Like the `foodQuery` of `splitQueryAmount`, but with the case and accents that were typed. */
export function removeQueryAmount(query: string): string {
  const words = query.trim().split(/\s+/);
  const foodWords = splitQueryAmount(query).foodQuery.split(' ');
  const start = Math.max(
    0,
    words.findIndex((word) => foldText(word) === foodWords[0]),
  );
  return words
    .slice(start, start + foodWords.length)
    .join(' ')
    .replace(/,$/, '');
}

interface MeasuredFood {
  portions: HouseholdMeasure[];
  isLiquid?: boolean;
}

/** Returns one whole food: "2 grapefruits" is 2 pieces even if the food lists only a half. */
function findCountableUnit({ portions, isLiquid }: MeasuredFood): HouseholdMeasure | undefined {
  if (isLiquid) return portions[0];
  const unit = portions.find(({ measure }) => !BULK_MEASURES.includes(measure));
  return unit?.measure === 'half' ? { measure: 'piece', grams: unit.grams * 2 } : unit;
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

function weighAmount(amount: QueryAmount, food: MeasuredFood): Amount | undefined {
  if ('grams' in amount) {
    // "12 oz" of a drink means fluid ounces.
    const isFluid = food.isLiquid && amount.unit === OUNCE;
    return isFluid
      ? { grams: (amount.grams / OUNCE.grams) * FLUID_OUNCE.grams, unit: FLUID_OUNCE }
      : amount;
  }
  const { count, measures } = amount;
  const unit = measures
    ? measures.flatMap((name) => food.portions.filter(({ measure }) => measure === name))[0]
    : findCountableUnit(food);
  const measure = unit?.measure ?? measures?.[0];
  const unitGrams = unit?.grams ?? convertVolume(food, measure);
  if (!measure || !unitGrams) return undefined;
  return { grams: count * unitGrams, unit: { measure, grams: unitGrams } };
}

/** Returns undefined if `food` has no such unit, or if the weight is outside `GRAMS_RANGE`. */
export function resolveAmount(amount: QueryAmount, food: MeasuredFood): Amount | undefined {
  const resolved = weighAmount(amount, food);
  if (!resolved || !isWithin(resolved.grams, GRAMS_RANGE)) return undefined;
  return { ...resolved, grams: roundTo(resolved.grams, 1) };
}
