import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const rateCounters = pgTable(
  'rate_counters',
  {
    subjectHash: text().notNull(),
    rule: text().notNull(),
    count: integer().notNull(),
    resetsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.rule] })],
);
