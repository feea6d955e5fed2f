import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useNavigator } from '@/navigation/useNavigator';
import { useQuietHoursLabel } from '../hooks';

export function QuietHoursRow() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigator();
  const label = useQuietHoursLabel();
  return (
    <ListRow
      icon={Moon}
      tone="fat"
      title={t('quietHours.title')}
      value={label}
      onPress={() => navigation.navigate('QuietHours')}
    />
  );
}
