import type { StoreName } from '@mesura/core/subscription/plans';
import type { Purchase } from '@mesura/core/subscription/purchase';
import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreName>().notNull(),
    id: text().notNull(),
    /** The row outlives its account, so an old receipt cannot undo a refund after a deletion. */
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
