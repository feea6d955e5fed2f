import type { LabelReply } from '../contract/label';
import { sum, type Range } from '../numbers';
import {
  GRAMS_RANGE,
  KCAL_PER_GRAM,
  kcalFromMacros,
  macros,
  scaleNutrients,
  totalOf,
  type LoggedNutrients,
} from '../nutrition';
import { nutrientsIn, UNWEIGHED_GRAMS, type Portion } from './portion';

export const TYPED_KCAL_RANGE: Range = { min: 0, max: 50_000 };
export const TYPED_MACRO_RANGE: Range = { min: 0, max: GRAMS_RANGE.max };
const MAX_MACRO_MISMATCH = 0.2;
/** Labels round their values, so pure oil can exceed the physical limits slightly. */
const LABEL_ROUNDING_FACTOR = 1.05;

/** The amount of food that typed nutrients refer to. */
export type NutrientBasis = 'per100g' | 'portion';

export function getLabelNutrients(label: LabelReply): {
  basis: NutrientBasis;
  nutrients: LoggedNutrients;
} {
  return 'per100g' in label
    ? { basis: 'per100g', nutrients: label.per100g }
    : { basis: 'portion', nutrients: label.perServing };
}

/**
 * Returns the known macros' kcal if it differs from `kcal` by over 20%, else null. A blank macro
 * can explain a shortfall, but not an excess.
 */
export function findMacroMismatch(nutrients: LoggedNutrients): number | null {
  const hasBlankMacro = macros.some((macro) => nutrients[macro] === null);
  const macroKcal = Math.round(kcalFromMacros(totalOf([nutrients])));
  const excessKcal = macroKcal - Math.round(nutrients.kcal);
  const difference = hasBlankMacro ? excessKcal : Math.abs(excessKcal);
  return difference > MAX_MACRO_MISMATCH * nutrients.kcal ? macroKcal : null;
}

/** True if `nutrients` exceed what `grams` of any food can contain. */
export function isTooDense(nutrients: LoggedNutrients, grams: number): boolean {
  const maxGrams = grams * LABEL_ROUNDING_FACTOR;
  const macroGrams = sum(macros.map((macro) => nutrients[macro] ?? 0));
  return macroGrams > maxGrams || nutrients.kcal > maxGrams * KCAL_PER_GRAM.fatG;
}

/** Converts typed values to a portion's stored values. Null `grams` gives an unweighed portion. */
export function computePortionValues(
  nutrients: LoggedNutrients,
  basis: NutrientBasis,
  grams: number | null,
): Pick<Portion, 'grams' | 'per100g' | 'unweighed'> {
  if (grams === null) {
    return { grams: UNWEIGHED_GRAMS, per100g: nutrients, unweighed: basis === 'portion' };
  }
  const per100g = basis === 'per100g' ? nutrients : scaleNutrients(nutrients, 100 / grams);
  return { grams, per100g, unweighed: false };
}

/** Returns `portion` containing `nutrients`. Unchanged values keep their exact per-100 g value. */
export function applyPortionNutrients<Item extends Portion>(
  portion: Item,
  nutrients: LoggedNutrients,
): Item {
  const previous = nutrientsIn(portion);
  const per100g = scaleNutrients(nutrients, 100 / portion.grams);
  if (nutrients.kcal === previous.kcal) per100g.kcal = portion.per100g.kcal;
  for (const macro of macros) {
    if (nutrients[macro] === previous[macro]) per100g[macro] = portion.per100g[macro];
  }
  return { ...portion, per100g };
}
