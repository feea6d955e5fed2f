import type { StoreName } from '@mesura/core/subscription/plans';
import type { Purchase } from '@mesura/core/subscription/purchase';
import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreName>().notNull(),
    id: text().notNull(),
    /** The owner. The row outlives its account, so an old receipt cannot undo a refund after a deletion. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    purchase: jsonb().$type<Purchase>().notNull(),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null once the store no longer needs polling for this purchase. */
    nextCheckAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.accountId),
    index().on(table.nextCheckAt),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;

/** An account other than the owner: a guest who shares the purchase, or a former owner. */
export const purchaseLinks = pgTable(
  'purchase_links',
  {
    store: text().$type<StoreName>().notNull(),
    purchaseId: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** When a former owner lost the purchase. Null for a guest who shares it. */
    transferredAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId, table.accountId] }),
    index().on(table.accountId),
  ],
);

/** Identifies the buyer of a purchase that the store has not reported yet. */
export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    id: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);
