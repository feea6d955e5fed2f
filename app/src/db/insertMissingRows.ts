import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, skipping those that conflict with a unique key. */
export async function insertMissingRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
) {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await sql
      .insert(table)
      .values(rows.slice(offset, offset + BATCH_ROW_COUNT))
      .onConflictDoNothing();
  }
}
