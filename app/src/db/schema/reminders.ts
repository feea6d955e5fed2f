import { slots } from '@mesura/core/nutrition';
import { reminderKinds } from '@mesura/core/reminders/reminder';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  kind: text({ enum: reminderKinds }).notNull(),
  slot: text({ enum: slots }),
  time: text().notNull(),
  days: text({ mode: 'json' }).$type<number[]>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row. Without it, `DEFAULT_QUIET_HOURS` applies. */
export const quietHours = sqliteTable('quiet_hours', {
  id: text().primaryKey(),
  startTime: text().notNull(),
  endTime: text().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
});

/** Device-only: generated text that is scheduled or was recently delivered. */
export const aiNotifications = sqliteTable('ai_notifications', {
  id: text().primaryKey(),
  at: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  /** Identifies the data that the text was generated from. The text is stale once it differs. */
  fingerprint: text().notNull(),
});
export type AiNotification = typeof aiNotifications.$inferSelect;
