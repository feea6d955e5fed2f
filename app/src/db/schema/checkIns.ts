import type { CheckInReport } from '@mesura/core/checkIn/report';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const checkIns = sqliteTable('check_ins', {
  /** The first day of the reviewed week. */
  id: text().primaryKey(),
  report: text({ mode: 'json' }).$type<CheckInReport>().notNull(),
  /** The user's answer to the suggested target. */
  decision: text({ enum: ['accepted', 'declined'] }),
  /** The model's paragraph. */
  focusText: text(),
  /** The cache key of `focusText`: the request that produced it. */
  focusKey: text(),
});
export type CheckIn = typeof checkIns.$inferSelect;
