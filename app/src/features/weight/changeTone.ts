import type { Goal } from '@mesura/core/targets';
import type { Tone } from '@/styles/theme';

/** Green for a change towards `goal`. Any other change is neutral, never a warning. */
export function getChangeTone(changeKg: number, goal: Goal): Tone {
  const isTowardsGoal =
    (goal === 'fat_loss' && changeKg < 0) || (goal === 'muscle_gain' && changeKg > 0);
  return isTowardsGoal ? 'green' : 'neutral';
}
