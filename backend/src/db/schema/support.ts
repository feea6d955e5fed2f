import { languages } from '@mesura/core/language';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

export const supportThreads = pgTable(
  'support_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .unique('support_threads_account_id_unique')
      .references(() => accounts.id, { onDelete: 'cascade' }),
    language: text({ enum: languages }).notNull(),
    /** The `cursor` of the message that was stored last. */
    lastCursor: bigint({ mode: 'number' }).notNull().default(0),
    /** The time of the oldest user message that has no reply. */
    unansweredSince: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.unansweredSince, table.lastCursor.desc().nullsFirst())],
);
export type SupportThread = typeof supportThreads.$inferSelect;

export const supportMessages = pgTable(
  'support_messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    /** The sender's idempotency key. */
    id: uuid().notNull(),
    /** The insertion time in epoch milliseconds, made strictly increasing within the thread. */
    cursor: bigint({ mode: 'number' }).notNull(),
    role: text({ enum: ['user', 'team'] }).notNull(),
    text: text().notNull(),
    /** The app's error log, if the user attached it. */
    errorLog: text(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.id] }),
    uniqueIndex().on(table.threadId, table.cursor),
  ],
);

/** The team's cookie sessions. They are separate from users' tokens and open only the inbox. */
export const inboxSessions = pgTable('inbox_sessions', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
