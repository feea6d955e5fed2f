import type { Placement } from '@mesura/core/diary/entry';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ScanHeader } from '@/features/scan/components/ScanHeader';
import { useNavigator } from '@/navigation/useNavigator';

export function MealScanHeader({ placement }: { placement: Placement }) {
  const { t } = useTranslation(['addFood', 'barcode']);
  const navigation = useNavigator();
  return (
    <ScanHeader
      title={t('options.scan')}
      action={
        <IconButton
          icon={ScanBarcode}
          label={t('barcode:camera.title')}
          variant="glass"
          onPress={() => navigation.replace('ScanBarcode', placement)}
        />
      }
    />
  );
}
