import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the server's last count of the day's allowance. */
export const usage = sqliteTable('usage', {
  date: text().primaryKey(),
  coachMessages: integer().notNull(),
  photoScans: integer().notNull(),
  /** After a flight, the server's day ends at another hour than the phone's. */
  resetsAt: integer().notNull(),
});
export type Usage = typeof usage.$inferSelect;
