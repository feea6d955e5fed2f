import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AiFeature } from '../../ai/features';
import { accounts } from './accounts';

/** The latest day on which an account used AI. Locking it puts that account's calls in line. */
export const allowanceDays = pgTable('allowance_days', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  day: date().notNull(),
  endsAt: timestamp({ withTimezone: true }).notNull(),
});

/** One attempt to use the model. It holds nothing of what was asked or answered. */
export const aiCalls = pgTable(
  'ai_calls',
  {
    /** Kept when sign-in or sign-out copies the call, so that it is never counted twice. */
    id: uuid().notNull(),
    /** Null for a Pro call of a deleted account, which still counts towards its purchase. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    /** Null for a free call. Calls with one `purchaseKey` share Pro's limits across accounts. */
    purchaseKey: text(),
    feature: text().$type<AiFeature>().notNull(),
    /** Shared by a call, its retries and its fixes, which together use the allowance once. */
    chargeId: uuid().notNull(),
    isFreeFix: boolean().notNull(),
    requestKey: text().notNull(),
    photoKey: text(),
    state: text({ enum: ['reserved', 'succeeded', 'failed'] }).notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    /** A call still reserved by then died with its process. */
    reservedUntil: timestamp({ withTimezone: true }).notNull(),
    /** The end of the day that its charge belongs to. */
    countsUntil: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('ai_calls_id_account_id_unique').on(table.id, table.accountId),
    index().on(table.accountId),
    index().on(table.purchaseKey),
    index().on(table.countsUntil),
  ],
);

export type AiCall = typeof aiCalls.$inferSelect;

/** The free allowance that a deleted account had used, kept until its day ends. */
export const retainedUsage = pgTable('retained_usage', {
  /** A keyed hash of the email address or of the Apple user id. */
  identifierHash: text().primaryKey(),
  day: date().notNull(),
  endsAt: timestamp({ withTimezone: true }).notNull(),
  scans: integer().notNull(),
  coach: integer().notNull(),
  labels: integer().notNull().default(0),
});
