import { computeDisplayedChangeKg } from '@mesura/core/units';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useProfile } from '@/features/profile/useProfile';
import { useWeightGoal } from '@/features/profile/useWeightGoal';
import { getChangeTone } from '@/features/weight/changeTone';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { HabitTile } from './HabitTile';

export function WeightTile() {
  const { t } = useTranslation('progress');
  const navigation = useNavigator();
  const format = useFormat();
  const { goal, units, weightKg: startingKg } = useProfile();
  const { latest, previous } = useScreenStore(useRuntime().weight.store);
  const changeKg =
    latest && previous ? computeDisplayedChangeKg(units, previous.kg, latest.kg) : null;
  const weightGoal = useWeightGoal();

  function formatCaption() {
    if (weightGoal?.isReached) return t('goal.reached');
    if (weightGoal) return t('goal.remaining', { weight: format.weight(weightGoal.remainingKg) });
    return latest ? format.relativeDay(latest.date, 'short') : t('trend.startingWeight');
  }

  return (
    <HabitTile
      picture="target"
      title={t('weight')}
      tag={
        changeKg === null
          ? undefined
          : { label: format.weightChange(changeKg), tone: getChangeTone(changeKg, goal) }
      }
      value={format.weightValue(latest?.kg ?? startingKg)}
      unit={format.weightUnit}
      caption={formatCaption()}
      progress={weightGoal?.fraction}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      action={
        <IconButton
          icon={Plus}
          label={t('addWeight')}
          variant="tint"
          size={32}
          onPress={() => navigation.navigate('AddWeight')}
        />
      }
    />
  );
}
