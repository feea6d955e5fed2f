import { applyTypedAmount, getQuantityRule, type AmountDraft } from '@mesura/core/diary/amounts';
import { listUnits, type AmountUnit } from '@mesura/core/diary/amountUnits';
import { setGrams, setUnit, type ReviewEdit } from '@mesura/core/review/edits';
import { chooseItemUnit, getItemMeasures } from '@mesura/core/review/itemUnits';
import type { ReviewItem } from '@mesura/core/review/review';
import { useState } from 'react';
import { useLibraryFood } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';

export type ItemAmount = ReturnType<typeof useItemAmount>;

/** The state of a food's amount input. Invalid text restores the grams from before the typing. */
export function useItemAmount(item: ReviewItem, onEdit: (edit: ReviewEdit) => void) {
  const { units: unitSystem } = useFormat();
  const formatProblem = useNumberMessage();
  const libraryFood = useLibraryFood(item.catalogueId);
  const [typing, setTyping] = useState<{ text: string; previousGrams: number }>();

  const unit = chooseItemUnit(item, unitSystem, libraryFood);
  const previousGrams = typing?.previousGrams ?? item.grams;
  const parseAmount = (text: string) => applyTypedAmount({ grams: previousGrams, unit }, text);
  // A swap clears `item.unit`, and the typed text referred to that unit.
  const draft: AmountDraft =
    typing && item.unit ? parseAmount(typing.text) : { grams: item.grams, unit };

  // Storing the unit keeps the new grams from switching to another measure.
  function applyGrams(grams: number) {
    const keepUnit = setUnit(item.id, unit);
    onEdit(
      grams === item.grams ? keepUnit : (review) => keepUnit(setGrams(item.id, grams)(review)),
    );
  }

  return {
    draft,
    units: listUnits({ ...item, unit }, getItemMeasures(item, libraryFood), unitSystem),
    error: draft.problem && formatProblem(draft.problem, getQuantityRule(unit)),
    selectUnit(newUnit: AmountUnit) {
      setTyping(undefined);
      onEdit(setUnit(item.id, newUnit));
    },
    selectGrams(grams: number) {
      setTyping(undefined);
      applyGrams(grams);
    },
    typeText(text: string) {
      setTyping({ text, previousGrams });
      applyGrams(parseAmount(text).grams);
    },
  };
}
