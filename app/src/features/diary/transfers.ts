import { instantOf, minutesOf, type Day } from '@mesura/core/days';
import { findEatenAt, fitTimeToSlot, getEntryPlacement } from '@mesura/core/diary/eatenAt';
import { portionColumns, portionOfEntry, type FoodEntry } from '@mesura/core/diary/entry';
import { assertSupportedDay } from '@mesura/core/diary/entryDates';
import { buildRepeatPortion } from '@mesura/core/diary/recents';
import type { Slot } from '@mesura/core/nutrition';
import { inArray } from 'drizzle-orm';
import { foodEntries } from '@/db/schema/diary';
import type { FoodsFeature } from '@/features/foods';
import type { Foundation } from '@/runtime/foundation';
import type { createCommit } from './commit';

/** Without `slot`, each entry keeps its own. */
export type TransferTarget = { date: Day; slot?: Slot };

export function createTransfers(
  { clock, foods, language, newId }: Foundation & { foods: FoodsFeature },
  commit: ReturnType<typeof createCommit>,
) {
  /** Returns `entries` with the values that a copy gets: the current ones of their own Foods. */
  async function previewCopies(entries: FoodEntry[]): Promise<FoodEntry[]> {
    const hasOwnFoods = entries.some(({ foodId, barcode }) => foodId ?? barcode);
    const ownFoods = hasOwnFoods ? await foods.all() : [];
    return entries.map((entry) => {
      const portion = buildRepeatPortion(entry, ownFoods);
      return portion ? { ...entry, ...portionColumns(portion), source: 'recent' } : entry;
    });
  }

  /** Keeps the order of `entries` and their mixed meals, but not their times or leftovers. */
  async function copyEntries(entries: FoodEntry[], { date, slot }: TransferTarget) {
    assertSupportedDay(date);
    const newMealIds = new Map(entries.map(({ mealId }) => [mealId, mealId && newId()]));
    const loggedAt = clock.now();
    const copies = (await previewCopies(entries)).map((entry, position) => ({
      ...entry,
      id: newId(),
      mealId: newMealIds.get(entry.mealId) ?? null,
      date,
      slot: slot ?? entry.slot,
      loggedAt,
      position,
      eatenAt: null,
      leftoverG: null,
      uneatenFoods: null,
      leftoversOf: null,
    }));
    return commit({
      logged: true,
      async by(_, sql) {
        await foods.markUsed(sql, copies.map(portionOfEntry));
        return copies;
      },
    });
  }

  /** Keeps the entry's time of day if that suits the new slot. */
  function buildMovedEntry(entry: FoodEntry, { date, slot = entry.slot }: TransferTarget) {
    const timeZone = clock.timeZone();
    if (findEatenAt(entry, timeZone) === null) return { ...entry, date, slot };
    const { time } = getEntryPlacement(entry, timeZone, language());
    const newTime = slot === entry.slot ? time : fitTimeToSlot(time, slot, language());
    return { ...entry, date, slot, eatenAt: instantOf(date, minutesOf(newTime), timeZone) };
  }

  async function moveEntries(entries: FoodEntry[], target: TransferTarget) {
    assertSupportedDay(target.date);
    const ids = entries.map(({ id }) => id);
    return commit({
      replace: inArray(foodEntries.id, ids),
      by: (storedEntries) => storedEntries.map((entry) => buildMovedEntry(entry, target)),
    });
  }

  return { previewCopies, copyEntries, moveEntries };
}
