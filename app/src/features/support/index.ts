import { sendSupportMessage } from '@mesura/core/contract/support';
import { AppState } from 'react-native';
import type { ChatMessage } from '@/db/schema/chat';
import { logError } from '@/errors/logError';
import { createChatThread } from '@/features/chat/thread';
import type { createReminders } from '@/features/reminders';
import type { Foundation } from '@/runtime/foundation';
import { openEventStream } from './eventStream';
import { createSupportSync } from './sync';

const isInForeground = () => AppState.currentState !== 'background';

export function createSupport(
  deps: Foundation & { reminders: ReturnType<typeof createReminders> },
) {
  const { api, events, i18n, network, reminders, session } = deps;
  const { apiUrl, push } = deps.services;
  const thread = createChatThread(deps, 'support', async ({ id, text, errorLog }) => {
    const result = await api.call(sendSupportMessage, {
      id,
      text,
      errorLog: errorLog ?? undefined,
    });
    return result.ok ? { ok: true, value: null } : result;
  });
  const sync = createSupportSync(deps, thread);
  let isThreadVisible = false;
  let stream: { token: string; close: () => void } | undefined;

  async function markRepliesRead() {
    if (sync.state.get().unreadCount === 0) return;
    await sync.updateState({ unreadCount: 0 });
    await reminders.cancelSupportNotification();
  }

  async function fetchReplies() {
    const newReplyCount = await sync.fetchNewMessages();
    if (isThreadVisible && isInForeground()) {
      await markRepliesRead();
    } else if (newReplyCount > 0) {
      // The reply's text is omitted, because a notification is visible on the lock screen.
      await reminders.notifySupportReply({
        title: i18n.t('support:notification.title'),
        body: i18n.t('support:notification.body'),
      });
    }
  }

  /** An account is fetched once even without a local thread, since another phone may have one. */
  async function checkForReplies() {
    const { hasThread, cursor } = sync.state.get();
    const isSignedIn = !!session.store.getState().credentials?.account;
    if (hasThread || (isSignedIn && cursor === null)) await fetchReplies();
  }

  async function handleAccountChange() {
    await sync.updateOwner();
    await checkForReplies();
  }

  /** An import may have replaced the local messages, so the whole thread is fetched again. */
  async function handleReload() {
    if (sync.state.get().cursor !== null) await sync.updateState({ cursor: null });
    await checkForReplies();
  }

  function closeStream() {
    stream?.close();
    stream = undefined;
  }

  function updateStream() {
    const isNeeded = sync.state.get().hasThread && network.isOnline() && isInForeground();
    const token = isNeeded ? session.store.getState().credentials?.token : undefined;
    if (token === stream?.token) return;
    closeStream();
    if (!token) return;
    const close = openEventStream(apiUrl, token, () => push.receive({ topic: 'support' }));
    stream = { token, close };
  }

  async function sendMessage(message: Pick<ChatMessage, 'text' | 'errorLog'> & { id?: string }) {
    await sync.updateOwner();
    // Set before the request: the server may store the message even if the response is lost.
    await sync.updateState({ hasThread: true });
    return thread.sendMessage(message);
  }

  return {
    thread,
    syncState: sync.state,
    /** Stores the message and sends it. After a failure it stays in the thread, marked failed. */
    send: (text: string, errorLog: string | null = null) =>
      sendMessage({ text: text.trim(), errorLog }),
    retryMessage: (message: ChatMessage) => sendMessage(message),

    /** While the thread is visible, replies are marked read and raise no notification. */
    async setThreadVisible(isVisible: boolean) {
      isThreadVisible = isVisible;
      if (!isVisible) return;
      await markRepliesRead();
      await fetchReplies();
    },

    start() {
      const appStateSubscription = AppState.addEventListener('change', updateStream);
      const cleanups = [
        closeStream,
        () => appStateSubscription.remove(),
        sync.state.subscribe(updateStream),
        session.store.subscribe(updateStream),
        network.store.subscribe(updateStream),
        session.pastWelcome.subscribe(
          () => void sync.updateOwner().catch((error) => logError('support.updateOwner', error)),
        ),
        push.onMessage(
          () => void fetchReplies().catch((error) => logError('support.fetchReplies', error)),
        ),
        events.on(
          ['foreground', 'online'],
          () => void checkForReplies().catch((error) => logError('support.checkForReplies', error)),
        ),
        events.on(
          ['accountChanged'],
          () =>
            void handleAccountChange().catch((error) =>
              logError('support.handleAccountChange', error),
            ),
        ),
        events.on(
          ['reloaded'],
          () => void handleReload().catch((error) => logError('support.handleReload', error)),
        ),
      ];
      updateStream();
      checkForReplies().catch((error) => logError('support.checkForReplies', error));
      return () => cleanups.forEach((cleanup) => cleanup());
    },
    runInBackground: checkForReplies,
  };
}
