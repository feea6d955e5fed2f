import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { QuietHoursRow } from '@/features/reminders/components/QuietHoursRow';
import { useRemindersState } from '@/features/reminders/hooks';
import { useNavigator } from '@/navigation/useNavigator';

export function ReminderRows() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigator();
  const { permission, reminders } = useRemindersState();
  const enabledCount = reminders.filter(({ kind, enabled }) => enabled && kind !== 'ai').length;
  const isActive = enabledCount > 0 && permission === 'granted';
  return (
    <>
      <ListRow
        icon={Bell}
        tone="fat"
        title={t('title')}
        value={isActive ? t('enabledCount', { count: enabledCount }) : t('off')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <QuietHoursRow />
    </>
  );
}
