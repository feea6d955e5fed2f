import type { Placement } from '@mesura/core/diary/entry';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { CameraLayout } from '@/components/camera/CameraLayout';
import { EmptyViewfinder } from '@/components/camera/EmptyViewfinder';
import { NoticeCard } from '@/components/camera/NoticeCard';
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
