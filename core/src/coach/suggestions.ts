import type { DayPart } from '../diary/mealTimes';
import type { Goal } from '../targets';

const SUGGESTION_BY_DAY_PART = {
  morning: 'planToday',
  afternoon: 'dinner',
  evening: 'planTomorrow',
} as const;
const SUGGESTION_BY_GOAL = {
  fat_loss: 'hunger',
  muscle_gain: 'protein',
  performance: 'workoutMeal',
  habits: 'habit',
} as const;

/** Returns the translation keys of the prompts to suggest. */
export function listSuggestions(context: { goal: Goal; dayPart: DayPart; isFasting: boolean }) {
  return [
    context.isFasting ? 'fastedTraining' : 'progress',
    SUGGESTION_BY_DAY_PART[context.dayPart],
    SUGGESTION_BY_GOAL[context.goal],
  ] as const;
}
