import type { Day } from '@mesura/core/days';
import type { Nutrients } from '@mesura/core/nutrition';
import { between, eq, getTableColumns, inArray, sql as expression } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayConfirmations, dayTotals, foodEntries } from '@/db/schema/diary';

const eachNutrient = <Value>(valueOf: (key: keyof Nutrients) => Value) => ({
  kcal: valueOf('kcal'),
  proteinG: valueOf('proteinG'),
  carbsG: valueOf('carbsG'),
  fatG: valueOf('fatG'),
});

/** Brings all that is derived from the entries up to date: for those days, or for every day. */
export async function rebuildDerived(sql: Sql, days?: Day[]) {
  await sql.delete(dayTotals).where(days && inArray(dayTotals.date, days));
  await sql.insert(dayTotals).select(
    sql
      .select({
        date: foodEntries.date,
        ...eachNutrient((key) => expression<number>`total(${foodEntries[key]})`.as(key)),
      })
      .from(foodEntries)
      .where(days && inArray(foodEntries.date, days))
      .groupBy(foodEntries.date),
  );
}

export const readTotals = (sql: Sql, from: Day, to: Day) =>
  sql
    .select({
      ...getTableColumns(dayTotals),
      isComplete: expression`coalesce(${dayConfirmations.isComplete}, 0)`.mapWith(Boolean),
    })
    .from(dayTotals)
    .leftJoin(dayConfirmations, eq(dayConfirmations.date, dayTotals.date))
    .where(between(dayTotals.date, from, to))
    .orderBy(dayTotals.date);
