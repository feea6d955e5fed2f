import { daysBetween, type Day } from '../days';

export interface WeighIn {
  date: Day;
  kg: number;
}

/** Water and glycogen dominate the weight change for this long after a diet starts or changes. */
export const WATER_SHIFT_DAYS = 7;
/** Six weeks of usable records, after WATER_SHIFT_DAYS are excluded. */
export const ESTIMATE_WINDOW_DAYS = 42 + WATER_SHIFT_DAYS;
/** Larger than a scale's daily noise, because water weight is autocorrelated. */
export const WEIGHT_STD_DEV_KG = 0.7;

const OUTLIER_WINDOW_DAYS = 14;
const OUTLIER_RATIO = 0.04;
/** The largest plausible change between two of one person's weigh-ins, as a fraction of weight. */
const PLAUSIBLE_CHANGE = { base: 0.06, perDay: 0.0015, max: 0.2 };
export const COMPARED_WEIGH_IN_COUNT = 3;

export const addEpochDay = (weighIn: WeighIn) => ({
  ...weighIn,
  epochDay: daysBetween('1970-01-01', weighIn.date),
});

/** Removes each weigh-in that disagrees with most of those around it, such as a typing error. */
export function excludeOutliers(weighIns: readonly WeighIn[]) {
  const samples = weighIns.map(addEpochDay);
  return samples.filter(({ kg, epochDay }) => {
    const neighbours = samples.filter(
      (other) => Math.abs(other.epochDay - epochDay) <= OUTLIER_WINDOW_DAYS,
    );
    const similar = neighbours.filter((other) => Math.abs(other.kg - kg) <= kg * OUTLIER_RATIO);
    return similar.length >= neighbours.length / 2;
  });
}

export function isPlausibleChange(from: WeighIn, to: WeighIn) {
  const { base, perDay, max } = PLAUSIBLE_CHANGE;
  const maxRatio = Math.min(max, base + perDay * Math.abs(daysBetween(from.date, to.date)));
  return Math.abs(to.kg - from.kg) <= from.kg * maxRatio;
}

/** True if `reading` fits none of the weigh-ins nearest in time, so it may be another person's. */
export function isSuspiciousReading(reading: WeighIn, weighIns: readonly WeighIn[]) {
  const countDaysApart = ({ date }: WeighIn) => Math.abs(daysBetween(date, reading.date));
  const nearest = [...weighIns]
    .sort((first, second) => countDaysApart(first) - countDaysApart(second))
    .slice(0, COMPARED_WEIGH_IN_COUNT);
  return nearest.length > 0 && !nearest.some((weighIn) => isPlausibleChange(weighIn, reading));
}
