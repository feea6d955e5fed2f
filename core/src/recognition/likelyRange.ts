import type { Range } from '../numbers';

/**
 * True calories ÷ estimated calories for the middle half of 402 Nutrition5k plates, from recorded
 * GPT-5 replies: from the photo alone, and with the plate's true weight.
 */
export const MIDDLE_HALF = {
  photo: { min: 0.77, max: 1.3 },
  weighed: { min: 0.98, max: 1.17 },
} satisfies Record<string, Range>;

/** Where the true calories of about half of such meals lie. */
export function likelyRange(kcal: number, basis: keyof typeof MIDDLE_HALF): Range {
  const { min, max } = MIDDLE_HALF[basis];
  return { min: kcal * min, max: kcal * max };
}
