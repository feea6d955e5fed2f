import { addDays, DAYS_PER_WEEK, daysFrom, getWeekStart, type Day } from '../days';
import { computeMean } from '../numbers';
import { slots, totalOf, type LoggedNutrients, type Nutrients, type Slot } from '../nutrition';
import { isFullyLogged } from '../progress/intake';
import { lastDays, type Period } from '../progress/period';
import { suggestTarget } from '../progress/suggestion';
import { smoothWeighIns, summarizeTrend } from '../progress/trend';
import type { WeighIn } from '../progress/weighIns';
import { fitSustainedRate, projectGoalDate, type WeightGoal } from '../progress/weightGoal';
import type { Person } from '../targets';
import type { CheckInReport, WeekAverages } from './report';

interface LoggedDay {
  date: Day;
  eaten: Nutrients;
  target: Nutrients;
}

export interface CheckInRecords {
  today: Day;
  week: Period;
  person: Person;
  weightGoal: WeightGoal | null;
  getTargets: (date: Day) => Nutrients;
  /** The last ESTIMATE_WINDOW_DAYS, by ascending date. */
  weighIns: readonly WeighIn[];
  /** The logged days before `today` in the same window, by ascending date. */
  dayTotals: readonly (Nutrients & { date: Day; isComplete: boolean })[];
  weekEntries: readonly (LoggedNutrients & { date: Day; slot: Slot })[];
  /** The days on which a completed fast ended. */
  fastDays: readonly Day[];
}

/** A smaller difference from the current target is well inside the estimate's error. */
const MIN_TARGET_CHANGE_KCAL = 25;

export const getLastFullWeek = (today: Day, firstWeekday: number): Period =>
  lastDays(DAYS_PER_WEEK, addDays(getWeekStart(today, firstWeekday), -1));

export const suggestsNewTarget = ({ suggestion, currentKcal }: CheckInReport) =>
  suggestion.isReady && Math.abs(suggestion.targetKcal - currentKcal) >= MIN_TARGET_CHANGE_KCAL;

const averageIntake = (intakes: Nutrients[]) => ({
  kcal: Math.round(computeMean(intakes.map(({ kcal }) => kcal))),
  proteinG: Math.round(computeMean(intakes.map(({ proteinG }) => proteinG))),
});

function computeWeekAverages(
  fullDays: LoggedDay[],
  entries: CheckInRecords['weekEntries'],
): WeekAverages | null {
  if (fullDays.length === 0) return null;
  const meals = slots.flatMap((slot) => {
    const mealTotals = fullDays
      .map(({ date }) => entries.filter((entry) => entry.date === date && entry.slot === slot))
      .filter((mealEntries) => mealEntries.length > 0)
      .map(totalOf);
    return mealTotals.length > 0 ? [{ slot, ...averageIntake(mealTotals) }] : [];
  });
  return {
    fullDayCount: fullDays.length,
    eaten: averageIntake(fullDays.map(({ eaten }) => eaten)),
    target: averageIntake(fullDays.map(({ target }) => target)),
    meals,
  };
}

function summarizeWeight({ weighIns, week }: CheckInRecords): CheckInReport['weight'] {
  const points = smoothWeighIns(weighIns);
  const latest = points.at(-1);
  if (!latest) return null;
  const weekTrend = summarizeTrend(
    points.filter(({ date }) => date >= week.from && date <= week.to),
  );
  const coversWeek = weekTrend !== null && weekTrend.kgPerWeek !== null;
  const rate = fitSustainedRate(weighIns);
  return {
    points,
    trendKg: latest.trendKg,
    weekChangeKg: coversWeek ? weekTrend.changeKg : null,
    kgPerWeek: rate && rate.kgPerDay * DAYS_PER_WEEK,
  };
}

/** Intake and fasts cover `week`. The trend and the suggestion use every record up to `today`. */
export function buildCheckInReport(records: CheckInRecords): CheckInReport {
  const { today, week, person, weightGoal, getTargets, weighIns, dayTotals, fastDays } = records;
  const weekDates = daysFrom(week.from, DAYS_PER_WEEK);
  const weekDays = weekDates.map((date) => ({
    date,
    eaten: totalOf(dayTotals.filter((total) => total.date === date)),
    target: getTargets(date),
    isComplete: dayTotals.some((total) => total.date === date && total.isComplete),
  }));
  const fullDays = weekDays.filter(({ eaten, target, isComplete }) =>
    isFullyLogged({ kcal: eaten.kcal, targetKcal: target.kcal, isComplete }),
  );
  const intakes = dayTotals.map(({ date, kcal, isComplete }) => ({
    date,
    kcal,
    isComplete,
    targetKcal: getTargets(date).kcal,
  }));
  const weight = summarizeWeight(records);
  const weightKg = weight?.trendKg ?? person.weightKg;

  return {
    week,
    days: weekDays.map(({ date, eaten, target, isComplete }) => ({
      date,
      kcal: eaten.kcal,
      targetKcal: target.kcal,
      isComplete,
    })),
    averages: computeWeekAverages(fullDays, records.weekEntries),
    fastDayCount: weekDates.filter((date) => fastDays.includes(date)).length,
    weight,
    goalWeight: weightGoal && {
      kg: weightGoal.kg,
      projectedDate: projectGoalDate(weighIns, weightGoal, today),
    },
    currentKcal: getTargets(today).kcal,
    suggestion: suggestTarget({ ...person, weightKg }, { today, weighIns, intakes }),
  };
}
