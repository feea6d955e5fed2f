import type { Review, ReviewItem } from './review';

export type PinnedFood = Required<Pick<ReviewItem, 'id' | 'name' | 'point'>> & { number: number };

/** Numbers the foods that have a point on a photo. Removing a food does not renumber the others. */
export const listPinnedFoods = ({ items }: Review, photoCount: number): PinnedFood[] =>
  items
    .flatMap(({ point, ...item }) => (point && point.photo < photoCount ? { ...item, point } : []))
    .flatMap(({ id, name, point, isRemoved }, index) =>
      isRemoved ? [] : { id, name, point, number: index + 1 },
    );
