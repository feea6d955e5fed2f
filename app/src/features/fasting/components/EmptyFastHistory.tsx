import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useNavigator } from '@/navigation/useNavigator';

export function EmptyFastHistory() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  return (
    <EmptyState
      icon={Timer}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        label: t('history.add'),
        variant: 'tint',
        onPress: () => navigation.navigate('EditFast'),
      }}
    />
  );
}
