import type { Day } from '@mesura/core/days';
import { sum } from '@mesura/core/numbers';
import type { ProgressRange } from '@mesura/core/progress/period';
import { resolveWaterSettings } from '@mesura/core/water/settings';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { useProfile } from '@/features/profile/useProfile';
import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { useRuntime, useToday } from '@/runtime/context';
import { tick } from '@/styles/motion';

export const useWaterSettings = () =>
  resolveWaterSettings(useScreenStore(useRuntime().water.store), useProfile().units);

export function useWaterDay(day: Day) {
  const { water } = useRuntime();
  return useScreenQuery({
    queryKey: ['water', 'day', day],
    async queryFn() {
      const entries = await water.readEntries(day);
      return { entries, totalMl: sum(entries.map(({ ml }) => ml)) };
    },
    placeholderData: keepPreviousData,
  });
}

export function useWaterProgress(range: ProgressRange) {
  const { water } = useRuntime();
  return useScreenQuery({
    queryKey: ['water', 'progress', range, useToday()],
    queryFn: () => water.readProgress(range),
    placeholderData: keepPreviousData,
  });
}

/**
 * The returned function resolves to whether the amount was saved. Unlike `useAction`, it does not
 * drop a call while an earlier one is running, because each tap is another glass.
 */
export function useAddWater(date: Day) {
  const { t } = useTranslation(['water', 'common']);
  const format = useFormat();
  const { water } = useRuntime();
  const { unit } = useWaterSettings();

  return async function addWater(ml: number) {
    try {
      const { id, dayTotalMl } = await water.addEntry({ date, ml });
      const amounts = { amount: format.volume(ml, unit), total: format.volume(dayTotalMl, unit) };
      tick();
      showToast({ message: joinUnits(t('added', amounts)), undo: () => water.removeEntry(id) });
      return true;
    } catch (error) {
      logError('water.add', error);
      showToast(t('common:saveFailed'));
      return false;
    }
  };
}
