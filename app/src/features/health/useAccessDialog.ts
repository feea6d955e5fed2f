import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/hooks/useConfirm';
import type { HealthAccess } from '@/ports/healthStore';
import { useRuntime } from '@/runtime/context';

/** Returns a function that tells the user why health access was not granted and how to grant it. */
export function useAccessDialog() {
  const { t } = useTranslation(['health', 'common']);
  const { healthStore } = useRuntime().services;
  const confirm = useConfirm();

  return async function explainAccess(access: Exclude<HealthAccess, 'granted'>) {
    const message = t(`${healthStore.provider}.${access}`);
    if (access === 'unavailable') return showToast(message);
    const shouldOpenSettings = await confirm({
      title: t('deniedTitle'),
      message,
      confirmLabel: t('common:openSettings'),
      cancelLabel: t('common:notNow'),
    });
    if (shouldOpenSettings) await healthStore.openSettings();
  };
}
