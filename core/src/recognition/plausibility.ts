import { sum } from '../numbers';
import {
  KCAL_PER_GRAM,
  kcalFromMacros,
  macros,
  scaleNutrients,
  type Nutrients,
} from '../nutrition';

export const MAX_KCAL_PER_GRAM = KCAL_PER_GRAM.fatG;
/** A rounded figure may overshoot a physical limit: 13.5 g of oil reported as 14 g of fat. */
const ROUNDING_TOLERANCE = 1.05;

/** Per 100 g; the larger applies. Wide enough for fibre, polyols and rounding. */
const ENERGY_MISMATCH_TOLERANCE = { ratio: 0.35, kcal: 30 };

const sumMacroGrams = (nutrients: Nutrients) => sum(macros.map((macro) => nutrients[macro]));

const hasPossibleMacros = (per100g: Nutrients) =>
  macros.every((macro) => per100g[macro] >= 0) &&
  sumMacroGrams(per100g) <= 100 * ROUNDING_TOLERANCE;

const hasPossibleEnergy = ({ kcal }: Nutrients) =>
  kcal >= 0 && kcal <= 100 * MAX_KCAL_PER_GRAM * ROUNDING_TOLERANCE;

export const hasMissingEnergy = (per100g: Nutrients) =>
  per100g.kcal === 0 && sumMacroGrams(per100g) >= 1;

export const isPossible = (per100g: Nutrients) =>
  hasPossibleEnergy(per100g) && hasPossibleMacros(per100g);

/** False when the calories are far from the energy of the macros. */
export function hasConsistentEnergy(per100g: Nutrients) {
  const { ratio, kcal } = ENERGY_MISMATCH_TOLERANCE;
  return Math.abs(per100g.kcal - kcalFromMacros(per100g)) <= Math.max(kcal, ratio * per100g.kcal);
}

/** Limits `per100g` to 900 kcal and 100 g of macros. */
export function clampNutrients(per100g: Nutrients): Nutrients {
  const macroFactor = 100 / Math.max(100, sumMacroGrams(per100g));
  return {
    ...scaleNutrients(per100g, macroFactor),
    kcal: Math.min(per100g.kcal, 100 * MAX_KCAL_PER_GRAM),
  };
}

/**
 * Derives impossible energy from the macros, or scales impossible macros to the energy.
 * Returns undefined when neither can be derived from the other.
 */
export function repairNutrients(per100g: Nutrients): Nutrients | undefined {
  const macroKcal = kcalFromMacros(per100g);
  if (macroKcal <= 0) return undefined;
  const repaired = hasPossibleMacros(per100g)
    ? { ...per100g, kcal: macroKcal }
    : { ...scaleNutrients(per100g, per100g.kcal / macroKcal), kcal: per100g.kcal };
  return repaired.kcal > 0 && isPossible(repaired) ? clampNutrients(repaired) : undefined;
}
