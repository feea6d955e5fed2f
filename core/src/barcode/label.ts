import { roundTo, sum } from '../numbers';
import {
  kcalFromMacros,
  macros,
  scaleNutrients,
  totalOf,
  type LoggedNutrients,
  type Macro,
} from '../nutrition';

const KILOJOULES_PER_KCAL = 4.184;
// Labels round, so pure oil can read a little over 900 kcal and 100 g of fat.
const ROUNDING_SLACK = 1.05;
const MOST_KCAL_PER_100G = 900;
// Fibre and sweeteners count as carbohydrate but hold little energy; protein and fat always do.
const LEAST_SHARE_OF_MACRO_KCAL = 0.7;
const NEGLIGIBLE_KCAL = 10;
/** Covers rounding, and the organic acids of a vinegar, which count under no macro. */
const ENERGY_TOLERANCE = { ratio: 1.5, kcal: 25 };

/** A nutrition label as printed; `null` is a value that it does not give. */
export type LabelFacts = Record<'basisG' | 'kcal' | 'kilojoules' | Macro, number | null>;

export type LabelReading =
  | { ok: true; per100g: LoggedNutrients }
  | { ok: false; problem: 'noEnergy' | 'noWeight' | 'impossible' };

function isPossible(per100g: LoggedNutrients): boolean {
  const known = totalOf([per100g]);
  const leastKcal = kcalFromMacros({ ...known, carbsG: 0 }) * LEAST_SHARE_OF_MACRO_KCAL;
  return (
    Object.values(known).every((value) => value >= 0) &&
    known.kcal <= MOST_KCAL_PER_100G * ROUNDING_SLACK &&
    known.kcal + NEGLIGIBLE_KCAL >= leastKcal &&
    sum(macros.map((macro) => known[macro])) <= 100 * ROUNDING_SLACK
  );
}

/**
 * True if the energy is far above what the macros and `otherKcal` (alcohol, fibre) explain, as when
 * kJ were entered as kcal. A missing macro could explain any energy.
 */
export function hasExcessEnergy(per100g: LoggedNutrients, otherKcal = 0): boolean {
  if (macros.some((macro) => per100g[macro] === null)) return false;
  const explainedKcal = kcalFromMacros(totalOf([per100g])) + otherKcal;
  return per100g.kcal > explainedKcal * ENERGY_TOLERANCE.ratio + ENERGY_TOLERANCE.kcal;
}

export function per100gOfLabel({ basisG, kcal, kilojoules, ...grams }: LabelFacts): LabelReading {
  const energy = kcal || kilojoules === null ? kcal : kilojoules / KILOJOULES_PER_KCAL;
  if (energy === null) return { ok: false, problem: 'noEnergy' };
  if (!basisG) return { ok: false, problem: 'noWeight' };

  const exact = scaleNutrients({ ...grams, kcal: energy }, 100 / basisG);
  if (!isPossible(exact)) return { ok: false, problem: 'impossible' };
  const tidy = (value: number | null) => (value === null ? null : roundTo(Math.min(value, 100), 1));
  return {
    ok: true,
    per100g: {
      kcal: roundTo(Math.min(exact.kcal, MOST_KCAL_PER_100G), 1),
      proteinG: tidy(exact.proteinG),
      carbsG: tidy(exact.carbsG),
      fatG: tidy(exact.fatG),
    },
  };
}
