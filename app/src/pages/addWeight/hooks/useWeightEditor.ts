import type { Day } from '@mesura/core/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import type { WeightEntry } from '@/db/schema/habits';
import { useCurrentWeightKg } from '@/features/profile/useProfile';
import { useWeightEntry } from '@/features/weight/hooks';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime, useToday } from '@/runtime/context';

/** Edits `entry`, or adds a weigh-in for today if it is omitted. */
export function useWeightEditor(entry?: WeightEntry) {
  const { t } = useTranslation('progress');
  const { weight } = useRuntime();
  const navigation = useNavigator();
  const format = useFormat();
  const currentKg = useCurrentWeightKg();

  const today = useToday();
  const [initialKg] = useState(entry?.kg ?? currentKg);
  // The default follows the calendar, because the sheet can stay open overnight.
  const defaultDate = entry?.date ?? today;
  const [date = defaultDate, setDate] = useState<Day>();
  // Stored in kg, so that saving an unedited value never rounds it. `null` while the input is invalid.
  const [kg, setKg] = useState<number | null>(initialKg);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isDirty = kg !== initialKg || date !== defaultDate;

  const excludeEditedEntry = (other?: WeightEntry | null) =>
    other?.id === entry?.id ? null : other;
  const replacedEntry = excludeEditedEntry(useWeightEntry(date).data);

  const { run: saveEntry } = useAction(async () => {
    setHasSubmitted(true);
    if (kg === null) return;
    if (entry && !isDirty) return navigation.goBack();

    const overwrittenEntry = excludeEditedEntry(await weight.findEntry(date));
    const savedEntry = await weight.record({ id: entry?.id, date, kg });
    async function undoSave() {
      await weight.remove(savedEntry.id);
      if (entry) await weight.record(entry);
      if (overwrittenEntry) await weight.record(overwrittenEntry);
    }
    showToast({ message: t('editor.saved', { weight: format.weight(kg) }), undo: undoSave });
    navigation.goBack();
  });

  const { run: deleteEntry } = useAction(async (deletedEntry: WeightEntry) => {
    await weight.remove(deletedEntry.id);
    showToast({ message: t('editor.deleted'), undo: () => weight.record(deletedEntry) });
    navigation.goBack();
  });

  return {
    initialKg,
    date,
    isDirty,
    hasSubmitted,
    replacedEntry,
    setKg,
    setDate,
    saveEntry,
    deleteEntry,
  };
}
