import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A guest is an account with no way to sign in. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  appleUserId: text().unique('accounts_apple_user_id_unique'),
  /** Kept only to be revoked when the account is deleted. */
  appleRefreshToken: text(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type Account = typeof accounts.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Updated at most once a day. */
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.accountId)],
);

/** The sessions of deleted accounts, so that their phones can be told of the deletion. */
export const sessionTombstones = pgTable('session_tombstones', {
  /** A keyed hash of `sessions.tokenHash`, so that a backup cannot link it to the account. */
  sessionHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Emailed codes and Apple nonces: secrets that work once, for a short time. */
export const oneTimeSecrets = pgTable(
  'one_time_secrets',
  {
    holderHash: text().notNull(),
    purpose: text().notNull(),
    secretHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.holderHash, table.purpose] })],
);
