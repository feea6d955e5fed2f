import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';

export function GoalsRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigator();
  const format = useFormat();
  const { kcalTarget } = useProfile();
  const { shouldOffer } = useSuggestedTargets();
  return (
    <ListRow
      icon={Target}
      title={t('goals.title')}
      subtitle={shouldOffer ? t('targetOffer.title') : undefined}
      value={format.kcal(kcalTarget)}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
