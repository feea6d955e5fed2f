import type { Placement } from '@mesura/core/diary/entry';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { CameraLayout } from '@/features/camera/components/CameraLayout';
import { EmptyViewfinder } from '@/features/camera/components/EmptyViewfinder';
import { NoticeCard } from '@/features/camera/components/NoticeCard';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { MealScanHeader } from './MealScanHeader';

export function OfflineView({ placement }: { placement: Placement }) {
  const { t } = useTranslation(['scan', 'common']);
  const { manualAction, searchAction } = useFallbackActions(placement);
  return (
    <CameraLayout header={<MealScanHeader placement={placement} />}>
      <EmptyViewfinder />
      <NoticeCard
        icon={WifiOff}
        title={t('common:failures.offline')}
        message={t('failure.offline')}
        primaryAction={manualAction}
        secondaryActions={[searchAction]}
      />
    </CameraLayout>
  );
}
