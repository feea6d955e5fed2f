import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { supportMessages, supportThreads, type SupportThread } from '../db/schema/support';
import { publishThreadChange } from './threadChanges';

/** Assigns new cursors, so that the account's other phones also fetch the copied messages. */
async function copyMessages(sql: Transaction, source: SupportThread, target: SupportThread) {
  const messages = await sql
    .select()
    .from(supportMessages)
    .where(eq(supportMessages.threadId, source.id))
    .orderBy(supportMessages.cursor);

  let cursor = Math.max(source.lastCursor, target.lastCursor);
  for (const message of messages) {
    cursor += 1;
    await sql
      .insert(supportMessages)
      .values({ ...message, threadId: target.id, cursor })
      .onConflictDoNothing();
  }
  await sql
    .update(supportThreads)
    .set({ lastCursor: cursor, unansweredSince: target.unansweredSince ?? source.unansweredSince })
    .where(eq(supportThreads.id, target.id));
}

/** Gives the guest's messages to the account. The caller then deletes the guest. */
export async function carryOverSupport(sql: Transaction, guestId: string, accountId: string) {
  const threads = await sql
    .select()
    .from(supportThreads)
    .where(inArray(supportThreads.accountId, [guestId, accountId]))
    .for('update');
  const guestThread = threads.find((thread) => thread.accountId === guestId);
  const accountThread = threads.find((thread) => thread.accountId === accountId);
  if (!guestThread) return;

  if (accountThread) {
    await copyMessages(sql, guestThread, accountThread);
  } else {
    await sql
      .update(supportThreads)
      .set({ accountId })
      .where(eq(supportThreads.id, guestThread.id));
  }
  await publishThreadChange(sql, accountId);
}
