import { getQuantityRule } from '@mesura/core/diary/amounts';
import { listStandardUnits } from '@mesura/core/diary/amountUnits';
import type { Recipe } from '@mesura/core/diary/food';
import { computeServing, COOKED_GRAMS_RANGE, SERVINGS_RANGE } from '@mesura/core/diary/recipe';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useIngredients } from './useIngredients';

export type RecipeForm = ReturnType<typeof useRecipeForm>;

export function useRecipeForm(initialName: string, initial: Recipe) {
  const [weightUnit] = listStandardUnits(false, useFormat().units);
  const [name, setName] = useState(initialName);
  const [isSubmitted, setSubmitted] = useState(false);
  const ingredients = useIngredients(initial.ingredients);
  const servings = useNumberInput(initial.servingCount, { range: SERVINGS_RANGE, optional: true });
  const cookedWeight = useNumberInput(initial.cookedG && initial.cookedG / weightUnit.grams, {
    unit: getQuantityRule(weightUnit).unit,
    range: { min: 1, max: Math.floor(COOKED_GRAMS_RANGE.max / weightUnit.grams) },
    optional: true,
  });

  const trimmedName = name.trim();
  const recipe: Recipe = {
    ingredients: ingredients.portions,
    servingCount: servings.value,
    cookedG: cookedWeight.value && cookedWeight.value * weightUnit.grams,
  };
  const result = computeServing(trimmedName, recipe);
  const areNumbersValid = servings.valid && cookedWeight.valid && ingredients.isValid;

  return {
    name,
    setName,
    ingredients,
    servings,
    cookedWeight,
    serving: result.ok ? result.serving : null,
    isNameMissing: isSubmitted && !trimmedName,
    problem: isSubmitted && areNumbersValid && !result.ok ? result.problem : undefined,
    isDirty: name !== initialName || ingredients.isDirty || servings.dirty || cookedWeight.dirty,

    /** Shows all errors, and returns the values to save if there are none. */
    validateForm() {
      setSubmitted(true);
      servings.check();
      cookedWeight.check();
      return trimmedName && areNumbersValid && result.ok ? { name: trimmedName, recipe } : null;
    },
  };
}
