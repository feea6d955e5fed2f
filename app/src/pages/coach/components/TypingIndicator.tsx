import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { ChatBubble } from '@/features/chat/components/ChatBubble';
import { layout } from '@/styles/layout';

export function TypingIndicator() {
  const { t } = useTranslation('coach');
  return (
    <ChatBubble>
      <View style={layout.row}>
        <Spinner size={16} label={t('typing')} />
        <Text aria-hidden variant="secondary" color="secondary" style={layout.shrink}>
          {t('typing')}
        </Text>
      </View>
    </ChatBubble>
  );
}
