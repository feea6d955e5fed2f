import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { useEndFast, useFastingStatus, useStartFast } from '@/features/fasting/hooks';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { HabitTile } from './HabitTile';

const TICK_INTERVAL_MS = 10_000;

export function FastingTile() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const format = useFormat();
  const { plan, active, latest, now, phase } = useFastingStatus(TICK_INTERVAL_MS);
  const isNarrowWindow = useIsNarrowWindow();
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
    if (phase.kind === 'eating') {
      // "PM" fits the tile only in the smaller size of a unit.
      const [value = '', unit] = format.time(phase.until).split('\u00a0');
      return { value, unit, caption: t('tile.nextFast') };
    }
    return {
      value: format.timer(now - phase.from, false),
      caption: t('tile.ofHours', { hours: plan.targetHours }),
    };
  }

  const progress =
    phase.kind === 'ready'
      ? undefined
      : Math.min(1, (now - phase.from) / (phase.until - phase.from));
  const activeLabel = t(phase.kind === 'pastGoal' ? 'tile.goalReached' : 'states.active');
  const tag = active
    ? ({ label: activeLabel, tone: 'green' } as const)
    : ({ label: t(`schedules.${plan.schedule}`), tone: 'neutral' } as const);
  const { icon, label, shortLabel, onPress } = active
    ? { icon: CircleStop, label: t('end'), shortLabel: t('tile.end'), onPress: endFast }
    : { icon: Play, label: t('start'), shortLabel: t('tile.start'), onPress: startFast };

  return (
    <HabitTile
      {...formatReading()}
      progress={progress}
      picture="hourglass"
      title={t('title')}
      tag={isNarrowWindow ? undefined : tag}
      onPress={() => navigation.navigate('Tabs', { screen: 'Fasting' })}
      action={
        // The keys prevent a press that began on End from being released on Start.
        isNarrowWindow ? (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            variant="tint"
            size={32}
            onPress={onPress}
          />
        ) : (
          <Chip key={label} tone="green" label={shortLabel} aria-label={label} onPress={onPress} />
        )
      }
    />
  );
}
