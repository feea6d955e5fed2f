import type { Portion } from '@mesura/core/diary/portion';
import { computePortionValues, type NutrientBasis } from '@mesura/core/diary/typedNutrients';
import { GRAMS_RANGE, type LoggedNutrients } from '@mesura/core/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useGuessedKind } from './hooks';
import { useNutrientInputs } from './useNutrientInputs';

export type FoodForm = ReturnType<typeof useFoodForm>;

export interface FoodFormValues {
  name?: string;
  grams?: number | null;
  basis?: NutrientBasis;
  nutrients?: LoggedNutrients;
}

interface FoodFormRules {
  isNameRequired: boolean;
  /** True when the form logs an entry: per-100 g values then require the grams eaten. */
  isEntry: boolean;
}

/** Form state for FoodFormFields. */
export function useFoodForm(initial: FoodFormValues, { isNameRequired, isEntry }: FoodFormRules) {
  const { t } = useTranslation('addFood');
  const { name: initialName = '', basis: initialBasis = 'per100g' } = initial;
  const [name, setName] = useState(initialName);
  const [basis, setBasis] = useState(initialBasis);
  const [labelServingG, setLabelServingG] = useState<number | null>(null);
  const [areErrorsShown, setErrorsShown] = useState(false);
  const nutrients = useNutrientInputs(initial.nutrients);
  const grams = useNumberInput(initial.grams ?? null, {
    unit: 'g',
    range: GRAMS_RANGE,
    optional: true,
  });

  const trimmedName = name.trim();
  const kind = useGuessedKind(trimmedName) ?? 'dish';
  const isNameMissing = isNameRequired && !trimmedName;
  const areGramsMissing = isEntry && basis === 'per100g' && grams.valid && grams.value === null;
  const values =
    nutrients.value && grams.valid && !areGramsMissing
      ? computePortionValues(nutrients.value, basis, grams.value)
      : null;
  // In an entry, `grams` is the amount eaten, so a label's serving size takes precedence.
  const servingG = isEntry ? (labelServingG ?? grams.value) : grams.value;
  const portion: Portion | null =
    values && !isNameMissing ? { name: trimmedName, kind, servingG, ...values } : null;

  return {
    /** Null while any field is invalid. */
    portion,
    isEntry,
    isDirty: name !== initialName || basis !== initialBasis || grams.dirty || nutrients.isDirty,
    basis,
    setBasis,
    setLabelServingG,
    nutrients,
    /** The weight that `nutrients` refer to, or null if it is unknown. */
    basisGrams: basis === 'per100g' ? 100 : grams.value,
    nameField: {
      value: name,
      onChangeText: setName,
      error: areErrorsShown && isNameMissing ? t('form.nameRequired') : undefined,
    },
    gramsField: {
      ...grams.field,
      error: areErrorsShown && areGramsMissing ? t('form.gramsRequired') : grams.field.error,
    },
    showErrors() {
      setErrorsShown(true);
      grams.check();
      nutrients.showErrors();
    },
    /** Overwrites the fields present in `newValues` and keeps the others. */
    setValues(newValues: FoodFormValues) {
      if (newValues.name !== undefined) setName(newValues.name);
      if (newValues.grams !== undefined) grams.set(newValues.grams);
      if (newValues.basis) setBasis(newValues.basis);
      if (newValues.nutrients) nutrients.setValues(newValues.nutrients);
    },
  };
}
