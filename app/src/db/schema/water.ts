import { volumeUnits } from '@mesura/core/water/volume';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const waterEntries = sqliteTable(
  'water_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    /** Unrounded, so that an amount in fl oz reads back as it was typed. */
    ml: real().notNull(),
    loggedAt: integer().notNull(),
  },
  // A covering index for the daily sums.
  (table) => [index('water_entries_date').on(table.date, table.ml)],
);
export type WaterEntry = typeof waterEntries.$inferSelect;

/** At most one row. Core's `resolveWaterSettings` supplies the default of each null column. */
export const waterSettings = sqliteTable('water_settings', {
  id: text().primaryKey(),
  unit: text({ enum: volumeUnits }),
  goalMl: real(),
  glassMl: real(),
  isHidden: integer({ mode: 'boolean' }).notNull().default(false),
});
