import { DAYS_PER_WEEK } from '../days';
import { listExhaustedMacros } from '../ideas/budget';
import { MIN_REMAINING_KCAL } from '../ideas/limits';
import { isOverTarget, isSafelyWithinTarget } from '../progress/intake';
import type { Goal } from '../targets';
import type { CoachSummary, DaySummary } from './summary';
import { listLoggedDays } from './weeklyStats';

const STAT_COUNT = 3;

export interface BriefFocus {
  kind:
    | 'overTarget'
    | 'targetReached'
    | 'protein'
    | 'carbs'
    | 'surplus'
    | 'kcal'
    | 'firstMeal'
    | 'meals';
  /** In kcal, grams or meals, by `kind`. */
  amount: number;
}

type StatKind = keyof ReturnType<typeof computeStats>;
export type BriefStat = { kind: StatKind; value: number };

/** In order of priority. A fourth replaces `weightChange` while there is no trend. */
const STATS_BY_GOAL: Record<Goal, StatKind[]> = {
  fat_loss: ['kcalLeft', 'daysOnTarget', 'weightChange', 'daysLogged'],
  muscle_gain: ['proteinLeft', 'daysWithProtein', 'weightChange', 'daysLogged'],
  performance: ['kcalLeft', 'proteinLeft', 'daysWithProtein'],
  habits: ['kcalLeft', 'daysLogged', 'daysOnTarget'],
};

function chooseFocus({ goal, target, eaten, remaining, loggedMeals }: CoachSummary): BriefFocus {
  if (isOverTarget(eaten, target)) return { kind: 'overTarget', amount: -remaining.kcal };
  if (remaining.kcal < MIN_REMAINING_KCAL) return { kind: 'targetReached', amount: 0 };
  if (goal === 'muscle_gain') return { kind: 'surplus', amount: remaining.kcal };
  if (goal === 'habits') {
    return { kind: loggedMeals.length > 0 ? 'meals' : 'firstMeal', amount: loggedMeals.length };
  }
  const [kind, macro] =
    goal === 'fat_loss' ? (['protein', 'proteinG'] as const) : (['carbs', 'carbsG'] as const);
  return listExhaustedMacros(remaining).includes(macro)
    ? { kind: 'kcal', amount: remaining.kcal }
    : { kind, amount: remaining[macro] };
}

function computeStats({ target, remaining, weight }: CoachSummary, recentDays: DaySummary[]) {
  const loggedDays = listLoggedDays(recentDays.slice(-DAYS_PER_WEEK));
  return {
    kcalLeft: Math.max(0, remaining.kcal),
    proteinLeft: Math.max(0, remaining.proteinG),
    daysLogged: loggedDays.length,
    daysOnTarget: loggedDays.filter(isSafelyWithinTarget).length,
    daysWithProtein: loggedDays.filter(({ proteinG }) => proteinG >= target.proteinG).length,
    weightChange: weight.changePerWeek,
  };
}

/** Chooses the day's guidance for the user's goal. `recentDays` is oldest first and excludes today. */
export function buildDailyBrief(summary: CoachSummary, recentDays: DaySummary[]) {
  const values = computeStats(summary, recentDays);
  const stats = STATS_BY_GOAL[summary.goal].flatMap((kind): BriefStat[] => {
    const value = values[kind];
    return value === null ? [] : [{ kind, value }];
  });
  return { focus: chooseFocus(summary), stats: stats.slice(0, STAT_COUNT) };
}
