import { computeRemainingMl, VOLUME_UNITS } from '@mesura/core/water/volume';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { useShownDay } from '@/features/diary/hooks';
import { useAddWater, useWaterDay, useWaterSettings } from '@/features/water/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { HabitTile } from './HabitTile';

export function WaterTile() {
  const { t } = useTranslation('water');
  const navigation = useNavigator();
  const format = useFormat();
  const day = useShownDay();
  const { unit, goalMl, glassMl, isHidden } = useWaterSettings();
  const totalMl = useWaterDay(day).data?.totalMl;
  const addWater = useAddWater(day);
  if (isHidden) return null;

  const { symbol } = VOLUME_UNITS[unit];
  const value = totalMl === undefined ? '–' : format.volumeValue(totalMl, unit);
  const reading = t('totalOfGoal', { total: value, goal: format.volume(goalMl, unit) });
  const isGoalReached = computeRemainingMl(unit, totalMl ?? 0, goalMl) === 0;
  return (
    <HabitTile
      picture="water"
      tone="protein"
      title={t('title')}
      value={value}
      unit={symbol}
      caption={
        isGoalReached
          ? t('reached')
          : t('tile.caption', { amount: format.volumeValue(glassMl, unit) })
      }
      progress={(totalMl ?? 0) / goalMl}
      label={t('tile.label', { reading, amount: format.volume(glassMl, unit) })}
      onPress={() => addWater(glassMl)}
      action={{
        icon: Ellipsis,
        label: t('tile.open'),
        onPress: () => navigation.navigate('Water'),
      }}
    />
  );
}
