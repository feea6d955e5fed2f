import type { CatalogueFood } from '../catalogue/food';
import { findFoodsByName } from '../catalogue/nameLookup';
import type { ScanFood } from '../contract/scan';
import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import { KCAL_PER_GRAM, macros, type Nutrients } from '../nutrition';

/** Per 100 g, for the total energy and for each macro's energy. The larger of the two applies. */
const AGREEMENT_TOLERANCE = { ratio: 0.25, kcal: 20 };
/** A catalogue food with more extra fat than this per 100 g may include cooking oil. */
const MAX_EXTRA_FAT_G = 2;

export interface FoodEstimate {
  /** The display name, in the user's language. */
  name: string;
  /** The plain English name with its state, such as "white rice, cooked". */
  generic?: string;
  kind?: FoodKind;
  per100g: Nutrients;
}

export interface ResolveOptions {
  language: Language;
  /** The meal lists its cooking oil as a separate item, so `per100g` excludes it. */
  hasSeparateOil?: boolean;
}

/** Returns the catalogue foods that `generic` or `name` denotes, best first. */
export const findCandidates = (
  { name, generic }: Pick<FoodEstimate, 'name' | 'generic'>,
  language: Language,
): CatalogueFood[] => [
  ...(generic ? findFoodsByName(generic, 'en') : []),
  ...findFoodsByName(name, language),
];

function isInAgreement(catalogue: Nutrients, estimate: Nutrients) {
  const toleranceKcal = Math.max(
    AGREEMENT_TOLERANCE.kcal,
    AGREEMENT_TOLERANCE.ratio * Math.max(catalogue.kcal, estimate.kcal),
  );
  const differencesKcal = [
    catalogue.kcal - estimate.kcal,
    ...macros.map((macro) => (catalogue[macro] - estimate[macro]) * KCAL_PER_GRAM[macro]),
  ];
  return differencesKcal.every((difference) => Math.abs(difference) <= toleranceKcal);
}

export const createCatalogueScanFood = (name: string, food: CatalogueFood): ScanFood => ({
  name,
  kind: food.kind,
  per100g: food.per100g,
  values: 'catalogue',
  catalogueId: food.id,
});

/**
 * The catalogue step. Returns catalogue values when the name denotes a catalogue food whose values
 * agree with `estimate.per100g`; otherwise returns the estimate, tagged as such.
 */
export function resolveFood(estimate: FoodEstimate, options: ResolveOptions): ScanFood {
  const { name, per100g } = estimate;
  const candidates = findCandidates(estimate, options.language);
  const maxFatG = options.hasSeparateOil ? per100g.fatG + MAX_EXTRA_FAT_G : Infinity;
  const match = candidates.find(
    (food) => food.per100g.fatG <= maxFatG && isInAgreement(food.per100g, per100g),
  );
  // The catalogue lists milk as dairy, but a weighed total must exclude a glass of it.
  const isDairyDrink = estimate.kind === 'drink' && match?.kind === 'dairy';
  if (match)
    return createCatalogueScanFood(name, isDairyDrink ? { ...match, kind: 'drink' } : match);
  const kind = estimate.kind ?? candidates[0]?.kind ?? 'dish';
  return { name, kind, per100g, values: 'estimate' };
}
