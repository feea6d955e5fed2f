import type { FoodEntry, Placement } from '@mesura/core/diary/entry';
import { totalOf } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useLogFeedback } from '@/features/diary/hooks';
import { useAction } from '@/hooks/useAction';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';

/** Copies `entries`, the slot's food of the day before `date`, in one tap. */
export function RepeatChip({ date, slot, entries }: Placement & { entries: FoodEntry[] }) {
  const { t } = useTranslation(['today', 'common']);
  const format = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const { diary } = useRuntime();
  const { showLoggedToast } = useLogFeedback();
  const label = t(date === useToday() ? 'sameAsYesterday' : 'sameAsDayBefore');
  const { kcal } = totalOf(entries);
  const repeat = useAction(async () => showLoggedToast(await diary.copyEntries(entries, { date })));

  return (
    <Chip
      tone="green"
      dense={isNarrowWindow}
      label={`${label} · ${format.number(kcal)}`}
      aria-label={`${label} · ${format.kcal(kcal)}, ${t(`common:slots.${slot}`)}`}
      onPress={repeat.run}
    />
  );
}
