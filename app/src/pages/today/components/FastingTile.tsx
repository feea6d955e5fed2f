import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useEndFast, useFastingStatus, useStartFast } from '@/features/fasting/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { HabitTile } from './HabitTile';

const TICK_INTERVAL_MS = 10_000;

export function FastingTile() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const format = useFormat();
  const { plan, active, latest, now, phase } = useFastingStatus(TICK_INTERVAL_MS);
  const startFast = useStartFast();
  const endFast = useEndFast();
  useDoubleTapGuard(active?.id);

  function formatReading() {
    if (phase.kind === 'ready') {
      return {
        value: String(plan.targetHours),
        unit: 'h',
        caption: t(latest ? 'tile.ready' : 'tile.firstFast'),
      };
    }
    if (phase.kind === 'forgotten') return { value: '?', unit: 'h', caption: t('tile.forgotten') };
    if (phase.kind === 'eating') {
      // "PM" fits the tile only in the smaller size of a unit.
      const [value = '', unit] = format.time(phase.until).split('\u00a0');
      return { value, unit, caption: t('tile.nextFast') };
    }
    return {
      value: format.timer(now - phase.from, false),
      caption:
        phase.kind === 'pastGoal'
          ? t('tile.goalReached')
          : t('tile.ofHours', { hours: (active ?? plan).targetHours }),
    };
  }

  const progress =
    phase.kind === 'ready' || phase.kind === 'forgotten'
      ? undefined
      : Math.min(1, (now - phase.from) / (phase.until - phase.from));

  return (
    <HabitTile
      {...formatReading()}
      progress={progress}
      picture="hourglass"
      title={t('title')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Fasting' })}
      action={
        active
          ? { icon: CircleStop, label: t('end'), onPress: endFast }
          : { icon: Play, label: t('start'), onPress: startFast }
      }
    />
  );
}
