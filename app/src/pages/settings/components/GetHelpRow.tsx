import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useNavigator } from '@/navigation/useNavigator';

export function GetHelpRow() {
  const { t } = useTranslation('help');
  const navigation = useNavigator();
  return (
    <ListRow
      icon={HeartHandshake}
      title={t('settingsRow')}
      onPress={() => navigation.navigate('GetHelp')}
    />
  );
}
