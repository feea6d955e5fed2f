import { getTableColumns, sql as statement, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from './database';

const BATCH_ROW_COUNT = 1000;

const encodeValue = (column: Column, value: unknown = column.default ?? null) =>
  value === null ? null : column.mapToDriverValue(value);

/**
 * Inserts any number of rows, skipping those that conflict with a unique key. Each batch is one
 * JSON parameter: a ten-year diary has a million values, which take seconds to bind one by one.
 */
export async function insertMissingRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  const columns = Object.entries(getTableColumns(table));
  const encodeRow = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => encodeValue(column, row[key]));
  const selection = statement.raw(columns.map((_, index) => `fields ->> ${index}`).join(', '));

  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batchJson = JSON.stringify(rows.slice(offset, offset + BATCH_ROW_COUNT).map(encodeRow));
    // MATERIALIZED parses each row once. Without WHERE, SQLite reads ON CONFLICT as a join's ON.
    const batchQuery = statement`
      WITH batch AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(${batchJson}))
      SELECT ${selection} FROM batch WHERE true`;
    await sql.insert(table).select(batchQuery).onConflictDoNothing();
  }
}
