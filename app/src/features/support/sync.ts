import { listSupportMessages, type SupportMessage } from '@mesura/core/contract/support';
import pLimit from 'p-limit';
import type { ChatThread } from '@/features/chat/thread';
import type { Foundation } from '@/runtime/foundation';

interface SyncState {
  /** The account that the local thread belongs to, or null for a guest. */
  ownerId: string | null;
  /** False while no message is known to exist. No reply can arrive then, so no stream is opened. */
  hasThread: boolean;
  /** The `since` value of the next request. Null until the first successful fetch. */
  cursor: number | null;
  /** The `createdAt` of the newest reply that has been counted. */
  lastReplyAt: number;
  unreadCount: number;
}

const INITIAL_STATE: SyncState = {
  ownerId: null,
  hasThread: false,
  cursor: null,
  lastReplyAt: 0,
  unreadCount: 0,
};

/** A reply followed by a user message in the same fetch was read on another phone. */
function findNewReplies(messages: SupportMessage[], lastReplyAt: number) {
  const lastUserIndex = messages.findLastIndex(({ role }) => role === 'user');
  return messages.slice(lastUserIndex + 1).filter(({ createdAt }) => createdAt > lastReplyAt);
}

/** Copies the server's thread to the local one, and counts unread replies. */
export function createSupportSync({ api, session, settings }: Foundation, thread: ChatThread) {
  const state = settings.define('supportSync', INITIAL_STATE);
  const updateState = (changes: Partial<SyncState>) => state.set({ ...state.get(), ...changes });
  const getCredentials = () => session.store.getState().credentials;
  const enqueue = pLimit(1);

  /** A guest's thread moves to the account. An account's thread never passes to another owner. */
  async function updateOwner() {
    const ownerId = getCredentials()?.account?.id ?? null;
    const previousOwnerId = state.get().ownerId;
    if (ownerId === previousOwnerId) return;
    if (previousOwnerId === null) return updateState({ ownerId, cursor: null });
    await thread.deleteAllMessages();
    await state.set({ ...INITIAL_STATE, ownerId });
  }

  /** Returns null if a request fails. */
  async function fetchAllPages(since: number) {
    const messages: SupportMessage[] = [];
    let page = { cursor: since, hasMore: true };
    while (page.hasMore) {
      const result = await api.call(listSupportMessages, { since: page.cursor });
      if (!result.ok) return null;
      messages.push(...result.value.messages);
      page = result.value;
    }
    return { messages, cursor: page.cursor };
  }

  async function fetchNewMessages() {
    const credentials = getCredentials();
    if (!credentials) return 0;
    await updateOwner();
    const fetched = await fetchAllPages(state.get().cursor ?? 0);
    // The response is stale if a sign-in, a sign-out or a wipe happened during the request.
    if (!fetched || getCredentials() !== credentials) return 0;

    const { messages, cursor } = fetched;
    if (messages.length > 0) await thread.mergeMessages(messages);
    const { hasThread, lastReplyAt, unreadCount } = state.get();
    const newReplies = findNewReplies(messages, lastReplyAt);
    await updateState({
      cursor,
      hasThread: hasThread || messages.length > 0,
      lastReplyAt: newReplies.at(-1)?.createdAt ?? lastReplyAt,
      unreadCount: unreadCount + newReplies.length,
    });
    return newReplies.length;
  }

  return {
    state,
    updateState,
    updateOwner,
    /** Resolves to the number of new replies. Makes no request without a token. */
    fetchNewMessages: () => enqueue(fetchNewMessages),
  };
}
