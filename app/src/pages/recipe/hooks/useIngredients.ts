import { applyAmount, getAmount, type AmountDraft } from '@mesura/core/diary/amounts';
import type { Portion } from '@mesura/core/diary/portion';
import { useState } from 'react';
import { useRuntime } from '@/runtime/context';

export interface IngredientDraft {
  /** Generated, because a recipe may list the same food twice. */
  id: string;
  food: Portion;
  amount: AmountDraft;
}

export function useIngredients(initialPortions: Portion[]) {
  const { newId } = useRuntime();
  const createDraft = (food: Portion): IngredientDraft => ({
    id: newId(),
    food,
    amount: getAmount(food),
  });
  const [initialDrafts] = useState(() => initialPortions.map(createDraft));
  const [drafts, setDrafts] = useState(initialDrafts);

  return {
    drafts,
    portions: drafts.map(({ food, amount }) => applyAmount(food, amount)),
    isDirty: drafts !== initialDrafts,
    isValid: drafts.every(({ amount }) => !amount.problem),
    addIngredient(portion: Portion) {
      const draft = createDraft(portion);
      setDrafts((previous) => [...previous, draft]);
    },
    removeIngredient: (id: string) => setDrafts(drafts.filter((draft) => draft.id !== id)),
    setAmount: (id: string, amount: AmountDraft) =>
      setDrafts(drafts.map((draft) => (draft.id === id ? { ...draft, amount } : draft))),
  };
}
