import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useNavigator } from '@/navigation/useNavigator';

export function BackupRow() {
  const { t } = useTranslation('backup');
  const navigation = useNavigator();
  return (
    <ListRow icon={ArrowDownUp} title={t('title')} onPress={() => navigation.navigate('Backup')} />
  );
}
