import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ChatMessage } from '@/db/schema/chat';
import { useAction } from '@/hooks/useAction';
import { layout } from '@/styles/layout';
import { ChatBubble } from './ChatBubble';
import { FormattedText } from './FormattedText';

interface MessageRowProps {
  message: ChatMessage;
  /** Shows "Sending" or "Sent". A failure is always shown. */
  showStatus: boolean;
  action?: ReactNode;
  onRetry: (message: ChatMessage) => unknown;
}

export function MessageRow({ message, showStatus, action, onRetry }: MessageRowProps) {
  const { t } = useTranslation('chat');
  const retry = useAction(() => onRetry(message));
  const { role, status, text } = message;
  const isOwn = role === 'user';

  return (
    <View>
      <ChatBubble isOwn={isOwn} hasAvatar={role === 'team'} action={action}>
        {role === 'assistant' ? (
          <FormattedText text={text} />
        ) : (
          <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
            {text}
          </Text>
        )}
      </ChatBubble>
      {isOwn && (showStatus || status === 'failed') && (
        <View style={[layout.wrap, styles.status]}>
          <Text
            variant="caption"
            weight="medium"
            color={status === 'failed' ? 'danger' : 'secondary'}
          >
            {t(`status.${status}`)}
          </Text>
          {status === 'failed' && (
            <Button
              variant="text"
              size="small"
              icon={RotateCw}
              label={t('retry')}
              onPress={retry.run}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'flex-end', marginTop: 2 } });
