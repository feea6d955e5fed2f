import { adviceTopics } from '@mesura/core/coach/advice';
import type { CoachCard } from '@mesura/core/contract/coach';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    thread: text({ enum: ['coach', 'support'] }).notNull(),
    role: text({ enum: ['user', 'assistant', 'team'] }).notNull(),
    text: text().notNull(),
    createdAt: integer().notNull(),
    status: text({ enum: ['sending', 'sent', 'failed'] }).notNull(),
    /** The JSON body of an undelivered request. Only a retry with an identical body is free. */
    requestBody: text(),
    /** The error log that the user attached to a support message. */
    errorLog: text(),
    /** These three are the optional fields of a coach reply. */
    concern: text({ enum: adviceTopics }),
    conflicts: text({ mode: 'json' }).$type<DietaryRestrictions>(),
    card: text({ mode: 'json' }).$type<CoachCard>(),
    /** The first diary entry that a meal card created. It may have been deleted since. */
    loggedEntryId: text(),
  },
  (table) => [index('chat_messages_by_thread').on(table.thread, table.createdAt)],
);
export type ChatMessage = typeof chatMessages.$inferSelect;
