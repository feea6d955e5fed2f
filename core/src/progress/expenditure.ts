import { addDays, daysBetween, type Day } from '../days';
import { computeMean, sum } from '../numbers';
import { isFullyLogged, type DayIntake } from './intake';
import type { Period } from './period';
import { countSpanDays, fitWeighIns } from './trend';
import { excludeOutliers, WATER_SHIFT_DAYS, type WeighIn } from './weighIns';

interface DailyIntake extends DayIntake {
  date: Day;
}

/** Both lists are sorted by ascending date. */
export interface EnergyRecords {
  today: Day;
  weighIns: readonly WeighIn[];
  /** Logged days before `today`. */
  intakes: readonly DailyIntake[];
}

export const sampleKinds = ['spanDays', 'loggedDays', 'weighIns'] as const;
type SampleKind = (typeof sampleKinds)[number];
export type SampleCounts = Record<SampleKind, number>;

/** Energy values are in kcal per day. */
export interface Expenditure {
  intakeKcal: number;
  kgPerWeek: number;
  /** The energy equivalent of the weight change: positive for a loss, negative for a gain. */
  weightChangeKcal: number;
  /** Shrinkage towards the formula's estimate, and rounding. It decreases as samples accumulate. */
  shrinkageKcal: number;
  /** intakeKcal + weightChangeKcal + shrinkageKcal. */
  kcal: number;
}

export const MIN_SAMPLE_COUNTS: SampleCounts = { spanDays: 14, loggedDays: 10, weighIns: 5 };
export const KCAL_PER_KG = 7700;

/** A relative change of the target that is large enough to shift water weight. */
const DIET_CHANGE_RATIO = 0.15;
/** After a longer break in logging, the diet is assumed to start again. */
const MAX_LOGGING_GAP_DAYS = 7;
const INTAKE_STD_DEV_KCAL = 400;
const FORMULA_RELATIVE_STD_DEV = 0.12;
const ROUNDING_STEP_KCAL = 10;

const buildSampleCounts = (getCount: (kind: SampleKind) => number): SampleCounts => ({
  spanDays: getCount('spanDays'),
  loggedDays: getCount('loggedDays'),
  weighIns: getCount('weighIns'),
});

const continuesDiet = (previous: DailyIntake, day: DailyIntake) =>
  daysBetween(previous.date, day.date) <= MAX_LOGGING_GAP_DAYS &&
  Math.abs(day.targetKcal / previous.targetKcal - 1) < DIET_CHANGE_RATIO;

/** One period per diet: from the end of its water shift to the morning after its last logged day. */
function listStablePeriods(fullDays: readonly DailyIntake[]): Period[] {
  const periods: Period[] = [];
  for (const [index, day] of fullDays.entries()) {
    const [previousDay, currentPeriod] = [fullDays[index - 1], periods.at(-1)];
    const to = addDays(day.date, 1);
    if (previousDay && currentPeriod && continuesDiet(previousDay, day)) currentPeriod.to = to;
    else periods.push({ from: addDays(day.date, WATER_SHIFT_DAYS), to });
  }
  return periods;
}

function selectSamples(weighIns: WeighIn[], fullDays: DailyIntake[], { from, to }: Period) {
  const periodWeighIns = weighIns.filter(({ date }) => date >= from && date <= to);
  const periodDays = fullDays.filter(({ date }) => date >= from && date < to);
  const counts = {
    spanDays: periodWeighIns.length > 0 ? countSpanDays(periodWeighIns) + 1 : 0,
    loggedDays: periodDays.length,
    weighIns: periodWeighIns.length,
  };
  return { weighIns: periodWeighIns, fullDays: periodDays, counts };
}

/** `precision` is the inverse variance of the expenditure that the samples imply. */
function measureEnergyBalance({ weighIns, fullDays }: ReturnType<typeof selectSamples>) {
  const [first, last] = [weighIns[0], weighIns.at(-1)];
  const line = fitWeighIns(weighIns);
  if (!first || !last || !line) return null;
  // Only intake between the first and last weigh-in explains the weight change between them.
  const dailyKcal = fullDays
    .filter(({ date }) => date >= first.date && date < last.date)
    .map(({ kcal }) => kcal);
  if (dailyKcal.length === 0) return null;

  const variance =
    (line.kgPerDayStdError * KCAL_PER_KG) ** 2 + INTAKE_STD_DEV_KCAL ** 2 / dailyKcal.length;
  return { intakeKcal: computeMean(dailyKcal), kgPerDay: line.kgPerDay, precision: 1 / variance };
}
type EnergyBalance = NonNullable<ReturnType<typeof measureEnergyBalance>>;

/** Combines the balances with each other and with `formulaKcal` by inverse-variance weighting. */
function combineEstimates(balances: EnergyBalance[], formulaKcal: number): Expenditure {
  const measuredPrecision = sum(balances.map(({ precision }) => precision));
  const computeWeightedMean = (term: 'intakeKcal' | 'kgPerDay') =>
    sum(balances.map((balance) => balance[term] * balance.precision)) / measuredPrecision;
  const kgPerDay = computeWeightedMean('kgPerDay');
  const intakeKcal = Math.round(computeWeightedMean('intakeKcal'));
  const measuredKcal = Math.round(intakeKcal - kgPerDay * KCAL_PER_KG);

  const formulaPrecision = 1 / (formulaKcal * FORMULA_RELATIVE_STD_DEV) ** 2;
  const combinedKcal =
    (measuredKcal * measuredPrecision + formulaKcal * formulaPrecision) /
    (measuredPrecision + formulaPrecision);
  const kcal = Math.round(combinedKcal / ROUNDING_STEP_KCAL) * ROUNDING_STEP_KCAL;
  return {
    intakeKcal,
    kgPerWeek: kgPerDay * 7,
    weightChangeKcal: measuredKcal - intakeKcal,
    shrinkageKcal: kcal - measuredKcal,
    kcal,
  };
}

/** Estimates daily expenditure by energy balance. It is `null` while any sample is missing. */
export function estimateExpenditure(records: EnergyRecords, formulaKcal: number) {
  const weighIns = excludeOutliers(records.weighIns);
  const fullDays = records.intakes.filter(isFullyLogged);
  const periods = listStablePeriods(fullDays);
  const samples = periods.map((period) => selectSamples(weighIns, fullDays, period));
  const balances = samples.map(measureEnergyBalance).filter((balance) => balance !== null);

  const sampleCounts = buildSampleCounts((kind) => sum(samples.map(({ counts }) => counts[kind])));
  // Weigh-ins with no logged day between them measure nothing.
  if (balances.length === 0) sampleCounts.spanDays = Math.min(1, sampleCounts.spanDays);
  const missingCounts = buildSampleCounts((kind) =>
    Math.max(0, MIN_SAMPLE_COUNTS[kind] - sampleCounts[kind]),
  );
  if (missingCounts.spanDays > 0) {
    const stableFrom = periods.at(-1)?.from ?? addDays(records.today, WATER_SHIFT_DAYS);
    missingCounts.spanDays += Math.max(0, daysBetween(records.today, stableFrom));
  }

  const isReady = sampleKinds.every((kind) => missingCounts[kind] === 0);
  const expenditure = isReady ? combineEstimates(balances, formulaKcal) : null;
  return { sampleCounts, missingCounts, expenditure };
}
