import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { SlotPicker } from '@/features/diary/components/SlotPicker';
import { useNutrientInputs } from '@/features/foods/useNutrientInputs';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/params';
import { useRuntime, useToday } from '@/runtime/context';
import { LoggingOptions } from './components/LoggingOptions';
import { QuickAdd } from './components/QuickAdd';
import { QuickCalories } from './components/QuickCalories';

export function AddFoodPage({ navigation, route }: PageProps<'AddFood'>) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const { diary } = useRuntime();
  // Read once, because the shown day advances at midnight.
  const [date] = useState(() => diary.store.getState().day);
  const isToday = date === useToday();
  const [slot, setSlot] = useState(() => route.params?.slot ?? diary.slotNow());
  const placement = { date, slot };
  const nutrients = useNutrientInputs();

  return (
    <Sheet
      title={t('title')}
      trailing={<SlotPicker value={slot} onChange={setSlot} tone="green" />}
      onClose={navigation.goBack}
    >
      {!isToday && <Banner tone="green" message={t('forDay', { day: format.day(date, 'long') })} />}
      <LoggingOptions placement={placement} keepsSheet={nutrients.isDirty} />
      <QuickCalories placement={placement} nutrients={nutrients} />
      <QuickAdd placement={placement} />
    </Sheet>
  );
}
