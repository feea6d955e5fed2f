import { listNames } from '../catalogue/food';
import { parseFoodName } from '../catalogue/foodName';
import { termsOf } from '../catalogue/words';
import { languages, type Language } from '../language';
import { sum } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber } from '../parseNumber';
import { foldText } from '../text';
import { findCandidates } from './catalogueStep';
import type { MealItem } from './mealItem';
import { splitClauses } from './mentions';

/** "+50 g rice" adjusts an amount instead of stating it. */
const SIGNED_NUMBER = /[+−-]\d|^\s*\+/;
/** "2 150 g burgers" is two burgers of 150 g, although it also parses as 2150 g. */
const COUNT_BEFORE_WEIGHT = /\d \d{3}/;
/** A clause that makes the preceding weight differ from the edible weight as served. */
const WEIGHT_QUALIFIER =
  /^((weighed|measured|pesad[oa]s?|peso|en|the) )*(raw|dry|uncooked|before cooking|each|bones?( in)?|shells?|crud[oa]s?|sec[oa]s?|sin cocer|antes de co\w+|cada un[oa]|huesos?|cascara)( weight)?$/;
const WEIGHT =
  /(?:\d+ )?[\d.½¼¾][\d.,/½¼¾]*\s*(?:g|grs?|gram(?:me|o)?s?|kgs?|kilo\w*|oz|ounces?|onzas?|lbs?|pounds?|libras?)\b/gi;
const FILLER_TERMS = new Set(
  termsOf(`i it its that thats this there theres is are was were had have ate my weighs weighed
    exactly about only just actually es son era eran fue fueron hay habia comi mi pesa pesan peso
    pesaba pese exactamente unos unas solo realidad`),
);
/** "30 g protein" gives a nutrient, not the weight of the protein shake. */
const NUTRIENT_TERMS = new Set(termsOf('protein proteina carbs carbohidratos fat grasa'));

export interface StatedAmount {
  grams: number;
  foodTerms: string[];
  isRawWeight: boolean;
}

function parseClause(clause: string): StatedAmount | undefined {
  if (SIGNED_NUMBER.test(clause) || COUNT_BEFORE_WEIGHT.test(clause)) return undefined;
  const weight = parseNumber(clause.match(WEIGHT)?.[0] ?? '', { unit: 'g', range: GRAMS_RANGE });
  const name = parseFoodName(clause.replace(WEIGHT, ' '));
  const foodTerms = name.foodTerms.filter((term) => !FILLER_TERMS.has(term));
  if (!weight.ok || foodTerms.every((term) => NUTRIENT_TERMS.has(term))) return undefined;
  return { grams: weight.value, foodTerms, isRawWeight: name.state === 'raw' };
}

/** Splits an unpunctuated list: "180g rice 120g chicken" or "rice 180g chicken 120g". */
function splitAtWeights(clause: string): string[] {
  const weights = [...clause.matchAll(WEIGHT)];
  const endIndexes = weights.map((weight) => weight.index + weight[0].length);
  const isWeightLast = endIndexes.at(-1) === clause.trimEnd().length;
  const splitIndexes = isWeightLast
    ? endIndexes.slice(0, -1)
    : weights.slice(1).map(({ index }) => index);
  return [0, ...splitIndexes].map((start, index) => clause.slice(start, splitIndexes[index]));
}

/** Extracts weights such as "180 g rice" or "el pollo pesa 6 oz" from `text`. */
export const parseStatedAmounts = (text: string): StatedAmount[] =>
  splitClauses(text)
    .filter((_, index, clauses) => !WEIGHT_QUALIFIER.test(foldText(clauses[index + 1] ?? '')))
    .flatMap(splitAtWeights)
    .flatMap((clause) => parseClause(clause) ?? []);

/** Requires the head noun, so that "rice" refers to "brown rice" but not to "rice pudding". */
function refersToName({ foodTerms }: StatedAmount, name: string, language: Language) {
  const nameTerms = parseFoodName(name).foodTerms;
  const headNoun = language === 'es' ? nameTerms[0] : nameTerms.at(-1);
  return foodTerms.includes(headNoun ?? '') && foodTerms.every((term) => nameTerms.includes(term));
}

function refersToItem(amount: StatedAmount, { food, generic = '' }: MealItem, language: Language) {
  if (amount.isRawWeight && parseFoodName(`${food.name} ${generic}`).state !== 'raw') return false;
  if (refersToName(amount, food.name, language) || refersToName(amount, generic, 'en')) return true;
  return findCandidates({ name: food.name, generic }, language).some((candidate) =>
    languages.some((labelLanguage) =>
      listNames(candidate, labelLanguage).some((label) =>
        refersToName(amount, label, labelLanguage),
      ),
    ),
  );
}

/** True when the model split one weight ("300 g de arroz con pollo") between several items. */
function isSplitBetweenItems(amount: StatedAmount, items: MealItem[]) {
  const statedGrams = items.filter((item) => item.stated).map((item) => item.grams);
  return statedGrams.length > 1 && Math.abs(sum(statedGrams) - amount.grams) < 1;
}

/**
 * Sets each weight in `text` on the one item that it refers to, whatever the model estimated.
 * A clause with any other word ("20 g more rice") is left to the model.
 */
export function applyStatedAmounts(items: MealItem[], text: string, language: Language) {
  const statedGrams = new Map<MealItem, number>();
  for (const amount of parseStatedAmounts(text)) {
    const [item, ...otherItems] = items.filter((each) => refersToItem(amount, each, language));
    if (!item || otherItems.length > 0 || isSplitBetweenItems(amount, items)) continue;
    statedGrams.set(item, (statedGrams.get(item) ?? 0) + amount.grams);
  }
  return items.map((item): MealItem => {
    const grams = statedGrams.get(item);
    return grams === undefined ? item : { ...item, grams, stated: true };
  });
}
