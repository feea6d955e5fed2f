import assert from 'node:assert';
import type { SupportMessage } from '@mesura/core/contract/support';
import type { Language } from '@mesura/core/language';
import { and, eq, gt } from 'drizzle-orm';
import { runTransaction, type Database, type Sql, type Transaction } from '../db/database';
import { supportMessages, supportThreads, type SupportThread } from '../db/schema/support';
import { publishThreadChange } from './threadChanges';

export const MESSAGE_PAGE_SIZE = 100;

type NewMessage = Pick<SupportMessage, 'id' | 'text'> & { errorLog?: string };

export const messageColumns = {
  id: supportMessages.id,
  role: supportMessages.role,
  text: supportMessages.text,
  createdAt: supportMessages.createdAt,
};

/** The caller must hold the row lock of `thread`, so that cursors commit in increasing order. */
const getNextCursor = (thread: SupportThread, now: Date) =>
  Math.max(now.getTime(), thread.lastCursor + 1);

async function appendMessage(
  sql: Transaction,
  thread: SupportThread,
  fields: NewMessage & Pick<SupportMessage, 'role'>,
  now: Date,
) {
  const [duplicate] = await sql
    .select(messageColumns)
    .from(supportMessages)
    .where(and(eq(supportMessages.threadId, thread.id), eq(supportMessages.id, fields.id)));
  if (duplicate) return { message: duplicate, isNew: false };

  const cursor = getNextCursor(thread, now);
  const message = { ...fields, createdAt: cursor };
  await sql.insert(supportMessages).values({ ...message, threadId: thread.id, cursor });
  await sql
    .update(supportThreads)
    .set({
      lastCursor: cursor,
      unansweredSince: fields.role === 'team' ? null : (thread.unansweredSince ?? now),
    })
    .where(eq(supportThreads.id, thread.id));
  await publishThreadChange(sql, thread.accountId);
  return { message, isNew: true };
}

/** Also returns `previousThread`, the thread's state before the message. */
export function storeUserMessage(
  db: Database,
  { accountId, language, ...message }: NewMessage & { accountId: string; language: Language },
  now: Date,
) {
  return runTransaction(db, async (sql) => {
    const [thread] = await sql
      .insert(supportThreads)
      .values({ accountId, language })
      .onConflictDoUpdate({ target: supportThreads.accountId, set: { language } })
      .returning();
    assert(thread, 'Expected the upsert into support_threads to return a row');
    const result = await appendMessage(sql, thread, { ...message, role: 'user' }, now);
    return { ...result, previousThread: thread };
  });
}

/** Returns false if the thread no longer exists. */
export function storeTeamReply(db: Database, threadId: string, message: NewMessage, now: Date) {
  return runTransaction(db, async (sql) => {
    const [thread] = await sql
      .select()
      .from(supportThreads)
      .where(eq(supportThreads.id, threadId))
      .for('update');
    if (!thread) return false;
    await appendMessage(sql, thread, { ...message, role: 'team' }, now);
    return true;
  });
}

export async function readMessagePage(sql: Sql, accountId: string, since: number) {
  const rows = await sql
    .select({ message: messageColumns, cursor: supportMessages.cursor })
    .from(supportMessages)
    .innerJoin(supportThreads, eq(supportThreads.id, supportMessages.threadId))
    .where(and(eq(supportThreads.accountId, accountId), gt(supportMessages.cursor, since)))
    .orderBy(supportMessages.cursor)
    .limit(MESSAGE_PAGE_SIZE + 1);
  const page = rows.slice(0, MESSAGE_PAGE_SIZE);
  return {
    messages: page.map((row) => row.message),
    cursor: page.at(-1)?.cursor ?? since,
    hasMore: rows.length > page.length,
  };
}
