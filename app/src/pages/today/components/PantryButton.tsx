import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useNavigator } from '@/navigation/useNavigator';

export function PantryButton() {
  const { t } = useTranslation('pantry');
  const navigation = useNavigator();
  return (
    <IconButton
      icon={Refrigerator}
      label={t('title')}
      onPress={() => navigation.navigate('Pantry')}
    />
  );
}
