import { roundTo } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import type { FoodEntry } from './entry';

/** The leftovers of `entry` once its eaten amount becomes `eatenG`. The served amount is constant. */
export function recomputeLeftoverG(entry: Pick<FoodEntry, 'grams' | 'leftoverG'>, eatenG: number) {
  if (!entry.leftoverG) return null;
  const leftoverG = roundTo(entry.grams + entry.leftoverG - eatenG, 1);
  return leftoverG >= GRAMS_RANGE.min ? leftoverG : null;
}
