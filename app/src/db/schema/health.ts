import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { foodEntries } from './diary';
import { weightEntries } from './habits';

/**
 * Device-only: one row per sample that the health store may hold. Deleting or replacing an entry
 * sets its foreign key to NULL in the same transaction, which queues the sample for deletion.
 */
export const healthSamples = sqliteTable(
  'health_samples',
  {
    /** The id of the entry, which is also the id of the sample. */
    id: text().primaryKey(),
    kind: text({ enum: ['nutrition', 'weight'] }).notNull(),
    at: integer().notNull(),
    version: integer().notNull(),
    isWritten: integer({ mode: 'boolean' }).notNull(),
    foodEntryId: text().references(() => foodEntries.id, { onDelete: 'set null' }),
    weightEntryId: text().references(() => weightEntries.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('health_samples_by_food_entry').on(table.foodEntryId, table.weightEntryId),
    index('health_samples_by_weight_entry').on(table.weightEntryId),
  ],
);

/** Device-only: timestamps of processed weight readings, so that none is imported twice. */
export const healthWeightImports = sqliteTable('health_weight_imports', {
  at: integer().primaryKey(),
});

/** Device-only: a copy of the health store's readings, because it reports a deletion by id alone. */
export const healthReadings = sqliteTable('health_readings', {
  id: text().primaryKey(),
  at: integer().notNull(),
  date: text().notNull(),
  kg: real().notNull(),
});
export type HealthReading = typeof healthReadings.$inferSelect;

/** Device-only: the position in the health store's change log that `healthReadings` reflects. */
export const healthCursors = sqliteTable('health_cursors', {
  provider: text().primaryKey(),
  cursor: text().notNull(),
});
