import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import type { ChatThread } from './thread';

/** The query runs the first read. The store then tracks delivery, which is not in SQLite alone. */
export function useChatMessages(thread: ChatThread) {
  const { isError, refetch } = useScreenQuery({
    queryKey: ['chatThread', thread.name],
    queryFn: () => thread.refresh().then(() => null),
  });
  const messages = useScreenStore(thread.store, (state) => state.messages);
  return { messages, isError, refetch };
}
