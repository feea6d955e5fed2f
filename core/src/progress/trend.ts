import { daysBetween, type Day } from '../days';
import { sum } from '../numbers';

export interface WeighIn {
  date: Day;
  kg: number;
}
export type TrendPoint = WeighIn & { trendKg: number };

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
  const spreadX = sum(points.map(({ x, weight }) => weight * (x - meanX) ** 2));
  const covariance = sum(points.map(({ x, y, weight }) => weight * (x - meanX) * (y - meanY)));
  const slope = covariance / (spreadX + damping);
  return { slope, intercept: meanY - slope * meanX, spreadX };
}

/**
 * Local linear regression with tricube weights (LOESS). Unlike a moving average, it does not
 * trail behind a steady loss, and gaps need no filling.
 */
export function withTrend(
  weighIns: readonly WeighIn[],
  reachDays = TREND_REACH_DAYS,
): TrendPoint[] {
  const placed = weighIns.map((each) => ({ ...each, at: daysBetween('1970-01-01', each.date) }));
  return placed.map(({ date, kg, at }) => {
    const near = placed
      .filter((other) => Math.abs(other.at - at) < reachDays)
      .map((other) => ({
        x: other.at - at,
        y: other.kg,
        weight: (1 - Math.abs((other.at - at) / reachDays) ** 3) ** 3,
      }));
    return { date, kg, trendKg: fitLine(near, SLOPE_DAMPING).intercept };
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
