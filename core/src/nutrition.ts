import { sum, type Range } from './numbers';

export const slots = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Slot = (typeof slots)[number];

/** `importedTotal` is another app's total for a meal or a day, which names no food. */
export const entrySources = [
  'photo',
  'barcode',
  'manual',
  'recent',
  'idea',
  'imported',
  'importedTotal',
] as const;
export type EntrySource = (typeof entrySources)[number];

export const macros = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof macros)[number];

export type Nutrients = { kcal: number } & Record<Macro, number>;
/** A macro that the user left blank is unknown (`null`), which is not the same as zero. */
export type LoggedNutrients = { kcal: number } & Record<Macro, number | null>;

/** Atwater general factors. */
export const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };
export const GRAMS_RANGE: Range = { min: 1, max: 5000 };

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients;
export function scaleNutrients(nutrients: LoggedNutrients, factor: number): LoggedNutrients;
export function scaleNutrients(nutrients: LoggedNutrients, factor: number): LoggedNutrients {
  const scale = (grams: number | null) => (grams === null ? null : grams * factor);
  return {
    kcal: nutrients.kcal * factor,
    proteinG: scale(nutrients.proteinG),
    carbsG: scale(nutrients.carbsG),
    fatG: scale(nutrients.fatG),
  };
}

/** What a portion holds. Only calories are rounded. */
export function portionOf(per100g: Nutrients, grams: number): Nutrients;
export function portionOf(per100g: LoggedNutrients, grams: number): LoggedNutrients;
export function portionOf(per100g: LoggedNutrients, grams: number): LoggedNutrients {
  return {
    ...scaleNutrients(per100g, grams / 100),
    kcal: Math.round((per100g.kcal * grams) / 100),
  };
}

export function totalOf(portions: readonly LoggedNutrients[]): Nutrients {
  const total = (key: keyof Nutrients) => sum(portions.map((portion) => portion[key] ?? 0));
  return {
    kcal: total('kcal'),
    proteinG: total('proteinG'),
    carbsG: total('carbsG'),
    fatG: total('fatG'),
  };
}

/** Like `totalOf`, but a macro that is null in all of `portions` stays null. */
export function sumKnownNutrients(portions: readonly LoggedNutrients[]): LoggedNutrients {
  const total: LoggedNutrients = totalOf(portions);
  for (const macro of macros) {
    if (portions.every((portion) => portion[macro] === null)) total[macro] = null;
  }
  return total;
}

/** Negative where the target has been passed. */
export const remainingOf = (target: Nutrients, eaten: Nutrients): Nutrients =>
  totalOf([target, scaleNutrients(eaten, -1)]);

export const kcalFromMacros = (grams: Record<Macro, number>) =>
  sum(macros.map((macro) => grams[macro] * KCAL_PER_GRAM[macro]));

/** The fraction of the macros' energy that `macro` supplies, or 0 if they supply none. */
export function computeEnergyShare(grams: Record<Macro, number>, macro: Macro) {
  const totalKcal = kcalFromMacros(grams);
  return totalKcal > 0 ? (grams[macro] * KCAL_PER_GRAM[macro]) / totalKcal : 0;
}

export const roundNutrients = ({ kcal, proteinG, carbsG, fatG }: Nutrients): Nutrients => ({
  kcal: Math.round(kcal),
  proteinG: Math.round(proteinG),
  carbsG: Math.round(carbsG),
  fatG: Math.round(fatG),
});
