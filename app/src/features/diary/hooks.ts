import type { FoodEntry } from '@mesura/core/diary/entry';
import type { FoodHistory } from '@mesura/core/diary/recents';
import { rowsOf } from '@mesura/core/diary/rows';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/Toast';
import { useLoaded } from '@/hooks/useLoaded';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import type { Change } from './commit';

/** The day shown on Today, which new entries take. */
export const useShownDay = () => useStore(useRuntime().diary.store, (state) => state.day);

/** Does not reload on diary changes, so an open list keeps its order while the user logs from it. */
export function useFoodHistory() {
  const { diary, foods } = useRuntime();
  const loadHistory = useCallback(
    async (): Promise<FoodHistory> => ({
      rows: await diary.recentRows(),
      ownFoods: await foods.all(),
    }),
    [diary, foods],
  );
  return useLoaded(loadHistory, ['ownFoodsChanged']);
}

const joinRowNames = (entries: FoodEntry[]) =>
  rowsOf(entries)
    .map(({ name }) => name)
    .join(', ');

/** Feedback after `diary.log`, `diary.logOwnFood` or `diary.repeat`. */
export function useLogFeedback() {
  const { t } = useTranslation('addFood');
  const { diary } = useRuntime();
  const navigation = useNavigator();

  function showLoggedToast({ entries, undo }: Change) {
    const slot = entries[0]?.slot;
    if (slot) showToast({ message: t(`addedTo.${slot}`, { name: joinRowNames(entries) }), undo });
  }

  /** Shows the toast and returns to Today, on the day of the logged entries. */
  async function returnToToday(change: Change) {
    showLoggedToast(change);
    navigation.popTo('Tabs', { screen: 'Today' });
    const date = change.entries[0]?.date;
    if (date && date !== diary.store.getState().day) await diary.show(date);
  }

  return { showLoggedToast, returnToToday };
}
