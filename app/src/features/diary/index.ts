import { instantOf, minutesOf, wallClock, type ClockTime, type Day } from '@mesura/core/days';
import { getEntryPlacement, type EntryTimes } from '@mesura/core/diary/eatenAt';
import { portionColumns, type FoodEntry, type Placement } from '@mesura/core/diary/entry';
import { assertSupportedDay } from '@mesura/core/diary/entryDates';
import { recomputeLeftoverG } from '@mesura/core/diary/leftovers';
import { slotAt } from '@mesura/core/diary/mealTimes';
import type { Portion } from '@mesura/core/diary/portion';
import type { EntrySource } from '@mesura/core/nutrition';
import { eq, or } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayConfirmations, foodEntries } from '@/db/schema/diary';
import type { FoodsFeature } from '@/features/foods';
import type { Foundation } from '@/runtime/foundation';
import { createCommit, type Change } from './commit';
import { createQueries } from './queries';
import { createShownDay } from './shownDay';
import { createTransfers } from './transfers';

export type DiaryFeature = ReturnType<typeof createDiary>;

type Destination = Placement & { time?: ClockTime };

export interface Logging extends Destination {
  source: EntrySource;
  /** `leftoverG` is what was served but not eaten; Quick add offers it. */
  items: (Portion & { leftoverG?: number })[];
  /** Foods of the meal that were not eaten at all; Quick add offers them too. */
  uneatenFoods?: Portion[];
  /** Ties several items into one meal. Without it, each is a row of its own. */
  mealName?: string;
  /** Makes even a single item a meal, which reopens in the meal editor. */
  isAlwaysMeal?: boolean;
  leftoversOf?: string;
  /** More writes that succeed or fail together with the entries. */
  alongside?: (sql: Sql, entries: FoodEntry[]) => PromiseLike<unknown>;
}

interface MealRewrite extends Pick<Logging, 'alongside' | 'uneatenFoods'> {
  mealName: string;
  items: (Logging['items'][number] & { id: string })[];
  /** If undefined, the meal keeps its day, slot and time. */
  destination?: Destination;
}

const entryOrMeal = (id: string) => or(eq(foodEntries.id, id), eq(foodEntries.mealId, id));

const buildUneatenColumn = (position: number, uneatenFoods: Portion[] = []) => ({
  uneatenFoods: position === 0 && uneatenFoods.length > 0 ? uneatenFoods : null,
});

export function createDiary<Deps extends Foundation & { foods: FoodsFeature }>(deps: Deps) {
  const { clock, db, events, foods, language, newId } = deps;
  const shown = createShownDay(deps);
  const commit = createCommit(deps, shown);

  function buildPlacementColumns({ date, slot, time }: Destination) {
    assertSupportedDay(date);
    const eatenAt = time ? instantOf(date, minutesOf(time), clock.timeZone()) : null;
    return { date, slot, eatenAt };
  }

  function buildEntries(logging: Logging): FoodEntry[] {
    const { source, items, mealName, isAlwaysMeal, leftoversOf, uneatenFoods = [] } = logging;
    const foodCount = items.length + uneatenFoods.length;
    const meal = mealName && (isAlwaysMeal || foodCount > 1) && { mealId: newId(), mealName };
    const loggedAt = clock.now();
    return items.map((item, position) => ({
      ...portionColumns(item),
      ...(meal || { mealId: null, mealName: null }),
      ...buildPlacementColumns(logging),
      ...buildUneatenColumn(position, uneatenFoods),
      id: newId(),
      source,
      loggedAt,
      position,
      syncedToHealth: false,
      leftoverG: item.leftoverG || null,
      leftoversOf: leftoversOf ?? null,
    }));
  }

  const insertEntries = (entries: FoodEntry[], { items, alongside }: Logging) =>
    commit({
      logged: true,
      async by(_, sql) {
        await foods.markUsed(sql, items);
        await alongside?.(sql, entries);
        return entries;
      },
    });

  const log = async (logging: Logging) => insertEntries(buildEntries(logging), logging);

  return {
    ...createQueries(deps),
    ...createTransfers(deps, commit),
    store: shown.store,
    load: shown.showToday,
    start: shown.subscribeToDayChanges,
    show: shown.showDay,
    showToday: shown.showToday,
    slotNow: () => slotAt(wallClock(clock.now(), clock.timeZone()).minutes, language()),
    getEntryPlacement: (entry: EntryTimes) =>
      getEntryPlacement(entry, clock.timeZone(), language()),
    log,

    /** Like `log`, but updates the store before the write and reverts it if the write fails. */
    async logOptimistically(logging: Logging) {
      const entries = buildEntries(logging);
      const removePendingEntries = shown.addPendingEntries(entries);
      return insertEntries(entries, logging).finally(removePendingEntries);
    },

    /** Logs `portion` and saves its food as the user's own. Undo reverts both. */
    async logOwnFood(portion: Portion, placement: Placement): Promise<Change> {
      let upserted: Awaited<ReturnType<FoodsFeature['upsertFood']>> | undefined;
      const { entries, undo } = await commit({
        logged: true,
        async by(_, sql) {
          upserted = await foods.upsertFood(sql, portion);
          const source = portion.barcode ? 'barcode' : 'manual';
          return buildEntries({
            ...placement,
            source,
            items: [{ ...portion, foodId: upserted.id }],
          });
        },
        revert: (sql) => upserted?.revert(sql),
      });
      return { entries, undo: () => undo().then(() => events.emit('ownFoodsChanged')) };
    },

    /** Replaces a meal's entries with `items`. An item keeps the entry that has its id. */
    rewriteMeal: (
      mealId: string,
      { mealName, items, uneatenFoods, destination, alongside }: MealRewrite,
    ) =>
      commit({
        replace: eq(foodEntries.mealId, mealId),
        async by(entries, sql) {
          const [firstEntry] = entries;
          if (!firstEntry) throw new Error(`No entries found for mealId ${mealId}`);
          const rewritten = items.map((item, position) => ({
            ...(entries.find(({ id }) => id === item.id) ?? firstEntry),
            ...portionColumns(item),
            ...(destination && buildPlacementColumns(destination)),
            ...buildUneatenColumn(position, uneatenFoods),
            id: item.id,
            mealName,
            position,
            leftoverG: item.leftoverG || null,
          }));
          await alongside?.(sql, rewritten);
          return rewritten;
        },
      }),

    edit: (entryId: string, portion: Portion, destination?: Destination) =>
      commit({
        replace: eq(foodEntries.id, entryId),
        by: (entries) =>
          entries.map((entry) => ({
            ...entry,
            ...portionColumns(portion),
            ...(destination && buildPlacementColumns(destination)),
            leftoverG: recomputeLeftoverG(entry, portion.grams),
          })),
      }),
    /** Takes the id of an entry or of a whole meal. */
    remove: (id: string) => commit({ replace: entryOrMeal(id), by: () => [] }),

    /** Records whether the entries of `date` are all that the user ate. */
    async setDayComplete(date: Day, isComplete: boolean) {
      await db.write((sql) =>
        sql
          .insert(dayConfirmations)
          .values({ date, isComplete })
          .onConflictDoUpdate({ target: dayConfirmations.date, set: { isComplete } }),
      );
      events.emit('diaryChanged', { days: [date], logged: false });
    },
  };
}
