import { addDays, daysBetween, type Day } from '../days';
import { UNDERWEIGHT_BMI, type Goal } from '../targets';
import { WEIGHT_KG_RANGE } from '../units';
import { countSpanDays, fitWeighIns, smoothWeighIns } from './trend';
import { excludeOutliers, WATER_SHIFT_DAYS, type WeighIn } from './weighIns';

export interface WeightGoal {
  kg: number;
  /** The weight when the goal was set. */
  startKg: number;
  /** −1 for a loss and 1 for a gain. */
  direction: number;
}

/** 0 for a goal that has no goal weight. */
export const WEIGHT_DIRECTION: Record<Goal, number> = {
  fat_loss: -1,
  muscle_gain: 1,
  performance: 0,
  habits: 0,
};

/** A smaller remainder would be displayed as 0.0 kg. */
const REACHED_TOLERANCE_KG = 0.05;
const MIN_RATE_WEIGH_IN_COUNT = 4;
const MIN_RATE_SPAN_DAYS = 13;
const MIN_RATE_STD_ERRORS = 2;
const RECENT_DAY_COUNT = 21;
/** A recent rate below this fraction of the overall rate is a plateau. */
const PLATEAU_RATIO = 0.25;
const MAX_PROJECTION_DAYS = 730;

export const computeMinGoalKg = (heightCm: number) =>
  Math.max(WEIGHT_KG_RANGE.min, (UNDERWEIGHT_BMI * heightCm ** 2) / 100 ** 2);

/** Applies the BMI limit on every read, because the height can change after the goal is set. */
export function getWeightGoal(profile: {
  goal: Goal;
  heightCm: number;
  goalWeightKg: number | null;
  goalStartKg: number | null;
}): WeightGoal | null {
  const { goal, heightCm, goalWeightKg, goalStartKg } = profile;
  const direction = WEIGHT_DIRECTION[goal];
  if (direction === 0 || goalWeightKg === null || goalStartKg === null) return null;
  return {
    kg: Math.max(goalWeightKg, computeMinGoalKg(heightCm)),
    startKg: goalStartKg,
    direction,
  };
}

export function computeGoalProgress({ kg, startKg, direction }: WeightGoal, currentKg: number) {
  const remainingKg = (kg - currentKg) * direction;
  if (remainingKg < REACHED_TOLERANCE_KG) return { isReached: true, remainingKg: 0, fraction: 1 };
  const totalKg = Math.max(remainingKg, (kg - startKg) * direction);
  return { isReached: false, remainingKg, fraction: 1 - remainingKg / totalKg };
}

/** Returns why a person of that height cannot set `goal`, or `null` if they can. */
export function findGoalProblem(goal: WeightGoal, heightCm: number) {
  if (goal.kg < computeMinGoalKg(heightCm)) return 'tooLow';
  if (!computeGoalProgress(goal, goal.startKg).isReached) return null;
  return goal.direction < 0 ? 'notBelow' : 'notAbove';
}

/** Excludes the first days, which may be the start of a diet. `null` with too few weigh-ins. */
export function fitSustainedRate(weighIns: readonly WeighIn[]) {
  const [first] = weighIns;
  if (!first) return null;
  const samples = excludeOutliers(weighIns).filter(
    ({ date }) => daysBetween(first.date, date) >= WATER_SHIFT_DAYS,
  );
  const hasEnoughSamples =
    samples.length >= MIN_RATE_WEIGH_IN_COUNT && countSpanDays(samples) >= MIN_RATE_SPAN_DAYS;
  return hasEnoughSamples ? fitWeighIns(samples) : null;
}

/**
 * The day on which the trend of `weighIns` reaches `goal`. It is `null` unless the weight moves
 * towards the goal by more than noise explains, and still did in the last weeks.
 */
export function projectGoalDate(
  weighIns: readonly WeighIn[],
  goal: WeightGoal,
  today: Day,
): Day | null {
  const latest = smoothWeighIns(weighIns).at(-1);
  const overall = fitSustainedRate(weighIns);
  const recent = fitWeighIns(
    excludeOutliers(weighIns).filter(({ date }) => daysBetween(date, today) < RECENT_DAY_COUNT),
  );
  if (!latest || !overall || !recent) return null;

  const kgPerDay = overall.kgPerDay * goal.direction;
  const isSignificant = kgPerDay > MIN_RATE_STD_ERRORS * overall.kgPerDayStdError;
  const isPlateau = recent.kgPerDay * goal.direction < kgPerDay * PLATEAU_RATIO;
  if (!isSignificant || isPlateau) return null;

  const dayCount = Math.ceil(computeGoalProgress(goal, latest.trendKg).remainingKg / kgPerDay);
  const date = addDays(latest.date, dayCount);
  return date > today && dayCount <= MAX_PROJECTION_DAYS ? date : null;
}
