import type { AmountDraft } from '@mesura/core/diary/amounts';
import type { Portion } from '@mesura/core/diary/portion';
import { getFoodKey } from '@mesura/core/diary/recents';
import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

export interface SelectedFood {
  key: string;
  /** Its grams always equal `amount.grams`. */
  portion: Portion;
  amount: AmountDraft;
}

/** The foods selected so far, in selection order. It persists across queries. */
export function useSelection() {
  const [items, setItems] = useState<SelectedFood[]>([]);
  return {
    items,
    isEmpty: items.length === 0,
    addFood(portion: Portion) {
      const item = { key: getFoodKey(portion), portion, amount: { grams: portion.grams } };
      setItems((previous) => [...previous.filter(({ key }) => key !== item.key), item]);
    },
    removeFood(key: string) {
      setItems((previous) => previous.filter((item) => item.key !== key));
    },
    setAmount(key: string, amount: AmountDraft) {
      setItems((previous) =>
        previous.map((item) =>
          item.key === key
            ? { key, amount, portion: { ...item.portion, grams: amount.grams } }
            : item,
        ),
      );
    },
  };
}
