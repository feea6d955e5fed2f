import type { Portion } from '@mesura/core/diary/portion';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { SlotPicker } from '@/features/diary/components/SlotPicker';
import { useLogFeedback } from '@/features/diary/hooks';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useStartScan } from '@/features/scan/useStartScan';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/params';
import { returnResult } from '@/navigation/routeResults';
import { useRuntime, useToday } from '@/runtime/context';
import { BarcodeScanner } from './components/BarcodeScanner';

/** Logs the scanned product. */
export function ScanBarcodePage({ navigation, route }: PageProps<'ScanBarcode'>) {
  const { date } = route.params;
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const { diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const startPhotoScan = useStartScan({ replace: true });
  const isToday = date === useToday();
  const [slot, setSlot] = useState(route.params.slot);
  const { searchAction } = useFallbackActions({ date, slot });

  async function logPortion(portion: Portion) {
    await returnToToday(await diary.log({ date, slot, source: 'barcode', items: [portion] }));
  }

  return (
    <BarcodeScanner
      headerAction={
        <IconButton
          icon={Camera}
          label={t('options.scan')}
          variant="glass"
          onPress={() => startPhotoScan({ date, slot })}
        />
      }
      fallbackActions={[searchAction]}
      destination={{
        banner: !isToday && (
          <Banner tone="green" message={t('forDay', { day: format.day(date, 'long') })} />
        ),
        picker: <SlotPicker value={slot} onChange={setSlot} tone="green" />,
        submitLabel: t(`addTo.${slot}`),
        onSubmit: logPortion,
      }}
      onUnknownBarcode={(barcode) => navigation.replace('ManualEntry', { date, slot, barcode })}
    />
  );
}

/** Returns the scanned product to the calling page without logging it. */
export function PickBarcodePage({ navigation, route }: PageProps<'PickBarcode'>) {
  const { t } = useTranslation();

  function returnPortion(portion: Portion) {
    returnResult(route, portion);
    navigation.goBack();
  }

  return <BarcodeScanner destination={{ submitLabel: t('add'), onSubmit: returnPortion }} />;
}
