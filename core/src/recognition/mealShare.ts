import { roundTo, sum } from '../numbers';

/** The mean of the items' shares, weighted by calories. 1 for no items. */
export function computeMealShare(items: { kcal: number; share?: number }[]) {
  if (items.length === 0) return 1;
  const totalKcal = sum(items.map(({ kcal }) => kcal));
  const getWeight = (kcal: number) => (totalKcal > 0 ? kcal / totalKcal : 1 / items.length);
  return roundTo(sum(items.map(({ kcal, share = 1 }) => share * getWeight(kcal))), 3);
}
