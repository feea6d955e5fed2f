import { daysBetween, type Day } from '../days';
import { sum } from '../numbers';
import { addEpochDay, excludeOutliers, WEIGHT_STD_DEV_KG, type WeighIn } from './weighIns';

export interface TrendPoint extends WeighIn {
  trendKg: number;
  /** True if `date` and `kg` are the means of a bucket of weigh-ins. */
  isAverage?: boolean;
}

export interface Trend {
  kg: number;
  /** `null` with a single weigh-in. */
  changeKg: number | null;
  /** `null` until the weigh-ins span enough days to speak of a week. */
  kgPerWeek: number | null;
}

/** A weigh-in this many days away has no say in the trend. */
export const TREND_REACH_DAYS = 21;
const MIN_DAYS_FOR_RATE = 5;
/** (A scale's daily noise of 0.5 kg ÷ a brisk real change of 0.1 kg a day)². */
const SLOPE_DAMPING = 25;

/** Weighted least squares. `damping` flattens a slope that rests on few, close points. */
function fitLine(points: readonly { x: number; y: number; weight: number }[], damping = 0) {
  const total = sum(points.map(({ weight }) => weight));
  const meanX = sum(points.map(({ x, weight }) => x * weight)) / total;
  const meanY = sum(points.map(({ y, weight }) => y * weight)) / total;
  const sumSquaresX = sum(points.map(({ x, weight }) => weight * (x - meanX) ** 2));
  const covariance = sum(points.map(({ x, y, weight }) => weight * (x - meanX) * (y - meanY)));
  const slope = covariance / (sumSquaresX + damping);
  return { slope, intercept: meanY - slope * meanX, sumSquaresX };
}

export function countSpanDays(weighIns: readonly WeighIn[]) {
  const [first, last] = [weighIns[0], weighIns.at(-1)];
  return first && last ? daysBetween(first.date, last.date) : 0;
}

/** The least-squares line through `weighIns`, or `null` if there are fewer than two. */
export function fitWeighIns(weighIns: readonly WeighIn[]) {
  const [first] = weighIns;
  if (!first || weighIns.length < 2) return null;
  const { slope, intercept, sumSquaresX } = fitLine(
    weighIns.map(({ date, kg }) => ({ x: daysBetween(first.date, date), y: kg, weight: 1 })),
  );
  return {
    kgPerDay: slope,
    kgPerDayStdError: WEIGHT_STD_DEV_KG / Math.sqrt(sumSquaresX),
    predictKg: (date: Day) => intercept + slope * daysBetween(first.date, date),
  };
}

/**
 * Local linear regression with tricube weights (LOESS). Unlike a moving average, it does not
 * trail behind a steady loss, and gaps need no filling.
 */
export function smoothWeighIns(
  weighIns: readonly WeighIn[],
  bandwidthDays = TREND_REACH_DAYS,
): TrendPoint[] {
  const inliers = excludeOutliers(weighIns);
  return weighIns.map(addEpochDay).map(({ date, kg, epochDay }) => {
    const neighbours = inliers
      .filter((other) => Math.abs(other.epochDay - epochDay) < bandwidthDays)
      .map((other) => ({
        x: other.epochDay - epochDay,
        y: other.kg,
        weight: (1 - Math.abs((other.epochDay - epochDay) / bandwidthDays) ** 3) ** 3,
      }));
    const trendKg = neighbours.length > 0 ? fitLine(neighbours, SLOPE_DAMPING).intercept : kg;
    return { date, kg, trendKg };
  });
}

/**
 * Over less than TREND_REACH_DAYS, the smoothed values mostly reflect weigh-ins outside the range.
 * Such a range gets the straight line through its own weigh-ins instead.
 */
export function fitTrendToRange(points: readonly TrendPoint[]): readonly TrendPoint[] {
  if (countSpanDays(points) >= TREND_REACH_DAYS) return points;
  const line = fitWeighIns(excludeOutliers(points));
  return line ? points.map((point) => ({ ...point, trendKg: line.predictKg(point.date) })) : points;
}

/** The latest trend weight, and the change within `points`, which are sorted by ascending date. */
export function summarizeTrend(points: readonly TrendPoint[]): Trend | null {
  const latest = points.at(-1);
  const rangeTrend = fitTrendToRange(points);
  const [first, last] = [rangeTrend[0], rangeTrend.at(-1)];
  if (!latest || !first || !last) return null;
  const spanDays = countSpanDays(points);
  const changeKg = last.trendKg - first.trendKg;
  return {
    kg: latest.trendKg,
    changeKg: spanDays > 0 ? changeKg : null,
    kgPerWeek: spanDays >= MIN_DAYS_FOR_RATE ? (changeKg / spanDays) * 7 : null,
  };
}
