import type { CoachReply } from '@mesura/core/contract/coach';
import { desc, eq, max } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { ApiResult } from '@/api/failure';
import type { Sql } from '@/db/database';
import { chatMessages, type ChatMessage } from '@/db/schema/chat';
import type { Foundation } from '@/runtime/foundation';

const PAGE_SIZE = 50;
const NULL_FIELDS = {
  requestBody: null,
  errorLog: null,
  concern: null,
  conflicts: null,
  card: null,
  loggedEntryId: null,
};

export type ChatThread = ReturnType<typeof createChatThread>;

/** A non-null value is stored as the assistant's reply. */
type DeliveryResult = ApiResult<CoachReply | null>;
type NewMessage = Omit<typeof chatMessages.$inferInsert, 'thread' | 'createdAt'>;

/** Sends `message` to the server. */
export type DeliverMessage = (message: ChatMessage) => Promise<DeliveryResult>;

interface ThreadState {
  /** Newest first. `null` until the first `refresh`, which keeps the query out of app launch. */
  messages: ChatMessage[] | null;
  hasOlderMessages: boolean;
}

/** The stored messages and the outbox of one chat thread. */
export function createChatThread(
  { clock, db, newId }: Pick<Foundation, 'clock' | 'db' | 'newId'>,
  thread: ChatMessage['thread'],
  deliverMessage: DeliverMessage,
) {
  const store = createStore<ThreadState>(() => ({ messages: null, hasOlderMessages: false }));
  const isInThread = eq(chatMessages.thread, thread);
  const inFlightIds = new Set<string>();
  let loadedCount = PAGE_SIZE;

  /** A `sending` row with no request in flight was interrupted when the app closed. */
  function resolveStatus(message: ChatMessage): ChatMessage {
    const isInterrupted = message.status === 'sending' && !inFlightIds.has(message.id);
    return isInterrupted ? { ...message, status: 'failed' } : message;
  }

  async function readNewestMessages(limit: number) {
    const rows = await db.read((sql) =>
      sql
        .select()
        .from(chatMessages)
        .where(isInThread)
        .orderBy(desc(chatMessages.createdAt))
        .limit(limit),
    );
    return rows.map(resolveStatus);
  }

  async function refresh() {
    const messages = await readNewestMessages(loadedCount + 1);
    store.setState({
      messages: messages.slice(0, loadedCount),
      hasOlderMessages: messages.length > loadedCount,
    });
  }

  async function writeAndRefresh<Result>(transaction: (sql: Sql) => PromiseLike<Result>) {
    const result = await db.write(transaction);
    await refresh();
    return result;
  }

  /** Upserts the message as the newest one, even if the device clock has moved backwards. */
  async function appendMessage(sql: Sql, fields: NewMessage) {
    const [newest] = await sql
      .select({ createdAt: max(chatMessages.createdAt) })
      .from(chatMessages)
      .where(isInThread);
    const createdAt = Math.max(clock.now(), (newest?.createdAt ?? 0) + 1);
    const message: ChatMessage = { ...NULL_FIELDS, ...fields, thread, createdAt };
    await sql
      .insert(chatMessages)
      .values(message)
      .onConflictDoUpdate({ target: chatMessages.id, set: message });
    return message;
  }

  const appendReply = (sql: Sql, reply: CoachReply) =>
    appendMessage(sql, { ...reply, id: newId(), role: 'assistant', status: 'sent' });

  async function saveResult(sql: Sql, id: string, result: DeliveryResult): Promise<DeliveryResult> {
    const hasId = eq(chatMessages.id, id);
    const [message] = await sql.select().from(chatMessages).where(hasId);
    // The user deleted the thread or all data during the request.
    if (!message) return result;
    // A fetch confirmed the message during the request, so only the response was lost.
    if (!result.ok && message.status === 'sent') return { ok: true, value: null };

    await sql
      .update(chatMessages)
      .set(result.ok ? { status: 'sent', requestBody: null } : { status: 'failed' })
      .where(hasId);
    if (result.ok && result.value) await appendReply(sql, result.value);
    return result;
  }

  /** Stores and delivers a message. Passing a failed message retries it at the end of the thread. */
  async function sendMessage({
    id = newId(),
    text,
    requestBody = null,
    errorLog = null,
  }: Pick<ChatMessage, 'text'> & Partial<Pick<ChatMessage, 'id' | 'requestBody' | 'errorLog'>>) {
    inFlightIds.add(id);
    try {
      const message = await writeAndRefresh((sql) =>
        appendMessage(sql, { id, role: 'user', text, status: 'sending', requestBody, errorLog }),
      );
      const result = await deliverMessage(message);
      return await db.write((sql) => saveResult(sql, id, result));
    } finally {
      inFlightIds.delete(id);
      await refresh();
    }
  }

  return {
    name: thread,
    store,
    refresh,
    readNewestMessages,
    sendMessage,
    /** Call from the feature's `load`, so that an import or a wipe reaches a loaded thread. */
    async reload() {
      if (store.getState().messages) await refresh();
    },
    async loadOlderMessages() {
      if (!store.getState().hasOlderMessages) return;
      loadedCount += PAGE_SIZE;
      await refresh();
    },
    /** Stores a message as failed without delivering it, so that the user can retry it later. */
    addUnsentMessage: (text: string) =>
      writeAndRefresh((sql) =>
        appendMessage(sql, { id: newId(), role: 'user', text, status: 'failed' }),
      ),
    /** Stores messages fetched from the server. A known id is marked `sent`, not duplicated. */
    mergeMessages: (messages: Pick<ChatMessage, 'id' | 'role' | 'text' | 'createdAt'>[]) =>
      writeAndRefresh(async (sql) => {
        for (const message of messages) {
          await sql
            .insert(chatMessages)
            .values({ ...message, thread, status: 'sent' })
            .onConflictDoUpdate({
              target: chatMessages.id,
              set: { status: 'sent', createdAt: message.createdAt },
            });
        }
      }),
    deleteMessage: (id: string) =>
      writeAndRefresh((sql) => sql.delete(chatMessages).where(eq(chatMessages.id, id))),
    deleteAllMessages: () => writeAndRefresh((sql) => sql.delete(chatMessages).where(isInThread)),
  };
}
