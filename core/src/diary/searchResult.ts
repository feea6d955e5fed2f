import type { Locale } from '../catalogue/dialects';
import { getDisplayName, type LibraryFood } from '../catalogue/food';
import type { HouseholdMeasure } from '../catalogue/measures';
import { resolveAmount, type QueryAmount } from '../catalogue/queryAmount';
import { clamp } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { findHouseholdAmount } from './amounts';
import { DEFAULT_GRAMS } from './food';
import { listMeasures } from './measures';
import { NAME_MAX_LENGTH, type Portion } from './portion';

export interface MarkedPortion extends Portion {
  hasCatalogueValues?: boolean;
}

export interface SearchResult {
  /** Has the query's amount if that applies to this food. */
  portion: MarkedPortion;
  /** The synonym that matched, if the portion's name does not match the query itself. */
  matchedName?: string;
  /** The unit that the amount opens in. Undefined for a weight or a volume. */
  unit?: HouseholdMeasure;
  isLiquid: boolean;
}

/** Builds one of the food's own unit. */
export function buildLibraryPortion(food: LibraryFood, locale: Locale): Portion {
  const { id, kind, per100g } = food;
  const unitGrams = food.portions[0]?.grams;
  const name = getDisplayName(food, locale);
  const portion = { name, kind, per100g, grams: clamp(unitGrams ?? DEFAULT_GRAMS, GRAMS_RANGE) };
  return food.source === 'product'
    ? { ...portion, name: name.slice(0, NAME_MAX_LENGTH), barcode: id, servingG: unitGrams }
    : { ...portion, catalogueId: id };
}

/** A logged portion can be linked to a catalogue food and still have values of its own. */
export const markCatalogueValues = (portion: Portion, food?: LibraryFood): MarkedPortion => ({
  ...portion,
  hasCatalogueValues: !!portion.catalogueId && food?.per100g.kcal === portion.per100g.kcal,
});

/** `food` is the library food that `portion` came from, if any. */
export function buildSearchResult(
  portion: Portion,
  food?: LibraryFood,
  amount?: QueryAmount,
): SearchResult {
  const isLiquid = food?.isLiquid ?? false;
  if (portion.unweighed) return { portion, isLiquid };
  const portions = listMeasures(portion, food);
  const { grams, unit } = (amount && resolveAmount(amount, { portions, isLiquid })) ?? {
    grams: portion.grams,
    unit: findHouseholdAmount(portion.grams, portions)?.unit,
  };
  return { portion: markCatalogueValues({ ...portion, grams }, food), unit, isLiquid };
}
