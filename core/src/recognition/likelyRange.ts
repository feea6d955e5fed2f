import type { Range } from '../numbers';

/** True ÷ estimated calories for 8 meals in 10. `npm run eval:photo` prints the fit for a model. */
const RATIO_RANGES = {
  photo: { min: 0.68, max: 1.38 },
  weighed: { min: 0.8, max: 1.33 },
} satisfies Record<string, Range>;

export type RangeBasis = keyof typeof RATIO_RANGES;

/** The range that holds the true calories of about 8 in 10 such meals. */
export function computeLikelyRange(kcal: number, basis: RangeBasis): Range {
  const { min, max } = RATIO_RANGES[basis];
  return { min: kcal * min, max: kcal * max };
}
