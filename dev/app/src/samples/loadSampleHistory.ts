import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { foodEntries } from '@/db/schema/diary';
import { fastSessions, weightEntries } from '@/db/schema/habits';
import { waterEntries } from '@/db/schema/water';
import { rebuildDerived } from '@/features/diary/totals';
import type { Runtime } from '@/runtime/createRuntime';
import { generateHistory } from './generateHistory';
import { skipOnboarding } from './person';

async function replaceRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  await sql.delete(table);
  await insertMissingRows(sql, table, rows);
}

/** Replaces the food entries, water, weigh-ins and fasts with `dayCount` days of deterministic data. */
export async function loadSampleHistory(runtime: Runtime, dayCount: number) {
  if (!runtime.profile.current()) await skipOnboarding(runtime);
  const { entries, glasses, weighIns, fasts } = await generateHistory(
    runtime,
    runtime.profile.current()!,
    dayCount,
  );
  await runtime.db.write(async (sql) => {
    await replaceRows(sql, foodEntries, entries);
    await replaceRows(sql, waterEntries, glasses);
    await replaceRows(sql, weightEntries, weighIns);
    await replaceRows(sql, fastSessions, fasts);
    await rebuildDerived(sql);
  });
  await Promise.all([runtime.diary.load(), runtime.weight.load(), runtime.fasting.load()]);
  runtime.events.emit('reloaded');
}
