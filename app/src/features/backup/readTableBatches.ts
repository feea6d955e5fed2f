import { getTableColumns, gte, sql as expression } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isCorruptionError } from '@/db/corruption';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';

export const BATCH_ROW_COUNT = 1000;
const MAX_ROWID = 2 ** 31;
/** Each probe for the end of the damage advances by this fraction of the distance so far. */
const PROBE_GROWTH = 0.25;

/** The columns of `table` that `rowSchema` declares. */
export const pickExportedColumns = (table: SQLiteTable, rowSchema: { shape: object }) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => name in rowSchema.shape),
  );

/** The lowest rowid above `damagedRowid` at which a read succeeds, or null if none does. */
async function findDamageEnd(
  damagedRowid: number,
  isReadable: (rowid: number) => Promise<boolean>,
) {
  let low = damagedRowid;
  let high = low + 1;
  while (!(await isReadable(high))) {
    // If a table's last page is damaged, a read fails at every later rowid.
    if (high > MAX_ROWID) return null;
    low = high;
    high += Math.ceil((high - damagedRowid) * PROBE_GROWTH);
  }
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (await isReadable(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/** Yields a table's readable rows in non-empty batches, and calls `onDamage` for each gap. */
export async function* readTableBatches(
  sql: Sql,
  table: SQLiteTable,
  rowSchema: { shape: object },
  onDamage?: () => void,
) {
  const columns = pickExportedColumns(table, rowSchema);
  const rowid = expression`rowid`;

  async function readBatch(firstRowid: number, rowCount: number) {
    try {
      const query = sql.select({ ...columns, rowid }).from(table);
      const rows = await query
        .where(gte(rowid, firstRowid))
        .orderBy(rowid)
        .limit(rowCount)
        .values();
      return { records: decodeRows(columns, rows), lastRowid: Number(rows.at(-1)?.at(-1)) };
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      return null;
    }
  }
  const isReadable = async (firstRowid: number) => (await readBatch(firstRowid, 1)) !== null;

  let nextRowid: number | null = 1;
  let rowCount = BATCH_ROW_COUNT;
  while (nextRowid !== null) {
    const batch = await readBatch(nextRowid, rowCount);
    if (batch) {
      if (batch.records.length > 0) yield batch.records;
      nextRowid = batch.records.length < rowCount ? null : batch.lastRowid + 1;
    } else if (rowCount > 1) {
      rowCount = Math.floor(rowCount / 2);
    } else {
      onDamage?.();
      nextRowid = await findDamageEnd(nextRowid, isReadable);
      rowCount = BATCH_ROW_COUNT;
    }
  }
}
