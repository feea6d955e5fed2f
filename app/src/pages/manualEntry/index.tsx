import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LabelScanCard } from '@/features/barcode/components/LabelScanCard';
import { LoggingHeader } from '@/features/diary/components/LoggingHeader';
import { useLogFeedback } from '@/features/diary/hooks';
import { FoodFormFields } from '@/features/foods/components/FoodFormFields';
import { useFoodForm } from '@/features/foods/useFoodForm';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';

export function ManualEntryPage({ route }: PageProps<'ManualEntry'>) {
  const { date, barcode, name } = route.params;
  const { t } = useTranslation(['addFood', 'barcode']);
  const format = useFormat();
  const { diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const [slot, setSlot] = useState(route.params.slot);
  const form = useFoodForm({ name }, { isEntry: true, isNameRequired: !!barcode });
  const allowLeaving = useLeaveGuard(form.isDirty);

  /** A named portion is also saved as an own Food. An unnamed one is only logged. */
  function logPortion(portion: Portion) {
    if (portion.name) return diary.logOwnFood({ ...portion, barcode }, { date, slot });
    const items = [{ ...portion, name: t('quickCalories.entryName') }];
    return diary.log({ date, slot, source: 'manual', items });
  }

  const save = useAction(async () => {
    Keyboard.dismiss();
    if (!form.portion) return form.showErrors();
    const change = await logPortion(form.portion);
    allowLeaving();
    await returnToToday(change);
  });

  const kcalSuffix = form.portion ? ` · ${format.kcal(nutrientsIn(form.portion).kcal)}` : '';
  return (
    <Screen
      header={
        <LoggingHeader
          title={t(barcode ? 'barcode:newProduct.title' : 'options.manual')}
          date={date}
          slot={slot}
          onSlotChange={setSlot}
        />
      }
      footer={
        <Button label={t(`addTo.${slot}`) + kcalSuffix} busy={save.busy} onPress={save.run} />
      }
    >
      {!!barcode && (
        <>
          <Text variant="secondary" color="secondary" align="center">
            {t('barcode:newProduct.message')}
          </Text>
          <LabelScanCard form={form} />
        </>
      )}
      <FoodFormFields form={form} barcode={barcode} />
    </Screen>
  );
}
