import { elapsedMs, goalAt } from '@mesura/core/fasting/fast';
import { useTranslation } from 'react-i18next';
import type { FastSession } from '@/db/schema/habits';
import { useFastText } from '@/features/fasting/useFastText';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import type { RingReading } from '../components/HeroRing';
import type { useTimerState } from './useTimerState';

export function useRingReading(state: ReturnType<typeof useTimerState>): RingReading {
  const { justEnded, latest, now, phase, plan } = state;
  const { t } = useTranslation('fasting');
  const format = useFormat();
  const { formatInstant, formatRange } = useFastText();

  function buildResultReading(fast: FastSession): RingReading {
    const durationMs = elapsedMs(fast, now);
    const isCompleted = fast.state === 'completed';
    return {
      progress: durationMs / (goalAt(fast) - fast.startAt),
      tone: isCompleted ? 'gold' : 'green',
      picture: isCompleted ? 'partyPopper' : 'hourglass',
      value: format.shortDuration(durationMs),
      caption: t(isCompleted ? 'timer.pastGoal' : 'states.broken'),
      detail: formatRange(fast.startAt, fast.startAt + durationMs),
    };
  }

  if (justEnded) return buildResultReading(justEnded);
  if (phase.kind === 'ready' || !latest) {
    return {
      progress: 0,
      tone: 'green',
      picture: 'hourglass',
      value: `${plan.targetHours} h`,
      caption: t('timer.ready'),
      detail: t('timer.wouldEndAt', { time: format.time(goalAt({ ...plan, startAt: now })) }),
    };
  }

  const { from, until } = phase;
  const progress = (now - from) / (until - from);
  switch (phase.kind) {
    case 'fasting':
      return {
        progress,
        tone: 'green',
        title: t('timer.fasting'),
        value: format.timer(until - now),
        caption: t('timer.elapsed', { duration: format.duration(now - from) }),
        detail: formatRange(from, until),
      };
    case 'pastGoal':
      return {
        progress,
        tone: 'gold',
        title: t('timer.pastGoal'),
        value: format.timer(now - from),
        caption: t('timer.beyondGoal', { duration: format.duration(now - until) }),
        detail: formatRange(from, until),
      };
    case 'forgotten':
      return {
        progress: 0,
        tone: 'green',
        picture: 'bell',
        caption: t('timer.forgotten'),
        detail: t('timer.runningSince', {
          duration: joinUnits(format.duration(now - from)),
          time: formatInstant(from),
        }),
      };
    case 'eating':
      return {
        progress,
        tone: 'fat',
        title: t('timer.eating'),
        value: format.timer(until - now),
        caption: t('timer.remaining'),
        detail: t('timer.lastFast', { duration: format.duration(elapsedMs(latest, now)) }),
      };
  }
}
