import { StyleSheet } from 'react-native';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Hero } from '@/components/Hero';
import { space } from '@/styles/tokens';
import { useRingReading } from '../hooks/useRingReading';
import { useTimerState } from '../hooks/useTimerState';
import { ActiveActions } from './ActiveActions';
import { HeroRing } from './HeroRing';
import { ResultActions } from './ResultActions';
import { StartActions } from './StartActions';

const TICK_INTERVAL_MS = 1000;

export function TimerHero() {
  const state = useTimerState(TICK_INTERVAL_MS);
  const reading = useRingReading(state);
  const { active, justEnded } = state;
  useDoubleTapGuard(active?.id);

  return (
    <Hero style={styles.hero}>
      <HeroRing {...reading} />
      {active && <ActiveActions fast={active} />}
      {justEnded && <ResultActions fast={justEnded} />}
      {!active && !justEnded && <StartActions />}
    </Hero>
  );
}

const styles = StyleSheet.create({ hero: { gap: space.sm, paddingTop: space.xl } });
