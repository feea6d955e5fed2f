import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The validated records of an export file, from its preview until it is imported or dismissed.
 * Not a TEMP table, because expo-sqlite keeps those in memory.
 */
export const importBatches = sqliteTable('import_batches', {
  id: text().primaryKey(),
  records: text({ mode: 'json' }).$type<Record<string, unknown>[]>().notNull(),
});
