import { HOUR_MS } from '@mesura/core/days';
import { useFastingStatus } from '@/features/fasting/hooks';

/** How long the result of a fast is shown before the eating window's countdown replaces it. */
const RESULT_DURATION_MS = 2 * HOUR_MS;

/** The fasting status, with the fast that has just ended, if any. */
export function useTimerState(intervalMs: number) {
  const status = useFastingStatus(intervalMs);
  const { latest, now, phase } = status;
  const hasJustEnded = phase.kind === 'eating' && now - phase.from < RESULT_DURATION_MS;
  return { ...status, justEnded: hasJustEnded ? latest : null };
}
