import { TYPED_KCAL_RANGE, TYPED_MACRO_RANGE } from '@mesura/core/diary/typedNutrients';
import { macros, type LoggedNutrients } from '@mesura/core/nutrition';
import { useNumberInput } from '@/hooks/useNumberInput';

export type NutrientInputs = ReturnType<typeof useNutrientInputs>;

const KCAL_RULE = { unit: 'kcal', range: TYPED_KCAL_RANGE } as const;
const MACRO_RULE = { unit: 'g', range: TYPED_MACRO_RANGE, optional: true } as const;

/** Form state for NutrientFields. Calories are required; a blank macro is null (unknown). */
export function useNutrientInputs(initial?: LoggedNutrients) {
  const inputs = {
    kcal: useNumberInput(initial?.kcal ?? null, KCAL_RULE),
    proteinG: useNumberInput(initial?.proteinG ?? null, MACRO_RULE),
    carbsG: useNumberInput(initial?.carbsG ?? null, MACRO_RULE),
    fatG: useNumberInput(initial?.fatG ?? null, MACRO_RULE),
  };
  const { kcal, proteinG, carbsG, fatG } = inputs;
  const allInputs = Object.values(inputs);
  const value: LoggedNutrients | null =
    kcal.value !== null && allInputs.every((input) => input.valid)
      ? { kcal: kcal.value, proteinG: proteinG.value, carbsG: carbsG.value, fatG: fatG.value }
      : null;

  return {
    ...inputs,
    /** Null while any field is invalid. */
    value,
    /** Returns the typed values, with that of `fallback` for each invalid field. */
    getValuesOr(fallback: LoggedNutrients) {
      const values = { ...fallback, kcal: kcal.value ?? fallback.kcal };
      for (const macro of macros) {
        if (inputs[macro].valid) values[macro] = inputs[macro].value;
      }
      return values;
    },
    isDirty: allInputs.some((input) => input.dirty),
    showErrors: () => allInputs.forEach((input) => input.check()),
    scaleGivenValues: (factor: number) =>
      allInputs.forEach((input) => input.scaleGivenValue(factor)),
    setValues(nutrients: LoggedNutrients) {
      kcal.set(nutrients.kcal);
      for (const macro of macros) inputs[macro].set(nutrients[macro]);
    },
  };
}
