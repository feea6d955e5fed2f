import { applyAmount, getAmount, type AmountDraft } from '@mesura/core/diary/amounts';
import { portionOfEntry, type FoodEntry, type TimedPlacement } from '@mesura/core/diary/entry';
import { nutrientsIn, per100gOf } from '@mesura/core/diary/portion';
import { applyPortionNutrients } from '@mesura/core/diary/typedNutrients';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useNutrientInputs } from '@/features/foods/useNutrientInputs';
import { useRuntime } from '@/runtime/context';

/** Editor state for `entry`. The nutrient inputs hold the portion's values and scale with its amount. */
export function useEntryForm(entry: FoodEntry) {
  const [name, setName] = useState(entry.name);
  const savedPortion = portionOfEntry(entry);
  const savedAmount = getAmount(savedPortion);
  const [amount, setAmount] = useState<AmountDraft>(savedAmount);
  const [per100g, setPer100g] = useState(() => per100gOf(entry));
  const [selectedPlacement, setPlacement] = useState<TimedPlacement>();
  const savedPlacement = useRuntime().diary.getEntryPlacement(entry);
  const placement = selectedPlacement ?? savedPlacement;

  const scaledPortion = {
    ...applyAmount(savedPortion, amount),
    name: name.trim(),
    per100g,
  };
  const scaledNutrients = nutrientsIn(scaledPortion);
  const nutrients = useNutrientInputs(scaledNutrients);
  const portion = applyPortionNutrients(scaledPortion, nutrients.getValuesOr(scaledNutrients));

  function changeAmount(newAmount: AmountDraft) {
    setAmount(newAmount);
    setPer100g(portion.per100g);
    nutrients.setValues(nutrientsIn({ ...portion, grams: newAmount.grams }));
  }

  const isValid = !!portion.name && !!nutrients.value && !amount.problem;
  const isFoodChanged = portion.name !== entry.name || !shallow(portion.per100g, per100gOf(entry));
  const isAmountChanged =
    amount.grams !== entry.grams || amount.unit.measure !== savedAmount.unit.measure;
  const isPlacementChanged = !shallow(placement, savedPlacement);
  const isMoved = placement.date !== entry.date || placement.slot !== entry.slot;

  return {
    /** Null while any field is invalid. */
    portion: isValid ? portion : null,
    isDirty: !isValid || isFoodChanged || isPlacementChanged || isAmountChanged,
    savedPortion,
    isFoodChanged,
    isPlacementChanged,
    isMoved,
    name,
    setName,
    amount,
    changeAmount,
    nutrients,
    placement,
    setPlacement,
  };
}
