import { computeDisplayedChangeKg } from '@mesura/core/units';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/features/profile/useProfile';
import { useWeightGoal } from '@/features/profile/useWeightGoal';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { HabitTile } from './HabitTile';

export function WeightTile() {
  const { t } = useTranslation('progress');
  const navigation = useNavigator();
  const format = useFormat();
  const { units, weightKg: startingKg } = useProfile();
  const { latest, previous } = useScreenStore(useRuntime().weight.store);
  const weightGoal = useWeightGoal();

  function formatCaption() {
    if (weightGoal?.isReached) return t('goal.reached');
    if (weightGoal) return t('goal.remaining', { weight: format.weight(weightGoal.remainingKg) });
    if (!latest) return t('trend.startingWeight');
    const day = format.relativeDay(latest.date, 'short');
    if (!previous) return day;
    const changeKg = computeDisplayedChangeKg(units, previous.kg, latest.kg);
    return joinUnits(`${day}, ${format.weightChange(changeKg)}`);
  }

  return (
    <HabitTile
      picture="target"
      title={t('weight')}
      value={format.weightValue(latest?.kg ?? startingKg)}
      unit={format.weightUnit}
      caption={formatCaption()}
      progress={weightGoal?.fraction}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      action={{
        icon: Plus,
        label: t('addWeight'),
        onPress: () => navigation.navigate('AddWeight'),
      }}
    />
  );
}
