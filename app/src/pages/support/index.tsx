import { SUPPORT_TEXT_MAX_LENGTH } from '@mesura/core/contract/support';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { MessageInput } from '@/features/chat/components/MessageInput';
import { MessageList } from '@/features/chat/components/MessageList';
import { useOnline, useRuntime } from '@/runtime/context';
import { AttachErrorLogChip } from './components/AttachErrorLogChip';
import { ReplyNotice } from './components/ReplyNotice';
import { ViewErrorLogButton } from './components/ViewErrorLogButton';
import { useSupportChat } from './hooks/useSupportChat';

export function SupportPage() {
  const { t } = useTranslation(['support', 'common']);
  const { thread } = useRuntime().support;
  const { draft, setDraft, attachedLog, setAttachedLog, sendDraft, retryMessage } =
    useSupportChat();
  const isOnline = useOnline();

  const header = (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      {!isOnline && <Banner icon={WifiOff} message={t('common:failures.offline')} />}
    </>
  );
  const input = (
    <>
      <AttachErrorLogChip attachedLog={attachedLog} onChange={setAttachedLog} />
      <MessageInput
        placeholder={t('placeholder')}
        value={draft}
        maxLength={SUPPORT_TEXT_MAX_LENGTH}
        onChangeText={setDraft}
        onSend={sendDraft}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={input}
      plainFooter
      scroll={false}
      contentStyle={{ paddingHorizontal: 0 }}
    >
      <MessageList
        thread={thread}
        showDeliveryStatus
        emptyState={
          <EmptyState icon={MessagesSquare} title={t('empty.title')} message={t('empty.message')} />
        }
        footer={<ReplyNotice />}
        renderAction={({ errorLog }) =>
          errorLog ? <ViewErrorLogButton errorLog={errorLog} /> : null
        }
        onRetry={retryMessage}
      />
    </Screen>
  );
}
