import { isMeasure, type Measure, type HouseholdMeasure } from '@mesura/core/catalogue/measures';
import { isWithin, roundTo } from '@mesura/core/numbers';

const FLUID_OUNCES_PER_CUP = 8;
/** Leaves out pinches and whole roasts. */
export const SERVING_GRAMS_RANGE = { min: 1, max: 700 };

const PIECES =
  /^(item|unit|each|fruit|cookie|cracker|patty|link|roll|sandwich|biscuit|muffin|pastry|waffle|pancake|drumstick|thigh|wing|frankfurter|burrito|tortilla|bagel|egg|pepper|potato)$/;
const otherSpellings: Record<string, Measure> = {
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
  container: 'pot',
  package: 'packet',
};

interface Weight {
  grams: number;
  /** Such as ".5 cup, chopped" or "3 oz". */
  wording: string;
}

function portionOf({ grams, wording }: Weight): HouseholdMeasure | undefined {
  const [, count, unit = ''] = /^([\d.]+) (fl oz|[a-z]+)/.exec(wording.toLowerCase()) ?? [];
  // "1 unit (yield from 1 lb raw)" is a cooking yield, not something that is served.
  if (!count || /yield from (1|\.5) lb/.test(wording)) return undefined;
  const each = grams / Number(count);
  if (unit === 'fl oz') return { measure: 'cup', grams: each * FLUID_OUNCES_PER_CUP };
  const word = unit.replace(/([^s])s$/, '$1');
  const measure = isMeasure(word) ? word : PIECES.test(word) ? 'piece' : otherSpellings[word];
  return measure && { measure, grams: each };
}

export const portionsOf = (weights: Weight[]): HouseholdMeasure[] =>
  weights
    .flatMap((weight) => portionOf(weight) ?? [])
    .filter(({ grams }) => isWithin(grams, SERVING_GRAMS_RANGE))
    .filter(({ measure }, at, all) => all.findIndex((other) => other.measure === measure) === at)
    .sort((a, b) => Number(a.measure === 'oz') - Number(b.measure === 'oz'))
    .map(({ measure, grams }) => ({ measure, grams: roundTo(grams, grams < 20 ? 1 : 0) }));
