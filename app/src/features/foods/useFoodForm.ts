import { getQuantityRule } from '@mesura/core/diary/amounts';
import { GRAM, type AmountUnit } from '@mesura/core/diary/amountUnits';
import type { Portion } from '@mesura/core/diary/portion';
import { computePortionValues, type NutrientBasis } from '@mesura/core/diary/typedNutrients';
import { roundTo } from '@mesura/core/numbers';
import type { LoggedNutrients } from '@mesura/core/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useGuessedKind } from './hooks';
import { useNutrientInputs } from './useNutrientInputs';

export type FoodForm = ReturnType<typeof useFoodForm>;

/** `nutrients` require a `basis`, because the default basis depends on the user's units. */
export type FoodFormValues = { name?: string; grams?: number | null } & (
  | { basis: NutrientBasis; nutrients: LoggedNutrients }
  | { basis?: NutrientBasis; nutrients?: undefined }
);

interface FoodFormRules {
  isNameRequired: boolean;
  /** True when the form logs an entry: per-100 g values then require the grams eaten. */
  isEntry: boolean;
}

/** Form state for FoodFormFields. */
export function useFoodForm(initial: FoodFormValues, { isNameRequired, isEntry }: FoodFormRules) {
  const { t } = useTranslation('addFood');
  // US labels list values per serving only.
  const defaultBasis: NutrientBasis = useFormat().units === 'imperial' ? 'portion' : 'per100g';
  const { name: initialName = '', basis: initialBasis = defaultBasis } = initial;
  const [name, setName] = useState(initialName);
  const [basis, setBasis] = useState(initialBasis);
  const [labelServingG, setLabelServingG] = useState<number | null>(null);
  const [areErrorsShown, setErrorsShown] = useState(false);
  const nutrients = useNutrientInputs(initial.nutrients);
  const [unit, setUnit] = useState(GRAM);
  const quantity = useNumberInput(initial.grams ?? null, {
    ...getQuantityRule(unit),
    optional: true,
  });
  const grams = quantity.value && roundTo(quantity.value * unit.grams, 2);
  const getBasisGrams = (nutrientBasis: NutrientBasis) =>
    nutrientBasis === 'per100g' ? 100 : grams;

  const trimmedName = name.trim();
  const kind = useGuessedKind(trimmedName) ?? 'dish';
  const isNameMissing = isNameRequired && !trimmedName;
  const areGramsMissing = isEntry && basis === 'per100g' && quantity.valid && grams === null;
  const values =
    nutrients.value && quantity.valid && !areGramsMissing
      ? computePortionValues(nutrients.value, basis, grams)
      : null;
  // In an entry, `grams` is the amount eaten, so a label's serving size takes precedence.
  const servingG = isEntry ? (labelServingG ?? grams) : grams;
  const portion: Portion | null =
    values && !isNameMissing
      ? { name: trimmedName, kind, servingG, unit: values.unweighed ? undefined : unit, ...values }
      : null;

  return {
    /** Null while any field is invalid. */
    portion,
    isEntry,
    isDirty: name !== initialName || basis !== initialBasis || quantity.dirty || nutrients.isDirty,
    basis,
    /** Converts stored and scanned values to `newBasis`. Typed values are taken to be in it already. */
    changeBasis(newBasis: NutrientBasis) {
      const [fromGrams, toGrams] = [getBasisGrams(basis), getBasisGrams(newBasis)];
      if (fromGrams && toGrams) nutrients.scaleGivenValues(toGrams / fromGrams);
      setBasis(newBasis);
    },
    unit,
    changeUnit(newUnit: AmountUnit) {
      quantity.scaleGivenValue(unit.grams / newUnit.grams);
      setUnit(newUnit);
    },
    setLabelServingG,
    nutrients,
    /** The weight that `nutrients` refer to, or null if it is unknown. */
    basisGrams: getBasisGrams(basis),
    nameField: {
      value: name,
      onChangeText: setName,
      error: areErrorsShown && isNameMissing ? t('form.nameRequired') : undefined,
    },
    gramsField: {
      ...quantity.field,
      error: areErrorsShown && areGramsMissing ? t('form.gramsRequired') : quantity.field.error,
    },
    showErrors() {
      setErrorsShown(true);
      quantity.check();
      nutrients.showErrors();
    },
    /** Overwrites the fields present in `newValues` and keeps the others. */
    setValues(newValues: FoodFormValues) {
      if (newValues.name !== undefined) setName(newValues.name);
      if (newValues.grams !== undefined)
        quantity.set(newValues.grams && newValues.grams / unit.grams);
      if (newValues.basis) setBasis(newValues.basis);
      if (newValues.nutrients) nutrients.setValues(newValues.nutrients);
    },
  };
}
