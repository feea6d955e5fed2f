import { addDays, instantOf, wallClock, type Day, type Instant } from '../days';
import { portionColumns, type FoodEntry } from '../diary/entry';
import { slotAt } from '../diary/mealTimes';
import { UNWEIGHED_GRAMS } from '../diary/portion';
import { stateOf } from '../fasting/fast';
import { DEFAULT_PLAN, FAST_HOURS_RANGE, findPlanByHours } from '../fasting/plan';
import type { Language } from '../language';
import { memoize } from '../memoize';
import { clamp } from '../numbers';
import { scaleNutrients, type Slot } from '../nutrition';
import { foldText } from '../text';
import { getWaterKey } from '../water/entry';
import type { History, HistoryFood, WithRow } from './history';

export interface RecordContext {
  now: Instant;
  timeZone: string;
  language: Language;
  /** Entry names for rows that name no food. */
  totalNames: { meal: string; day: string };
}

/** Snack is first, so that "After-dinner snack" is one. */
const SLOT_PATTERNS: [Slot, RegExp][] = [
  ['snack', /snack|tentempie|merienda|aperitivo|bocadillo|collation|zwischen/],
  ['breakfast', /breakfast|desayuno|fruhstuck|petit.dejeuner/],
  ['lunch', /lunch|almuerzo|^comida$|mittag|dejeuner/],
  ['dinner', /dinner|supper|cena|abendessen|diner/],
];
/** Keeps an id within the export file's limit. */
const ID_NAME_LENGTH = 120;

const encodeLabel = (label: string) => encodeURIComponent(label).slice(0, ID_NAME_LENGTH);

/** Uses the meal's folded name, then the row's time, then an hour in the name, as in "Meal 2 1pm". */
function resolveSlot(
  label: string,
  { eatenAt }: HistoryFood,
  { language, timeZone }: RecordContext,
): Slot {
  const namedSlot = SLOT_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  if (namedSlot) return namedSlot;
  if (eatenAt !== null) return slotAt(wallClock(eatenAt, timeZone).minutes, language);
  const [, hour, meridiem] = /(\d{1,2})(?::\d\d)? ?([ap])m\b/.exec(label) ?? [];
  if (!hour) return 'snack';
  return slotAt(((Number(hour) % 12) + (meridiem === 'p' ? 12 : 0)) * 60, language);
}

/** Returns a function that appends to `key` its occurrence number, so that equal rows differ. */
function createIdGenerator() {
  const occurrences = new Map<string, number>();
  return (key: string) => {
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    return `${key}:${occurrence}`;
  };
}

/** Ids derive from the content, so a later export of the same rows yields the same ids. */
function buildFoodEntries({ foods }: History, context: RecordContext): WithRow<FoodEntry>[] {
  const { now, timeZone, totalNames } = context;
  const generateId = createIdGenerator();
  const foldName = memoize(foldText);
  const getEndOfDay = memoize((date: Day) => instantOf(addDays(date, 1), 0, timeZone));
  return foods.map((food) => {
    const { row, date, eatenAt, meal, dish, name } = food;
    const key = `import:${date}:${encodeLabel(foldName(name || meal))}:${Math.round(food.kcal)}`;
    const grams = food.grams ?? UNWEIGHED_GRAMS;
    const slot = resolveSlot(foldName(meal), food, context);
    return {
      row,
      id: generateId(key),
      date,
      slot,
      source: name ? 'imported' : 'importedTotal',
      eatenAt,
      // `findEatenAt` would take an instant within the day for the time of the meal.
      loggedAt: Math.min(now, eatenAt ?? getEndOfDay(date)),
      syncedToHealth: true,
      mealId: dish ? `import:${date}:${slot}:${encodeLabel(foldName(dish))}` : null,
      mealName: dish || null,
      position: row,
      leftoverG: null,
      leftoversOf: null,
      // Last, because properties that follow a leading spread are several times slower to add.
      ...portionColumns({
        name: name || (meal ? totalNames.meal : totalNames.day),
        kind: 'dish',
        grams,
        unweighed: food.grams === null,
        per100g: scaleNutrients(food, 100 / grams),
      }),
    };
  });
}

const buildWeightEntries = ({ weights }: History, { timeZone }: RecordContext) =>
  weights.map(({ row, date, kg, measuredAt }) => ({
    row,
    id: `import:weight:${date}`,
    date,
    kg,
    source: 'imported' as const,
    loggedAt: measuredAt ?? instantOf(date, 0, timeZone),
  }));

function buildWaterEntries({ water }: History, { timeZone }: RecordContext) {
  const generateId = createIdGenerator();
  return water.map(({ row, date, ml, drunkAt }) => {
    // `findDrunkAt` would take an instant within the day for the time of the drink.
    const loggedAt = drunkAt ?? instantOf(addDays(date, 1), 0, timeZone);
    return { row, id: generateId(getWaterKey({ date, ml })), date, ml, loggedAt };
  });
}

const buildFastSessions = ({ fasts }: History, { timeZone }: RecordContext) =>
  fasts.map(({ row, startAt, endAt, goalHours }) => {
    const targetHours = clamp(Math.round(goalHours ?? DEFAULT_PLAN.targetHours), FAST_HOURS_RANGE);
    const fast = { ...findPlanByHours(targetHours), startAt, endAt };
    return { ...fast, row, id: `import:fast:${startAt}`, state: stateOf(fast), timeZone };
  });

/** Converts `history`, which holds every row of its days, to the rows that an import stores. */
export const buildHistoryRecords = (history: History, context: RecordContext) => ({
  foods: buildFoodEntries(history, context),
  weights: buildWeightEntries(history, context),
  water: buildWaterEntries(history, context),
  fasts: buildFastSessions(history, context),
  skipped: history.skipped,
});
