export interface Range {
  min: number;
  max: number;
}

export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));
export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;
export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);
/** NaN for no values. */
export const computeMean = (values: readonly number[]) => sum(values) / values.length;
export const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** The nearest-rank quantile: 0.5 gives the median. NaN for no values. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.max(0, Math.ceil(share * sorted.length) - 1)] ?? NaN;
}
