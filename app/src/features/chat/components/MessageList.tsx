import { dayOf } from '@mesura/core/days';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { LoadError } from '@/components/LoadError';
import { Text } from '@/components/Text';
import type { ChatMessage } from '@/db/schema/chat';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ChatThread } from '../thread';
import { useChatMessages } from '../useChatMessages';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  thread: ChatThread;
  emptyState: ReactNode;
  /** Rendered below the newest message, such as a typing indicator. */
  footer?: ReactElement | null;
  /** Labels the newest message "Sending" or "Sent". */
  showDeliveryStatus?: boolean;
  renderAction?: (message: ChatMessage) => ReactNode;
  renderBelowMessage?: (message: ChatMessage) => ReactNode;
  onRetry: (message: ChatMessage) => unknown;
}

/** Loads and lists a thread. It scrolls, and has its own horizontal padding. */
export function MessageList({
  thread,
  emptyState,
  footer,
  showDeliveryStatus = false,
  renderAction,
  renderBelowMessage,
  onRetry,
}: MessageListProps) {
  const format = useFormat();
  const timeZone = useTimeZone();
  const { messages, isError, refetch } = useChatMessages(thread);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestId = messages?.[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  if (isError) {
    return (
      <View style={styles.content}>
        <LoadError onRetry={refetch} />
      </View>
    );
  }
  if (!messages) return null;
  if (messages.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.empty]}
      >
        <Card padding={space.sm}>{emptyState}</Card>
      </ScrollView>
    );
  }

  const getDay = (message?: ChatMessage) => message && dayOf(message.createdAt, timeZone);

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={messages}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      // An inverted list draws its header at the bottom.
      ListHeaderComponent={footer}
      onEndReached={thread.loadOlderMessages}
      renderItem={({ item, index }) => (
        <View style={layout.stack}>
          {getDay(item) !== getDay(messages[index + 1]) && (
            <Text variant="caption" color="secondary" align="center">
              {format.relativeDay(dayOf(item.createdAt, timeZone))}
            </Text>
          )}
          <MessageRow
            message={item}
            showStatus={showDeliveryStatus && index === 0}
            action={renderAction?.(item)}
            onRetry={onRetry}
          />
          {renderBelowMessage?.(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
