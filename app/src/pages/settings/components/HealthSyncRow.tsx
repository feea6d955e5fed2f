import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useAccessDialog } from '@/features/health/useAccessDialog';
import { useProfile } from '@/features/profile/useProfile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function HealthSyncRow() {
  const { t } = useTranslation('health');
  const { health, services } = useRuntime();
  const { healthSync } = useProfile();
  const error = useScreenStore(health.store, (state) => state.error);
  const explainAccess = useAccessDialog();
  const provider = t(`${services.healthStore.provider}.name`);

  const toggle = useAction(async (enabled: boolean) => {
    if (!enabled) return health.disableSync();
    const access = await health.enableSync();
    if (access !== 'granted') await explainAccess(access);
  });

  return (
    <ListRow
      icon={HeartPulse}
      title={t('title')}
      subtitle={error ? t(`errors.${error}`, { provider }) : undefined}
      toggle={{ value: healthSync, onChange: toggle.run }}
    />
  );
}
