import { MINUTE_MS } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useStartFast } from '@/features/fasting/hooks';
import { FastingHeader } from './components/FastingHeader';
import { FastingSummary } from './components/FastingSummary';
import { SchedulePicker } from './components/SchedulePicker';
import { TimerHero } from './components/TimerHero';
import { useTimerState } from './hooks/useTimerState';

export function FastingPage() {
  const { t } = useTranslation('fasting');
  const { justEnded } = useTimerState(MINUTE_MS);
  const startFast = useStartFast();
  // A result is followed by its chart, and the controls of the next fast move below it.
  return (
    <Screen header={<FastingHeader />}>
      <TimerHero />
      {!justEnded && <SchedulePicker />}
      <FastingSummary />
      {justEnded && (
        <>
          <SchedulePicker />
          <Button
            label={t('start')}
            variant="secondary"
            size="medium"
            onPress={() => startFast()}
          />
        </>
      )}
    </Screen>
  );
}
