import { addDays, type Day } from '@mesura/core/days';
import type { FoodHistory } from '@mesura/core/diary/recents';
import { rowsOf } from '@mesura/core/diary/rows';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import type { Change } from './commit';

/** The day shown on Today, which new entries take. */
export const useShownDay = () => useScreenStore(useRuntime().diary.store, (state) => state.day);

/** The entries of the day before `day`, with the values that a copy of them gets. */
export function usePreviousDayEntries(day: Day) {
  const { diary } = useRuntime();
  return useScreenQuery({
    queryKey: ['previousDay', day],
    queryFn: async () => diary.previewCopies(await diary.entriesOn(addDays(day, -1))),
  });
}

/** The totals of each logged day from `firstDay` to `lastDay`, inclusive. */
export function useDayTotals(firstDay: Day, lastDay: Day) {
  const { diary } = useRuntime();
  return useScreenQuery({
    queryKey: ['diary', 'totals', firstDay, lastDay],
    queryFn: () => diary.totalsBetween(firstDay, lastDay),
  });
}

/** An entry and the own Food that it was logged from. `data` is null after its deletion. */
export function useEntry(id: string) {
  const { diary, foods } = useRuntime();
  return useScreenQuery({
    queryKey: ['diary', 'entry', id],
    async queryFn() {
      const entry = await diary.entry(id);
      const ownFood = entry?.foodId ? await foods.byId(entry.foodId) : null;
      return entry && { entry, ownFood };
    },
  });
}

export function useMeal(id: string) {
  const { diary } = useRuntime();
  return useScreenQuery({ queryKey: ['diary', 'meal', id], queryFn: () => diary.meal(id) });
}

export function useFoodHistory() {
  const { diary, foods } = useRuntime();
  return useScreenQuery<FoodHistory>({
    queryKey: ['foodHistory'],
    queryFn: async () => ({ rows: await diary.recentRows(), ownFoods: await foods.all() }),
  });
}

/** More names would not fit a toast's two lines. */
const MAX_TOAST_NAMES = 2;

/** Feedback after `diary.log`, `diary.logOwnFood` or `diary.copyEntries`. */
export function useLogFeedback() {
  const { t } = useTranslation('addFood');
  const { diary } = useRuntime();
  const navigation = useNavigator();

  function showLoggedToast({ entries, undo }: Change) {
    const slot = entries[0]?.slot;
    const names = rowsOf(entries).map((row) => row.name);
    const name =
      names.length > MAX_TOAST_NAMES ? t('itemCount', { count: names.length }) : names.join(', ');
    if (slot) showToast({ message: t(`addedTo.${slot}`, { name }), undo });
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
