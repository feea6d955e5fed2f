import type { ScanFood } from '../contract/scan';
import type { Language } from '../language';
import { isWithin } from '../numbers';
import { GRAMS_RANGE, scaleNutrients, type Nutrients } from '../nutrition';
import {
  createCatalogueScanFood,
  findCandidates,
  resolveFood,
  type FoodEstimate,
} from './catalogueStep';
import { MAX_ALTERNATIVES } from './limits';
import { buildNameKey, ImplausibleReplyError, isDrinkKind, type MealItem } from './mealItem';
import type { ModelItem } from './modelReply';
import {
  clampNutrients,
  hasConsistentEnergy,
  hasMissingEnergy,
  isPossible,
  MAX_KCAL_PER_GRAM,
  repairNutrients,
} from './plausibility';

/** Below `DOUBTFUL_BELOW`, so that the review can flag a repaired or inconsistent item. */
const FLAGGED_CONFIDENCE = 0.3;
const NEGLIGIBLE_KCAL_PER_100G = 25;

type NamedPortion = Pick<ModelItem, 'name' | 'generic' | 'kind' | 'addedFatG' | 'nutrientsStated'> &
  Nutrients;

function createEstimate(portion: NamedPortion, grams: number): FoodEstimate {
  const { name, generic, kind, nutrientsStated, addedFatG = 0, fatG } = portion;
  const per100g = scaleNutrients(portion, 100 / grams);
  const addedFatRatio = Math.max(0, Math.min(addedFatG, fatG, grams)) / grams;
  return { name, generic, kind, per100g, addedFatRatio, nutrientsStated };
}

/** A sweetener's label has carbohydrate and no energy, so stated values may too. */
const isCredible = ({ per100g, nutrientsStated }: FoodEstimate) =>
  isPossible(per100g) && (nutrientsStated || !hasMissingEnergy(per100g));

/** Alcohol has energy that no macro accounts for. */
const isInconsistentEstimate = ({ values, kind, per100g }: ScanFood) =>
  values === 'estimate' && kind !== 'alcohol' && !hasConsistentEnergy(per100g);

const resolveCredibleFood = (estimate: FoodEstimate, language: Language) =>
  resolveFood({ ...estimate, per100g: clampNutrients(estimate.per100g) }, language);

function repairFood(estimate: FoodEstimate, language: Language): ScanFood {
  const per100g = repairNutrients(estimate.per100g);
  if (per100g) return resolveFood({ ...estimate, per100g }, language);
  const [knownFood] = findCandidates(estimate, language);
  if (knownFood && !estimate.nutrientsStated) {
    return createCatalogueScanFood(estimate.name, knownFood);
  }
  throw new ImplausibleReplyError(`Impossible per100g: ${JSON.stringify(estimate.per100g)}`);
}

function resolveAlternatives(item: ModelItem, language: Language): ScanFood[] {
  const { kind, grams, addedFatG } = item;
  const estimatesByName = new Map(
    (item.alternatives ?? [])
      .map((alternative) => createEstimate({ ...alternative, kind, addedFatG }, grams))
      .filter(isCredible)
      .map((estimate) => [buildNameKey(estimate.name), estimate]),
  );
  estimatesByName.delete(buildNameKey(item.name));
  return [...estimatesByName.values()]
    .slice(0, MAX_ALTERNATIVES)
    .map((estimate) => resolveCredibleFood(estimate, language));
}

/**
 * Zero calories for a solid food may be a blank reply or a sugar-free product. Returns the
 * catalogue's version, for the user to choose.
 */
function findCaloricVersion(item: ModelItem, language: Language) {
  if (item.kcal !== 0 || item.nutrientsStated) return undefined;
  const [food] = findCandidates(item, language);
  if (!food || isDrinkKind(food.kind) || food.per100g.kcal <= NEGLIGIBLE_KCAL_PER_100G) {
    return undefined;
  }
  return createCatalogueScanFood(food.name[language], food);
}

export function assertGramsInRange(grams: number) {
  if (!isWithin(grams, GRAMS_RANGE)) {
    throw new ImplausibleReplyError(
      `Expected grams in ${GRAMS_RANGE.min}–${GRAMS_RANGE.max}, received ${grams}`,
    );
  }
}

/** A pinch of salt or a herb garnish: below the minimum entry weight, and nutritionally nil. */
export const isTraceAmount = ({ grams, kcal }: ModelItem) =>
  grams >= 0 && grams < GRAMS_RANGE.min && kcal <= MAX_KCAL_PER_GRAM;

/**
 * Validates one item of the reply and runs the catalogue step on it. An item that cannot be
 * repaired throws `ImplausibleReplyError`: dropping it would understate the meal without notice.
 */
export function resolveItem(item: ModelItem, language: Language): MealItem {
  const { grams, point, count, unit, inedibleG, nutrientsStated } = item;
  assertGramsInRange(grams);
  const estimate = createEstimate(item, grams);
  const needsRepair = !isCredible(estimate);
  const food = (needsRepair ? repairFood : resolveCredibleFood)(estimate, language);
  const caloricVersion = needsRepair ? undefined : findCaloricVersion(item, language);
  const needsReview =
    needsRepair || caloricVersion || (!nutrientsStated && isInconsistentEstimate(food));
  return {
    food,
    grams,
    point,
    ...(count && unit && { count, unit }),
    inedibleG,
    addedFatG: item.addedFatG,
    share: item.share ?? undefined,
    // The model's kind comes first, because the catalogue lists a glass of milk as dairy.
    drink: isDrinkKind(item.kind ?? food.kind),
    stated: item.amountStated,
    nutrientsStated: nutrientsStated && !needsRepair,
    confidence: needsReview ? Math.min(item.confidence, FLAGGED_CONFIDENCE) : item.confidence,
    alternatives: caloricVersion ? [caloricVersion] : resolveAlternatives(item, language),
  };
}
