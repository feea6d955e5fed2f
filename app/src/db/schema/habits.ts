import { fastStates } from '@mesura/core/fasting/fast';
import { schedules } from '@mesura/core/fasting/plan';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const fastSessions = sqliteTable(
  'fast_sessions',
  {
    id: text().primaryKey(),
    schedule: text({ enum: schedules }).notNull(),
    targetHours: integer().notNull(),
    startAt: integer().notNull(),
    endAt: integer(),
    state: text({ enum: fastStates }).notNull(),
    /** Where the fast ended, or began if it still runs, so that travel never moves its day. */
    timeZone: text().notNull(),
  },
  (table) => [
    index('fast_sessions_start').on(table.startAt),
    uniqueIndex('fast_sessions_one_active')
      .on(table.state)
      .where(sql`state = 'active'`),
  ],
);
export type FastSession = typeof fastSessions.$inferSelect;

/** At most one row: the schedule that the next fast takes. */
export const fastingPlans = sqliteTable('fasting_plans', {
  id: text().primaryKey(),
  schedule: text({ enum: schedules }).notNull(),
  targetHours: integer().notNull(),
});

export const weightEntries = sqliteTable('weight_entries', {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  kg: real().notNull(),
  source: text({ enum: ['manual', 'health', 'imported'] }).notNull(),
  /** When it was saved or, for one from the health store, measured. */
  loggedAt: integer().notNull(),
});
export type WeightEntry = typeof weightEntries.$inferSelect;

/** Health store readings that may be another person's. Nothing uses one until it is confirmed. */
export const unconfirmedReadings = sqliteTable('unconfirmed_readings', {
  id: text().primaryKey(),
  date: text().notNull(),
  kg: real().notNull(),
  loggedAt: integer().notNull().unique(),
});
export type UnconfirmedReading = typeof unconfirmedReadings.$inferSelect;
