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

function findNewReplies(messages: SupportMessage[], { hasThread, lastReplyAt }: SyncState) {
  // In a thread that is new to this phone, a reply that the user responded to was read elsewhere.
  const startIndex = hasThread ? 0 : messages.findLastIndex(({ role }) => role === 'user') + 1;
  return messages
    .slice(startIndex)
    .filter(({ role, createdAt }) => role === 'team' && createdAt > lastReplyAt);
}

/** Copies the server's thread to the local one, and counts unread replies. */
export function createSupportSync({ api, session, settings }: Foundation, thread: ChatThread) {
  const state = settings.define('supportSync', INITIAL_STATE);
  const updateState = (changes: Partial<SyncState>) => state.set({ ...state.get(), ...changes });
  const getCredentials = () => session.store.getState().credentials;
  const enqueue = pLimit(1);

  const getAccountId = () => getCredentials()?.account?.id ?? null;
  // At Welcome the next owner is unknown: the same account may sign in again.
  const hasOwnerChanged = () => session.pastWelcome.get() && getAccountId() !== state.get().ownerId;

  /** A guest's thread moves to the account. An account's thread never passes to another owner. */
  async function applyOwnerChange() {
    if (!hasOwnerChanged()) return;
    const ownerId = getAccountId();
    if (state.get().ownerId === null) return updateState({ ownerId, cursor: null });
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
    await applyOwnerChange();
    const credentials = getCredentials();
    if (!credentials || !session.pastWelcome.get()) return 0;
    const fetched = await fetchAllPages(state.get().cursor ?? 0);
    // The response is stale if a sign-in, a sign-out or a wipe happened during the request.
    if (!fetched || getCredentials() !== credentials || !session.pastWelcome.get()) return 0;

    const { messages, cursor } = fetched;
    if (messages.length > 0) await thread.mergeMessages(messages);
    const { hasThread, lastReplyAt, unreadCount } = state.get();
    const newReplies = findNewReplies(messages, state.get());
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
    async updateOwner() {
      // Checked outside the queue, so that sending a message never waits for a slow fetch.
      if (hasOwnerChanged()) await enqueue(applyOwnerChange);
    },
    /** Resolves to the number of new replies. Makes no request without a token. */
    fetchNewMessages: () => enqueue(fetchNewMessages),
  };
}
