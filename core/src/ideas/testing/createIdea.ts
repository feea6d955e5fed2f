import type { MealIdea } from '../../contract/ideas';
import { portionOf } from '../../nutrition';

const GRAMS = 400;
const PER_100G = { kcal: 150, proteinG: 5, carbsG: 28, fatG: 2 };

/** A 600 kcal idea with one ingredient. */
export const createIdea = (name: string): MealIdea => ({
  name,
  kind: 'dish',
  grams: GRAMS,
  ...portionOf(PER_100G, GRAMS),
  ingredients: [
    { name: 'Rice', kind: 'dish', values: 'estimate', grams: GRAMS, per100g: PER_100G },
  ],
  method: ['Boil.'],
});
