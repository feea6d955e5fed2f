import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useNavigator } from '@/navigation/useNavigator';

export function AboutRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigator();
  return (
    <ListRow
      icon={Info}
      tone="protein"
      title={t('about.title')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
