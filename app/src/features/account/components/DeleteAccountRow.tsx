import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useNavigator } from '@/navigation/useNavigator';

export function DeleteAccountRow() {
  const { t } = useTranslation('account');
  const navigation = useNavigator();
  return (
    <ListRow
      icon={Trash2}
      tone="danger"
      title={t('deletion.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
