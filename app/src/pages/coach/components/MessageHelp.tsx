import { ADVICE } from '@mesura/core/coach/advice';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ChatMessage } from '@/db/schema/chat';
import { ChatBubble } from '@/features/chat/components/ChatBubble';
import { FormattedText } from '@/features/chat/components/FormattedText';
import { findMessageAdvice } from '@/features/coach/advice';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { useLanguage } from '@/hooks/useLanguage';
import { space } from '@/styles/tokens';

/**
 * The advice for an unanswered message is derived and not stored, so it also appears after the app
 * closed mid-request, and a retry does not duplicate it.
 */
export const MessageHelp = memo(function MessageHelp({ message }: { message: ChatMessage }) {
  const language = useLanguage();
  const topic = findMessageAdvice(message);
  const isUnanswered = message.status === 'failed';

  if (!topic) return isUnanswered && <GetHelpLink style={styles.link} />;
  return (
    <>
      {isUnanswered && (
        <ChatBubble>
          <FormattedText text={ADVICE[topic][language]} />
        </ChatBubble>
      )}
      <GetHelpLink variant="primary" icon={LifeBuoy} isCompact style={styles.button} />
    </>
  );
});

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginTop: -space.sm },
  button: { alignSelf: 'flex-start' },
});
