import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { useRemindersState } from '../hooks';

/** Explains why notifications cannot be delivered. Renders nothing when they can. */
export function DeliveryBanner() {
  const { t } = useTranslation(['reminders', 'common']);
  const { reminders, services } = useRuntime();
  const { permission, hasSchedulingFailed, reminders: saved } = useRemindersState();
  const requestPermission = useAction(reminders.requestPermission);

  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        title={t('permission.title')}
        message={t('permission.denied')}
        action={{ label: t('common:openSettings'), onPress: services.system.openSettings }}
      />
    );
  }
  if (permission === 'undecided' && saved.some(({ enabled }) => enabled)) {
    return (
      <Banner
        icon={BellOff}
        title={t('permission.title')}
        message={t('permission.undecided')}
        action={{ label: t('permission.allow'), onPress: requestPermission.run }}
      />
    );
  }
  if (hasSchedulingFailed) {
    return (
      <Banner
        message={t('schedulingFailed')}
        action={{ label: t('common:retry'), onPress: reminders.reschedule }}
      />
    );
  }
  return null;
}
