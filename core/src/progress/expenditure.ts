import { daysBetween, type Day } from '../days';
import { quantile, sum } from '../numbers';
import { fitLine, type WeighIn } from './trend';

/** Both lists are sorted by ascending date. */
export interface EnergyRecords {
  weighIns: readonly WeighIn[];
  intakes: readonly { date: Day; kcal: number }[];
}

export const sampleKinds = ['spanDays', 'loggedDays', 'weighIns'] as const;
export type SampleCounts = Record<(typeof sampleKinds)[number], number>;

/** Energy values are in kcal per day. */
export interface Expenditure {
  intakeKcal: number;
  kgPerWeek: number;
  /** The energy equivalent of the weight change: positive for a loss, negative for a gain. */
  weightChangeKcal: number;
  /** Shrinkage towards the formula's estimate. It decreases as samples accumulate. */
  shrinkageKcal: number;
  /** intakeKcal + weightChangeKcal + shrinkageKcal. */
  kcal: number;
}

export const EXPENDITURE_WINDOW_DAYS = 42;
export const MIN_SAMPLE_COUNTS: SampleCounts = { spanDays: 14, loggedDays: 10, weighIns: 5 };

const KCAL_PER_KG = 7700;
/** A day at or below this fraction of the median intake is treated as partially logged. */
const PARTIAL_DAY_RATIO = 0.5;
/** Larger than a scale's daily noise, because water weight is autocorrelated. */
const WEIGHT_STD_DEV_KG = 0.7;
const INTAKE_STD_DEV_KCAL = 400;
const FORMULA_RELATIVE_STD_DEV = 0.12;

/** Only intake between the first and last weigh-in explains the weight change between them. */
function selectSamples({ weighIns, intakes }: EnergyRecords) {
  const first = weighIns[0];
  const last = weighIns.at(-1);
  if (!first || !last) return { spanDays: 0, dailyKcal: [], weightPoints: [] };

  const loggedKcal = intakes
    .filter(({ date }) => date >= first.date && date < last.date)
    .map(({ kcal }) => kcal);
  const thresholdKcal = quantile(loggedKcal, 0.5) * PARTIAL_DAY_RATIO;
  return {
    spanDays: daysBetween(first.date, last.date) + 1,
    dailyKcal: loggedKcal.filter((kcal) => kcal > thresholdKcal),
    weightPoints: weighIns.map(({ date, kg }) => ({
      x: daysBetween(first.date, date),
      y: kg,
      weight: 1,
    })),
  };
}

/**
 * Estimates daily expenditure by energy balance and combines it with `formulaKcal` by
 * inverse-variance weighting. `expenditure` is `null` below MIN_SAMPLE_COUNTS.
 */
export function estimateExpenditure(
  records: EnergyRecords,
  formulaKcal: number,
): { sampleCounts: SampleCounts; expenditure: Expenditure | null } {
  const { spanDays, dailyKcal, weightPoints } = selectSamples(records);
  const sampleCounts = { spanDays, loggedDays: dailyKcal.length, weighIns: weightPoints.length };
  if (sampleKinds.some((kind) => sampleCounts[kind] < MIN_SAMPLE_COUNTS[kind])) {
    return { sampleCounts, expenditure: null };
  }

  const { slope: kgPerDay, sumSquaresX } = fitLine(weightPoints);
  const intakeKcal = Math.round(sum(dailyKcal) / dailyKcal.length);
  const weightChangeKcal = Math.round(-kgPerDay * KCAL_PER_KG);
  const measuredKcal = intakeKcal + weightChangeKcal;

  const measuredVariance =
    (WEIGHT_STD_DEV_KG * KCAL_PER_KG) ** 2 / sumSquaresX +
    INTAKE_STD_DEV_KCAL ** 2 / dailyKcal.length;
  const formulaVariance = (formulaKcal * FORMULA_RELATIVE_STD_DEV) ** 2;
  const formulaWeight = measuredVariance / (measuredVariance + formulaVariance);
  const shrinkageKcal = Math.round((formulaKcal - measuredKcal) * formulaWeight);

  return {
    sampleCounts,
    expenditure: {
      intakeKcal,
      kgPerWeek: kgPerDay * 7,
      weightChangeKcal,
      shrinkageKcal,
      kcal: measuredKcal + shrinkageKcal,
    },
  };
}
