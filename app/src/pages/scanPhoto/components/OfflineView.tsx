import type { Placement } from '@mesura/core/diary/entry';
import Camera from 'lucide-react-native/icons/camera';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { CameraLayout } from '@/features/camera/components/CameraLayout';
import { EmptyViewfinder } from '@/features/camera/components/EmptyViewfinder';
import { NoticeCard } from '@/features/camera/components/NoticeCard';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { MealScanHeader } from './MealScanHeader';

export function OfflineView({ placement, onDefer }: { placement: Placement; onDefer: () => void }) {
  const { t } = useTranslation(['scan', 'common']);
  const { manualAction, searchAction } = useFallbackActions(placement);
  return (
    <CameraLayout header={<MealScanHeader placement={placement} />}>
      <EmptyViewfinder />
      <NoticeCard
        icon={WifiOff}
        title={t('common:failures.offline')}
        message={t('failure.offline')}
        primaryAction={{ label: t('actions.takeNow'), icon: Camera, onPress: onDefer }}
        secondaryActions={[manualAction, searchAction]}
      />
    </CameraLayout>
  );
}
