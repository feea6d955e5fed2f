import { getTableColumns, sql as expression } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isCorruptionError } from '@/db/corruption';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';

export const BATCH_ROW_COUNT = 1000;
const MAX_ROWID = 2 ** 31;
/** If a table's last page is damaged, reads fail for every rowid up to `MAX_ROWID`. */
const MAX_FAILED_READS = 2000;

/** The columns of `table` that `rowSchema` declares. */
export const pickExportedColumns = (table: SQLiteTable, rowSchema: { shape: object }) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => name in rowSchema.shape),
  );

/**
 * Yields a table's rows in non-empty batches. It skips damaged pages by bisecting each rowid range
 * that fails, and calls `onDamage` for each failure.
 */
export function readTableBatches(
  sql: Sql,
  table: SQLiteTable,
  rowSchema: { shape: object },
  onDamage?: () => void,
) {
  const columns = pickExportedColumns(table, rowSchema);
  const rowid = expression`rowid`;
  let failureCount = 0;

  async function selectRange(first: number, last: number): Promise<unknown[][] | null> {
    // A range scan also reads the row after `last`, which may be on a damaged page.
    const condition =
      first === last
        ? expression`rowid = ${first}`
        : expression`rowid BETWEEN ${first} AND ${last}`;
    try {
      const query = sql.select({ ...columns, rowid }).from(table);
      return await query.where(condition).orderBy(rowid).limit(BATCH_ROW_COUNT).values();
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      failureCount += 1;
      onDamage?.();
      return null;
    }
  }

  async function* readBatches() {
    // A stack, whose last range has the lowest rowids.
    const ranges: [number, number][] = [[1, MAX_ROWID]];
    for (let range = ranges.pop(); range; range = ranges.pop()) {
      const [first, last] = range;
      const rows = await selectRange(first, last);
      if (rows?.length) yield decodeRows(columns, rows);
      if (rows?.length === BATCH_ROW_COUNT) {
        ranges.push([Number(rows.at(-1)?.at(-1)) + 1, last]);
      } else if (!rows && first < last && failureCount <= MAX_FAILED_READS) {
        const middle = Math.floor((first + last) / 2);
        ranges.push([middle + 1, last], [first, middle]);
      }
    }
  }

  return readBatches();
}
