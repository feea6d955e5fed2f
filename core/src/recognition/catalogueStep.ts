import type { CatalogueFood } from '../catalogue/food';
import { findFoodsByName } from '../catalogue/nameLookup';
import type { ScanFood } from '../contract/scan';
import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import { KCAL_PER_GRAM, macros, scaleNutrients, totalOf, type Nutrients } from '../nutrition';
import { OIL_PER_100G } from './cookingOil';

/**
 * How far the calories, and each macro's energy, of one food may vary per 100 g. The larger of the
 * two applies. Beyond it, the name denotes another food, such as dry rice or a corn tortilla.
 */
const SAME_FOOD_TOLERANCE = { ratio: 0.25, kcal: 20 };
/** The most by which catalogue values may change an estimate's calories. */
const MAX_KCAL_CHANGE_RATIO = 0.1;

export interface FoodEstimate {
  /** The display name, in the user's language. */
  name: string;
  /** The plain English name with its state, such as "white rice, cooked". */
  generic?: string;
  kind?: FoodKind;
  per100g: Nutrients;
  /** The fraction of the weight that is oil or butter from cooking. */
  addedFatRatio?: number;
  nutrientsStated?: boolean;
}

/** Returns the catalogue foods that `generic` or `name` denotes, best first. */
export const findCandidates = (
  { name, generic }: Pick<FoodEstimate, 'name' | 'generic'>,
  language: Language,
): CatalogueFood[] => [
  ...(generic ? findFoodsByName(generic, 'en') : []),
  ...findFoodsByName(name, language),
];

function isSameFood(catalogue: Nutrients, estimate: Nutrients) {
  const toleranceKcal = Math.max(
    SAME_FOOD_TOLERANCE.kcal,
    SAME_FOOD_TOLERANCE.ratio * Math.max(catalogue.kcal, estimate.kcal),
  );
  const differencesKcal = [
    catalogue.kcal - estimate.kcal,
    ...macros.map((macro) => (catalogue[macro] - estimate[macro]) * KCAL_PER_GRAM[macro]),
  ];
  return differencesKcal.every((difference) => Math.abs(difference) <= toleranceKcal);
}

const computeKcalDistance = (first: Nutrients, second: Nutrients) =>
  Math.abs(first.kcal - second.kcal);

const isCloseAgreement = (catalogue: Nutrients, estimate: Nutrients) =>
  computeKcalDistance(catalogue, estimate) <= MAX_KCAL_CHANGE_RATIO * estimate.kcal;

/** Mixes the added fat into `food`, unless its values fit better without it, as a fried egg's do. */
function allowForAddedFat(food: CatalogueFood, estimate: FoodEstimate): CatalogueFood {
  const { addedFatRatio = 0 } = estimate;
  const per100g = totalOf([
    scaleNutrients(food.per100g, 1 - addedFatRatio),
    scaleNutrients(OIL_PER_100G, addedFatRatio),
  ]);
  const isCloser =
    computeKcalDistance(per100g, estimate.per100g) <
    computeKcalDistance(food.per100g, estimate.per100g);
  return isCloser ? { ...food, per100g } : food;
}

export const createCatalogueScanFood = (name: string, food: CatalogueFood): ScanFood => ({
  name,
  kind: food.kind,
  per100g: food.per100g,
  values: 'catalogue',
  catalogueId: food.id,
});

/**
 * The catalogue step. Links `estimate` to the catalogue food that it denotes, and takes that food's
 * values only if they agree closely and the user did not state the nutrients.
 */
export function resolveFood(estimate: FoodEstimate, language: Language): ScanFood {
  const { name, per100g } = estimate;
  const candidates = findCandidates(estimate, language);
  const matches = candidates
    .map((food) => allowForAddedFat(food, estimate))
    .filter((food) => isSameFood(food.per100g, per100g));
  const closeMatch = matches.find((food) => isCloseAgreement(food.per100g, per100g));
  if (closeMatch && !estimate.nutrientsStated) return createCatalogueScanFood(name, closeMatch);

  const [match] = matches;
  const kind = match?.kind ?? estimate.kind ?? candidates[0]?.kind ?? 'dish';
  return { name, kind, per100g, values: 'estimate', catalogueId: match?.id };
}
