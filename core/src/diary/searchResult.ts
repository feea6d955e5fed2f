import type { Locale } from '../catalogue/dialects';
import { getDisplayName, type LibraryFood } from '../catalogue/food';
import { resolveAmount, type QueryAmount } from '../catalogue/queryAmount';
import { clamp, isWithin } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { UnitSystem } from '../units';
import { applyAmount, chooseUnit, getAmount, type Amount } from './amounts';
import { isStandardUnit } from './amountUnits';
import { DEFAULT_GRAMS } from './food';
import { getFoodMeasures } from './measures';
import { NAME_MAX_LENGTH, type Portion } from './portion';
import { getNutrientsKey } from './recents';

export interface MarkedPortion extends Portion {
  hasCatalogueValues?: boolean;
}

export interface SearchResult {
  /** Has the query's amount if that applies to this food. */
  portion: MarkedPortion;
  /** The synonym that matched, if the portion's name does not match the query itself. */
  matchedName?: string;
  /** The portion came from a library food, but has other values. */
  isEdited?: boolean;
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

interface ResultContext {
  unitSystem: UnitSystem;
  /** The library food that the portion came from. */
  food?: LibraryFood;
  amount?: QueryAmount;
}

/** A bare count of the user's own food means servings, or the unit that it was last logged in. */
function resolveOwnCount(portion: Portion, amount: QueryAmount): Amount | undefined {
  if (!('count' in amount) || (amount.measures && !amount.measures.includes('serving')))
    return undefined;
  const lastUnit = getAmount(portion).unit;
  const unit = isStandardUnit(lastUnit) ? getFoodMeasures(portion).portions[0] : lastUnit;
  const grams = amount.count * (unit?.grams ?? 0);
  return unit && isWithin(grams, GRAMS_RANGE) ? { grams, unit } : undefined;
}

function chooseAmount(portion: Portion, { unitSystem, food, amount }: ResultContext): Amount {
  const measures = getFoodMeasures(portion, food);
  const ownCount = amount && !food ? resolveOwnCount(portion, amount) : undefined;
  const queryAmount = amount && !portion.unweighed ? resolveAmount(amount, measures) : undefined;
  return (
    ownCount ??
    queryAmount ?? { grams: portion.grams, unit: chooseUnit(portion, measures, unitSystem) }
  );
}

export function buildSearchResult(portion: Portion, context: ResultContext): SearchResult {
  const { food } = context;
  return {
    portion: markCatalogueValues(applyAmount(portion, chooseAmount(portion, context)), food),
    isEdited: !!food && getNutrientsKey(food.per100g) !== getNutrientsKey(portion.per100g),
  };
}
