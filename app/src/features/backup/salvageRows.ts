import { sql as expression, type SQL } from 'drizzle-orm';
import { isCorruptionError } from '@/db/corruption';

const MAX_ROWID = 2 ** 31;
/** If a table's last page is damaged, reads fail for every rowid up to `MAX_ROWID`. */
const MAX_FAILED_READS = 2000;

/** Reads the rows outside a table's damaged pages, by bisecting each rowid range that fails. */
export function salvageRows<Row>(selectRows: (condition: SQL) => Promise<Row[]>) {
  let failureCount = 0;

  async function readRange(first: number, last: number): Promise<Row[]> {
    try {
      // A range scan also reads the row after `last`, which may be on a damaged page.
      return await selectRows(
        first === last
          ? expression`rowid = ${first}`
          : expression`rowid BETWEEN ${first} AND ${last}`,
      );
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      failureCount += 1;
      if (first === last || failureCount > MAX_FAILED_READS) return [];
      const middle = Math.floor((first + last) / 2);
      return [...(await readRange(first, middle)), ...(await readRange(middle + 1, last))];
    }
  }

  return readRange(1, MAX_ROWID);
}
