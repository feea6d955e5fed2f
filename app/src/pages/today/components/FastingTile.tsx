import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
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

  function formatReading() {
    if (phase.kind === 'ready') {
      return {
        value: String(plan.targetHours),
        unit: 'h',
        caption: t(latest ? 'tile.ready' : 'tile.firstFast'),
      };
    }
    if (phase.kind === 'eating')
      return { value: format.time(phase.until), caption: t('tile.nextFast') };
    return {
      value: format.timer(now - phase.from, false),
      caption: t('tile.ofHours', { hours: plan.targetHours }),
    };
  }

  const activeLabel = t(phase.kind === 'pastGoal' ? 'tile.goalReached' : 'states.active');
  return (
    <HabitTile
      {...formatReading()}
      icon={Timer}
      tone="green"
      title={t('title')}
      tag={
        active
          ? { label: activeLabel, tone: 'green' }
          : { label: t(`schedules.${plan.schedule}`), tone: 'neutral' }
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Fasting' })}
      action={
        <Chip
          tone="green"
          label={t(active ? 'tile.end' : 'tile.start')}
          aria-label={t(active ? 'end' : 'start')}
          onPress={active ? endFast : startFast}
        />
      }
    />
  );
}
