import type { ScanFood } from '../contract/scan';
import { isWithin } from '../numbers';
import { GRAMS_RANGE, scaleNutrients, type Nutrients } from '../nutrition';
import {
  createCatalogueScanFood,
  findCandidates,
  resolveFood,
  type FoodEstimate,
  type ResolveOptions,
} from './catalogueStep';
import { MAX_ALTERNATIVES } from './limits';
import { buildNameKey, ImplausibleReplyError, type MealItem } from './mealItem';
import type { ModelItem } from './modelReply';
import { clampNutrients, hasConsistentEnergy, isPossible, repairNutrients } from './plausibility';

/** Below `DOUBTFUL_BELOW`, so that the review flags a repaired or inconsistent item. */
const FLAGGED_CONFIDENCE = 0.3;
const NEGLIGIBLE_KCAL_PER_100G = 25;

type NamedPortion = Omit<FoodEstimate, 'per100g'> & Nutrients;

function createEstimate(portion: NamedPortion, grams: number): FoodEstimate {
  const { name, generic, kind } = portion;
  return { name, generic, kind, per100g: scaleNutrients(portion, 100 / grams) };
}

/** Zero calories are credible for water or tea, but not for a food known to have energy. */
function isCredible(estimate: FoodEstimate, { language }: ResolveOptions) {
  if (!isPossible(estimate.per100g)) return false;
  if (estimate.per100g.kcal > 0) return true;
  const [knownFood] = findCandidates(estimate, language);
  return !knownFood || knownFood.per100g.kcal <= NEGLIGIBLE_KCAL_PER_100G;
}

/** Alcohol has energy that no macro accounts for. */
const isInconsistentEstimate = ({ values, kind, per100g }: ScanFood) =>
  values === 'estimate' && kind !== 'alcohol' && !hasConsistentEnergy(per100g);

const resolveCredibleFood = (estimate: FoodEstimate, options: ResolveOptions) =>
  resolveFood({ ...estimate, per100g: clampNutrients(estimate.per100g) }, options);

function repairFood(estimate: FoodEstimate, options: ResolveOptions): ScanFood {
  const [knownFood] = findCandidates(estimate, options.language);
  if (knownFood) return createCatalogueScanFood(estimate.name, knownFood);
  const per100g = repairNutrients(estimate.per100g);
  if (!per100g) {
    throw new ImplausibleReplyError(`Impossible per100g: ${JSON.stringify(estimate.per100g)}`);
  }
  return resolveFood({ ...estimate, per100g }, options);
}

function resolveAlternatives(item: ModelItem, options: ResolveOptions): ScanFood[] {
  const estimatesByName = new Map(
    (item.alternatives ?? [])
      .map((alternative) => createEstimate({ ...alternative, kind: item.kind }, item.grams))
      .filter((estimate) => isCredible(estimate, options))
      .map((estimate) => [buildNameKey(estimate.name), estimate]),
  );
  estimatesByName.delete(buildNameKey(item.name));
  return [...estimatesByName.values()]
    .slice(0, MAX_ALTERNATIVES)
    .map((estimate) => resolveCredibleFood(estimate, options));
}

export function assertGramsInRange(grams: number) {
  if (!isWithin(grams, GRAMS_RANGE)) {
    throw new ImplausibleReplyError(
      `Expected grams in ${GRAMS_RANGE.min}–${GRAMS_RANGE.max}, received ${grams}`,
    );
  }
}

/**
 * Validates one item of the reply and runs the catalogue step on it. An item that cannot be
 * repaired throws `ImplausibleReplyError`: dropping it would understate the meal without notice.
 */
export function resolveItem(item: ModelItem, options: ResolveOptions): MealItem {
  assertGramsInRange(item.grams);
  const estimate = createEstimate(item, item.grams);
  const needsRepair = !isCredible(estimate, options);
  const food = needsRepair ? repairFood(estimate, options) : resolveCredibleFood(estimate, options);
  const needsReview = needsRepair || isInconsistentEstimate(food);
  return {
    food,
    generic: item.generic,
    grams: item.grams,
    confidence: needsReview ? Math.min(item.confidence, FLAGGED_CONFIDENCE) : item.confidence,
    stated: item.stated ?? false,
    alternatives: resolveAlternatives(item, options),
    ref: item.ref,
  };
}
