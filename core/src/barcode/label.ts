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
export type LabelFacts = Record<'kcal' | 'kilojoules' | Macro, number | null>;

export type LabelReading =
  { ok: true; per100g: LoggedNutrients } | { ok: false; problem: 'noEnergy' | 'impossible' };

/** Checks what holds for any amount of a food. */
function isConsistent(nutrients: LoggedNutrients): boolean {
  const known = totalOf([nutrients]);
  const leastKcal = kcalFromMacros({ ...known, carbsG: 0 }) * LEAST_SHARE_OF_MACRO_KCAL;
  return (
    Object.values(known).every((value) => value >= 0) && known.kcal + NEGLIGIBLE_KCAL >= leastKcal
  );
}

function isPossible(per100g: LoggedNutrients): boolean {
  const known = totalOf([per100g]);
  return (
    isConsistent(per100g) &&
    known.kcal <= MOST_KCAL_PER_100G * ROUNDING_SLACK &&
    sum(macros.map((macro) => known[macro])) <= 100 * ROUNDING_SLACK
  );
}

const readKcal = (kcal: number | null, kilojoules: number | null) =>
  kcal || kilojoules === null ? kcal : kilojoules / KILOJOULES_PER_KCAL;

/**
 * True if the energy is far above what the macros and `otherKcal` (alcohol, fibre) explain, as when
 * kJ were entered as kcal. A missing macro could explain any energy.
 */
export function hasExcessEnergy(per100g: LoggedNutrients, otherKcal = 0): boolean {
  if (macros.some((macro) => per100g[macro] === null)) return false;
  const explainedKcal = kcalFromMacros(totalOf([per100g])) + otherKcal;
  return per100g.kcal > explainedKcal * ENERGY_TOLERANCE.ratio + ENERGY_TOLERANCE.kcal;
}

/** `basisG` is the positive weight that the label's values refer to. */
export function per100gOfLabel(
  { kcal, kilojoules, ...grams }: LabelFacts,
  basisG: number,
): LabelReading {
  const energy = readKcal(kcal, kilojoules);
  if (energy === null) return { ok: false, problem: 'noEnergy' };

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

/** Reads a per-serving label whose serving has no known weight. */
export function readUnweighedServing({ kcal, kilojoules, ...grams }: LabelFacts) {
  const energy = readKcal(kcal, kilojoules);
  if (energy === null) return { ok: false, problem: 'noEnergy' } as const;

  const perServing = { ...grams, kcal: roundTo(energy, 1) };
  return isConsistent(perServing)
    ? ({ ok: true, perServing } as const)
    : ({ ok: false, problem: 'impossible' } as const);
}
