import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useRuntime } from '@/runtime/context';

export function GenerationFailure({ failure }: { failure: ApiFailure }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { aiNotifications } = useRuntime();
  const formatFailure = useFailureMessage();

  if (failure.kind === 'offline') {
    return <Banner icon={WifiOff} title={formatFailure(failure)} message={t('ai.offline')} />;
  }
  return (
    <Banner
      title={t('ai.failedTitle')}
      message={formatFailure(failure)}
      action={{ label: t('common:retry'), onPress: aiNotifications.refreshNotifications }}
    />
  );
}
