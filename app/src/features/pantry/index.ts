import { createMealIdeas, type MealIdeasDeps } from './ideas';
import { createPantryItems } from './items';

export const createPantry = (deps: MealIdeasDeps) => ({
  ...createPantryItems(deps),
  ...createMealIdeas(deps),
});
