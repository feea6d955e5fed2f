import type { Column, InferColumnsDataTypes } from 'drizzle-orm';

/**
 * Maps the result of `select(columns)….values()` to records. Drizzle's own mapping checks the
 * column's class for every value, which takes seconds for a ten-year diary.
 */
export function decodeRows<Columns extends Record<string, Column>>(
  columns: Columns,
  rows: unknown[][],
) {
  const entries = Object.entries(columns);
  return rows.map((values) => {
    const record: Record<string, unknown> = {};
    entries.forEach(([name, column], index) => {
      record[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return record as InferColumnsDataTypes<Columns>;
  });
}
