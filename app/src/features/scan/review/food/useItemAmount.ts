import type { HouseholdMeasure } from '@mesura/core/catalogue/measures';
import { applyTypedAmount, type AmountDraft } from '@mesura/core/diary/amounts';
import { findItemCount, listCountUnits } from '@mesura/core/review/counts';
import { setGrams, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import { getFoodWeightRule } from '@mesura/core/review/weightRule';
import { GRAMS_PER_OUNCE } from '@mesura/core/units';
import { useState } from 'react';
import { useLibraryFood } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';

const OUNCE: HouseholdMeasure = { measure: 'oz', grams: GRAMS_PER_OUNCE };

export type AmountMode = 'count' | 'g' | 'oz';
export type ItemAmount = ReturnType<typeof useItemAmount>;

/** The state of a food's amount input. Invalid text restores the grams from before the typing. */
export function useItemAmount(item: ReviewItem, onEdit: (edit: ReviewEdit) => void) {
  const { units } = useFormat();
  const formatProblem = useNumberMessage();
  const weightRule = getFoodWeightRule(units);
  const libraryFood = useLibraryFood(item.catalogueId);
  // Fixed when the sheet opens, so that stepping never switches to another measure.
  const [initialUnit] = useState(() => findItemCount(item, libraryFood)?.unit);
  const [selectedMode, setMode] = useState<AmountMode>(initialUnit ? 'count' : weightRule.unit);
  const [typing, setTyping] = useState<{ text: string; previousGrams: number }>();

  const countUnits = listCountUnits(item, libraryFood);
  const countUnit =
    countUnits.find(({ measure }) => measure === initialUnit?.measure) ?? countUnits[0];
  const mode = selectedMode === 'count' && !countUnit ? weightRule.unit : selectedMode;
  const unit = { count: countUnit, g: undefined, oz: OUNCE }[mode];
  const previousGrams = typing?.previousGrams ?? item.grams;
  const parseAmount = (text: string) => applyTypedAmount({ grams: previousGrams, unit }, text);
  const draft: AmountDraft = typing ? parseAmount(typing.text) : { grams: item.grams, unit };
  const errorRule = {
    count: weightRule,
    g: getFoodWeightRule('metric'),
    oz: getFoodWeightRule('imperial'),
  }[mode];

  function applyGrams(grams: number) {
    if (grams !== item.grams) onEdit(setGrams(item.id, grams));
  }

  return {
    draft,
    mode,
    countUnit,
    error: draft.problem && formatProblem(draft.problem, errorRule),
    selectMode(newMode: AmountMode) {
      setTyping(undefined);
      setMode(newMode);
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
