import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useEndFast, useFastingStatus } from '@/features/fasting/hooks';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { StartButtons } from './StartButtons';
import { TimerRing } from './TimerRing';
import { TimeTile } from './TimeTile';

const TICK_INTERVAL_MS = 1000;

export function TimerCard() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const { plan, active, latest, now, phase } = useFastingStatus(TICK_INTERVAL_MS);
  const endFast = useEndFast();
  useDoubleTapGuard(active?.id);
  const editLatestFast = () => latest && navigation.navigate('EditFast', { fast: latest });

  return (
    <Card padding={14} gap={space.md}>
      <TimerRing phase={phase} now={now} targetHours={plan.targetHours} />
      {phase.kind !== 'ready' && (
        <View style={[layout.row, { alignItems: 'stretch' }]}>
          <TimeTile
            label={t(active ? 'times.started' : 'times.ended')}
            instant={phase.from}
            onEdit={editLatestFast}
          />
          <TimeTile
            label={t(active ? 'times.goal' : 'times.nextFast')}
            instant={phase.until}
            onEdit={active ? editLatestFast : undefined}
          />
        </View>
      )}
      {active ? <Button label={t('end')} icon={CircleStop} onPress={endFast} /> : <StartButtons />}
    </Card>
  );
}
