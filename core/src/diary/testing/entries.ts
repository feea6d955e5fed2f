import { portionColumns, type FoodEntry } from '../entry';
import { foodValuesOf, type Food } from '../food';
import type { Portion } from '../portion';
import type { FoodHistory } from '../recents';
import { rowsOf } from '../rows';

/** `loggedAt` is a UTC time such as "2027-01-07T08:00". */
export function buildEntry(
  portion: Portion,
  loggedAt: string,
  overrides: Partial<FoodEntry> = {},
): FoodEntry {
  return {
    ...portionColumns(portion),
    id: `${portion.name}@${loggedAt}`,
    date: loggedAt.slice(0, 10),
    slot: 'lunch',
    source: 'manual',
    loggedAt: Date.parse(`${loggedAt}Z`),
    eatenAt: null,
    syncedToHealth: false,
    mealId: null,
    mealName: null,
    position: 0,
    leftoverG: null,
    leftoversOf: null,
    ...overrides,
  };
}

export const buildOwnFood = (portion: Portion, id: string): Food => ({
  ...foodValuesOf(portion),
  id,
  lastUsedAt: 0,
  recipe: null,
});

export const buildHistory = (entries: FoodEntry[], ownFoods: Food[] = []): FoodHistory => ({
  rows: rowsOf(entries),
  ownFoods,
});
