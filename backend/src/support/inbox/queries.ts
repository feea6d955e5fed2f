import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { supportMessages, supportThreads } from '../../db/schema/support';
import { messageColumns } from '../messages';

export const THREAD_PAGE_SIZE = 50;

const selectThreads = (db: Database) =>
  db
    .select({
      id: supportThreads.id,
      language: supportThreads.language,
      unansweredSince: supportThreads.unansweredSince,
      email: accounts.email,
      appleUserId: accounts.appleUserId,
      lastMessage: messageColumns,
    })
    .from(supportThreads)
    .innerJoin(accounts, eq(accounts.id, supportThreads.accountId))
    .innerJoin(
      supportMessages,
      and(
        eq(supportMessages.threadId, supportThreads.id),
        eq(supportMessages.cursor, supportThreads.lastCursor),
      ),
    );

export type ThreadSummary = Awaited<ReturnType<typeof selectThreads>>[number];
export type ThreadList = Awaited<ReturnType<typeof listThreads>>;
export type Conversation = NonNullable<Awaited<ReturnType<typeof findConversation>>>;

/** Unanswered threads first, longest wait first; then answered threads, most recent first. */
export async function listThreads(db: Database, pageNumber: number) {
  const order = [supportThreads.unansweredSince, desc(supportThreads.lastCursor)];
  // The ids are read first, so that the rows which OFFSET skips are not joined.
  const rows = await db
    .select({ id: supportThreads.id })
    .from(supportThreads)
    .orderBy(...order)
    .offset((pageNumber - 1) * THREAD_PAGE_SIZE)
    .limit(THREAD_PAGE_SIZE + 1);
  const threadIds = rows.slice(0, THREAD_PAGE_SIZE).map(({ id }) => id);
  const threads = await selectThreads(db)
    .where(inArray(supportThreads.id, threadIds))
    .orderBy(...order);
  return {
    threads,
    pageNumber,
    hasNextPage: rows.length > THREAD_PAGE_SIZE,
    unansweredCount: await db.$count(supportThreads, isNotNull(supportThreads.unansweredSince)),
  };
}

export async function findConversation(db: Database, threadId: string) {
  const [thread] = await selectThreads(db).where(eq(supportThreads.id, threadId));
  if (!thread) return undefined;
  const messages = await db
    .select({ ...messageColumns, errorLog: supportMessages.errorLog })
    .from(supportMessages)
    .where(eq(supportMessages.threadId, threadId))
    .orderBy(supportMessages.createdAt);
  return { thread, messages };
}
