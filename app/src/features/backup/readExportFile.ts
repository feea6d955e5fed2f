import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFile,
  exportRecords,
  type ExportFile,
} from '@mesura/core/backup/exportFile';
import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/db/database';
import { profiles } from '@/db/schema/profile';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import { exportedTables, sectionNames } from './tables';

/** Selects only the columns that `rowSchema` declares. */
async function selectExportedColumns(sql: Sql, table: SQLiteTable, rowSchema: { shape: object }) {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => name in rowSchema.shape,
  );
  // Drizzle's own row mapping checks the column's class for every value, which takes seconds here.
  const rows: unknown[][] = await sql.select(Object.fromEntries(columns)).from(table).values();
  return rows.map((values) => {
    const record: Record<string, unknown> = {};
    columns.forEach(([name, column], index) => {
      record[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return record;
  });
}

/** Stored rows are not validated here: one bad row must never block an export. */
export function readExportFile({ clock, db, settings }: Foundation): Promise<ExportFile> {
  return db.read(async (sql) => {
    const [profile] = await selectExportedColumns(sql, profiles, exportFile.shape.profile);
    const file: Record<string, unknown> = {
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: clock.now(),
      appearance: appearanceSetting(settings).get(),
      profile,
    };
    for (const name of sectionNames) {
      file[name] = await selectExportedColumns(
        sql,
        exportedTables[name],
        exportRecords.shape[name].element,
      );
    }
    return file as ExportFile;
  });
}
