import type { Day } from '@mesura/core/days';
import type { FoodEntry } from '@mesura/core/diary/entry';
import { rowsOf } from '@mesura/core/diary/rows';
import { totalOf } from '@mesura/core/nutrition';
import { between, desc, eq, type SQL } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayTotals, foodEntries } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { readTotals } from './totals';

/** About two months of a thorough diary. */
const RECENT_ENTRIES = 600;

export const readEntries = async (sql: Sql, which: SQL): Promise<FoodEntry[]> =>
  sql.select().from(foodEntries).where(which).orderBy(foodEntries.loggedAt, foodEntries.position);

/** Ranges include both ends. */
export function createQueries({ db }: Foundation) {
  const entriesWhere = (which: SQL) => db.read((sql) => readEntries(sql, which));
  const entriesOn = (day: Day) => entriesWhere(eq(foodEntries.date, day));
  const entriesBetween = (from: Day, to: Day) => entriesWhere(between(foodEntries.date, from, to));
  const totalsBetween = (from: Day, to: Day) => db.read((sql) => readTotals(sql, from, to));

  return {
    entriesOn,
    entriesBetween,
    /** Logged days only, oldest first. */
    totalsBetween,
    totalOn: async (day: Day) => totalOf(await totalsBetween(day, day)),
    loggedDayCount: () => db.read((sql) => sql.$count(dayTotals)),
    slotsOn: async (day: Day) => [...new Set((await entriesOn(day)).map(({ slot }) => slot))],
    entry: async (id: string) => (await entriesWhere(eq(foodEntries.id, id)))[0] ?? null,
    meal: async (id: string) => rowsOf(await entriesWhere(eq(foodEntries.mealId, id)))[0] ?? null,

    async recentRows() {
      const entries = await db.read((sql) =>
        sql.select().from(foodEntries).orderBy(desc(foodEntries.loggedAt)).limit(RECENT_ENTRIES),
      );
      // The limit may have cut the oldest meal short.
      const cutAt = entries[RECENT_ENTRIES - 1]?.loggedAt;
      return rowsOf(entries).filter((row) => !row.isMeal || row.loggedAt !== cutAt);
    },
  };
}
