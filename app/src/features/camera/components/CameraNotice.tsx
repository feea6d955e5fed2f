import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/Button';
import { useRuntime } from '@/runtime/context';
import { NoticeCard } from './NoticeCard';

interface CameraNoticeProps {
  status: 'denied' | 'unavailable';
  /** The actions that work without a camera. */
  alternatives: ButtonProps[];
}

export function CameraNotice({ status, alternatives }: CameraNoticeProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { system } = useRuntime().services;
  return (
    <NoticeCard
      icon={CameraOff}
      title={t(`camera.${status}.title`)}
      message={t(`camera.${status}.message`)}
      primaryAction={{
        label: t('common:openSettings'),
        icon: Settings,
        onPress: () => system.openSettings(),
      }}
      secondaryActions={alternatives}
    />
  );
}
