import type { Portion } from '../diary/portion';

const MAX_FLAGS = 2;
const MIN_KCAL_AT_STAKE = 50;

type FlaggableItem = Pick<Portion, 'grams' | 'per100g'> & {
  share: number;
  isFlagged: boolean;
  alternatives: Pick<Portion, 'per100g'>[];
};

/** The most that an alternative would change the calories eaten. Without any, all of them. */
function computeKcalAtStake({ grams, share, per100g, alternatives }: FlaggableItem) {
  const differences = alternatives.map((food) => Math.abs(food.per100g.kcal - per100g.kcal));
  const kcalPer100g = differences.length > 0 ? Math.max(...differences) : per100g.kcal;
  return (kcalPer100g * grams * share) / 100;
}

/** Keeps the flags of the `MAX_FLAGS` items with the most calories at stake, and clears the rest. */
export function limitFlags<Item extends FlaggableItem>(items: Item[]): Item[] {
  const flaggedItems = items
    .filter((item) => item.isFlagged && computeKcalAtStake(item) >= MIN_KCAL_AT_STAKE)
    .sort((first, second) => computeKcalAtStake(second) - computeKcalAtStake(first))
    .slice(0, MAX_FLAGS);
  return items.map((item) => ({ ...item, isFlagged: flaggedItems.includes(item) }));
}
