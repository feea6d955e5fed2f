import { hasExcessEnergy } from '@mesura/core/barcode/label';
import type { CatalogueFood } from '@mesura/core/catalogue/food';
import type { HouseholdMeasure } from '@mesura/core/catalogue/measures';
import { splitWords } from '@mesura/core/catalogue/words';
import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import { isWithin, roundTo } from '@mesura/core/numbers';
import { kcalFromMacros } from '@mesura/core/nutrition';
import { cleanBrandedName } from './brandNames';
import { buildFood, type FoodDataRow } from './foodDataCentral';
import { portionsOf, SERVING_GRAMS_RANGE } from './portions';

const NOT_ONE_RETAIL_FOOD =
  /\b(variety|assort(ed|ment)|bulk|food ?service|display|shipper|pallet|case|gift|kit|mixed pack|decorations?)\b/i;
/** Such a serving weighs more than the product that the values describe. */
const PREPARED_SERVING = /\bwith\b.*\bmilk\b|prepared/i;
/** Fibre and sugar alcohols lower the energy below that of the macros, but not by more than this. */
const MIN_MACRO_ENERGY_RATIO = 0.6;
const ABBREVIATION =
  /^((?!bbq|dry|fry)[^aeiou\d]{2,}|.*(\d[a-z]|[a-z]\d|\d{4}).*|orig|choc|van|straw|dann|esl|asst|org|icecream)$/;
const MIN_WORD_COUNT = 4;
const ENERGY_TOLERANCE_KCAL = 5;

function hasConsistentValues({ per100g }: FoodDataRow) {
  const minKcal = MIN_MACRO_ENERGY_RATIO * kcalFromMacros(per100g) - ENERGY_TOLERANCE_KCAL;
  return per100g.kcal >= minKcal && !hasExcessEnergy(per100g);
}

/** Rejects a name with a warehouse abbreviation, such as "Chry 20oza" or "Strawberrysmoothie". */
function createReadabilityCheck(rows: FoodDataRow[]) {
  const wordCounts = new Map<string, number>();
  for (const word of rows.flatMap(({ description }) => splitWords(description))) {
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }
  const isReadableWord = (word: string) =>
    !ABBREVIATION.test(word) && (wordCounts.get(word) ?? 0) >= MIN_WORD_COUNT;
  // The first word belongs to the brand, which may be rare.
  return (name: string) =>
    name.length <= NAME_MAX_LENGTH && splitWords(name).slice(1).every(isReadableWord);
}

/** The label's serving, and the unit that it is counted in: "2 cookies" also gives one piece. */
function listLabelPortions({ servingText, servingG }: FoodDataRow): HouseholdMeasure[] {
  const serving: HouseholdMeasure = { measure: 'serving', grams: roundTo(servingG, 0) };
  const [unit] = portionsOf([{ grams: servingG, wording: servingText }]);
  if (!unit || unit.measure === 'oz' || unit.measure === 'serving') return [serving];
  return Math.round(unit.grams) === serving.grams ? [unit] : [serving, unit];
}

export function buildBrandedFoods(brandedRows: FoodDataRow[]): CatalogueFood[] {
  const isReadable = createReadabilityCheck(brandedRows);
  return brandedRows.flatMap((row) => {
    if (NOT_ONE_RETAIL_FOOD.test(row.description)) return [];
    const name = cleanBrandedName(row.description);
    if (!name || !isReadable(name) || !hasConsistentValues(row)) return [];
    const food = buildFood(row, 'branded', name);
    const hasServing =
      isWithin(row.servingG, SERVING_GRAMS_RANGE) && !PREPARED_SERVING.test(row.servingText);
    return hasServing ? { ...food, portions: listLabelPortions(row) } : food;
  });
}
