import type { Instant } from '@mesura/core/days';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PictureTile } from '@/components/Picture';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { useTrialDates } from '../hooks/useTrialDates';

export function TrialReminderRow({ firstChargeAt }: { firstChargeAt: Instant }) {
  const { t } = useTranslation('paywall');
  const { reminders, services } = useRuntime();
  const { reminderDate, permission } = useTrialDates(firstChargeAt);
  const requestPermission = useAction(reminders.requestPermission);
  if (!reminderDate || !permission) return null;

  const controlByPermission = {
    granted: { trailing: <Icon icon={Check} color="green" /> },
    undecided: { toggle: { value: false, onChange: () => requestPermission.run() } },
    denied: { onPress: services.system.openSettings },
  };
  return (
    <ListRow
      leading={<PictureTile name="hourglass" />}
      title={t('welcome.trialReminder.title')}
      subtitle={t(`welcome.trialReminder.${permission}`, { reminderDate })}
      {...controlByPermission[permission]}
    />
  );
}
