import type { Placement } from '@mesura/core/diary/entry';
import type { Suggestion } from '@mesura/core/diary/quickAdd';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/Toast';
import { useLogFeedback } from '@/features/diary/hooks';
import { useRuntime } from '@/runtime/context';
import { tick } from '@/styles/motion';

/** Logs suggestions and counts, per suggestion, those logged and not undone since mount. */
export function useQuickAdd(placement: Placement) {
  const { t } = useTranslation();
  const { diary } = useRuntime();
  const { showLoggedToast } = useLogFeedback();
  const rows = useStore(diary.store, (state) => state.rows);
  const [suggestionKeysByEntryId, setSuggestionKeys] = useState<Record<string, string>>({});
  const pendingKeys = useRef(new Set<string>());

  async function logSuggestion({ key, name, items, leftoversOf }: Suggestion) {
    // Guarded per key: a press on another suggestion during the write must still be logged.
    if (pendingKeys.current.has(key)) return;
    pendingKeys.current.add(key);
    try {
      const logging = { ...placement, items, leftoversOf, mealName: name };
      const change = await diary.log({ ...logging, source: 'recent' });
      const addedKeys = Object.fromEntries(change.entries.map(({ id }) => [id, key]));
      setSuggestionKeys((previous) => ({ ...previous, ...addedKeys }));
      showLoggedToast(change);
      tick();
    } catch {
      showToast(t('saveFailed'));
    }
    pendingKeys.current.delete(key);
  }

  const countLogged = ({ key }: Suggestion) =>
    rows.filter(({ entries }) => suggestionKeysByEntryId[entries[0].id] === key).length;

  return { logSuggestion, countLogged };
}
