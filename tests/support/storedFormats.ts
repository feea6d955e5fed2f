import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Fixtures are data as a released version stored it. They are never edited or regenerated. */
export const readFixture = (fileName: string) =>
  readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');

/** The number of INSERT statements in an SQL dump, by table name. */
export function countDumpedRows(dump: string) {
  const rowCounts: Record<string, number> = {};
  for (const [, table] of dump.matchAll(/^INSERT INTO (?:public\.)?(\w+) VALUES/gm)) {
    rowCounts[table] = (rowCounts[table] ?? 0) + 1;
  }
  return rowCounts;
}
