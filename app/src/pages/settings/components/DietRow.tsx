import Salad from 'lucide-react-native/icons/salad';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useRestrictions } from '@/features/coach/hooks';
import { useNavigator } from '@/navigation/useNavigator';

export function DietRow() {
  const { t } = useTranslation('coach');
  const navigation = useNavigator();
  const { data: restrictions } = useRestrictions();

  function formatValue() {
    if (!restrictions) return undefined;
    if (restrictions.diet !== 'unrestricted') return t(`diet.diets.${restrictions.diet}`);
    const count = restrictions.allergens.length + restrictions.avoidedFoods.length;
    return count > 0 ? t('diet.exclusionCount', { count }) : undefined;
  }

  return (
    <ListRow
      icon={Salad}
      title={t('diet.title')}
      value={formatValue()}
      onPress={() => navigation.navigate('Diet')}
    />
  );
}
