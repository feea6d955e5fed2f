import { macros, type Macro, type Nutrients } from '../nutrition';

/** Every meal has some of each macro, so an exhausted macro still allows this many grams. */
const MIN_MACRO_BUDGET_G: Record<Macro, number> = { proteinG: 10, carbsG: 10, fatG: 5 };

export const listExhaustedMacros = (remaining: Nutrients) =>
  macros.filter((macro) => remaining[macro] < MIN_MACRO_BUDGET_G[macro]);

/** The largest factor, at most 1, that brings `total` within the remaining kcal and macros. */
export function computeScaleFactor(total: Nutrients, remaining: Nutrients): number {
  const macroFactors = macros.map(
    (macro) => Math.max(remaining[macro], MIN_MACRO_BUDGET_G[macro]) / total[macro],
  );
  return Math.min(1, remaining.kcal / total.kcal, ...macroFactors);
}
