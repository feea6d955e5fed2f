import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFile,
  exportRecords,
  type ExportFile,
  type SectionName,
} from '@mesura/core/backup/exportFile';
import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isCorruptionError } from '@/db/corruption';
import type { Sql } from '@/db/database';
import { profiles } from '@/db/schema/profile';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import { salvageRows } from './salvageRows';
import { exportedTables, sectionNames } from './tables';

/** Selects only the columns that `rowSchema` declares. */
export async function selectExportedColumns(
  sql: Sql,
  table: SQLiteTable,
  rowSchema: { shape: object },
  condition?: SQL,
) {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => name in rowSchema.shape,
  );
  // Drizzle's own row mapping checks the column's class for every value, which takes seconds here.
  const rows: unknown[][] = await sql
    .select(Object.fromEntries(columns))
    .from(table)
    .where(condition)
    .values();
  return rows.map((values) => {
    const record: Record<string, unknown> = {};
    columns.forEach(([name, column], index) => {
      record[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return record;
  });
}

/** Stored rows are not validated here: one bad row must never block an export. */
export function readExportFile({ clock, db, settings }: Foundation) {
  return db.read(async (sql) => {
    const [profile] = await selectExportedColumns(sql, profiles, exportFile.shape.profile);
    const file: Record<string, unknown> = {
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: clock.now(),
      appearance: appearanceSetting(settings).get(),
      profile,
    };
    const damagedSections: SectionName[] = [];
    for (const name of sectionNames) {
      const selectRows = (condition?: SQL) =>
        selectExportedColumns(
          sql,
          exportedTables[name],
          exportRecords.shape[name].element,
          condition,
        );
      file[name] = await selectRows().catch((error: unknown) => {
        if (!isCorruptionError(error)) throw error;
        damagedSections.push(name);
        return salvageRows(selectRows);
      });
    }
    return { file: file as ExportFile, damagedSections };
  });
}
