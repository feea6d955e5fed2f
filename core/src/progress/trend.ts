import { daysBetween, type Day } from '../days';
import { sum } from '../numbers';

export interface WeighIn {
  date: Day;
  kg: number;
}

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
export function fitLine(points: readonly { x: number; y: number; weight: number }[], damping = 0) {
  const total = sum(points.map(({ weight }) => weight));
  const meanX = sum(points.map(({ x, weight }) => x * weight)) / total;
  const meanY = sum(points.map(({ y, weight }) => y * weight)) / total;
  const sumSquaresX = sum(points.map(({ x, weight }) => weight * (x - meanX) ** 2));
  const covariance = sum(points.map(({ x, y, weight }) => weight * (x - meanX) * (y - meanY)));
  const slope = covariance / (sumSquaresX + damping);
  return { slope, intercept: meanY - slope * meanX, sumSquaresX };
}

/**
 * Local linear regression with tricube weights (LOESS). Unlike a moving average, it does not
 * trail behind a steady loss, and gaps need no filling.
 */
export function smoothWeighIns(
  weighIns: readonly WeighIn[],
  bandwidthDays = TREND_REACH_DAYS,
): TrendPoint[] {
  const samples = weighIns.map(({ date, kg }) => ({
    date,
    kg,
    epochDay: daysBetween('1970-01-01', date),
  }));
  return samples.map(({ date, kg, epochDay }) => {
    const neighbours = samples
      .filter((other) => Math.abs(other.epochDay - epochDay) < bandwidthDays)
      .map((other) => ({
        x: other.epochDay - epochDay,
        y: other.kg,
        weight: (1 - Math.abs((other.epochDay - epochDay) / bandwidthDays) ** 3) ** 3,
      }));
    return { date, kg, trendKg: fitLine(neighbours, SLOPE_DAMPING).intercept };
  });
}

export function trendOver(oldestFirst: readonly TrendPoint[]): Trend | null {
  const [first, last] = [oldestFirst[0], oldestFirst.at(-1)];
  if (!first || !last) return null;
  const days = daysBetween(first.date, last.date);
  const changeKg = last.trendKg - first.trendKg;
  return {
    kg: last.trendKg,
    changeKg: days > 0 ? changeKg : null,
    kgPerWeek: days >= MIN_DAYS_FOR_RATE ? (changeKg / days) * 7 : null,
  };
}
