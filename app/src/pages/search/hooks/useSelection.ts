import { applyAmount, getAmount, type AmountDraft } from '@mesura/core/diary/amounts';
import type { Portion } from '@mesura/core/diary/portion';
import { getVariantKey } from '@mesura/core/diary/recents';
import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

interface SelectedFood {
  key: string;
  /** The portion as it was selected. `amount` overrides its grams and unit. */
  food: Portion;
  amount: AmountDraft;
}

/** The foods selected so far, in selection order. It persists across queries. */
export function useSelection() {
  const [items, setItems] = useState<SelectedFood[]>([]);
  return {
    items,
    portions: items.map(({ food, amount }) => applyAmount(food, amount)),
    isEmpty: items.length === 0,
    hasInvalidAmount: items.some(({ amount }) => amount.problem),
    addFood(food: Portion) {
      const item = { key: getVariantKey(food), food, amount: getAmount(food) };
      setItems((previous) => [...previous.filter(({ key }) => key !== item.key), item]);
    },
    removeFood(key: string) {
      setItems((previous) => previous.filter((item) => item.key !== key));
    },
    setAmount(key: string, amount: AmountDraft) {
      setItems((previous) =>
        previous.map((item) => (item.key === key ? { ...item, amount } : item)),
      );
    },
  };
}
