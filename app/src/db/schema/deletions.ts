import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Ids that delete triggers record, so that an import can tell a deleted record from a new one. */
export const tombstones = sqliteTable('tombstones', { id: text().primaryKey() });
