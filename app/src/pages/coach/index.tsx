import { MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { dayOf } from '@mesura/core/days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { MessageInput } from '@/features/chat/components/MessageInput';
import { MessageList } from '@/features/chat/components/MessageList';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { ReportButton } from '@/features/coach/components/ReportButton';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useIsLargeText, useIsShortWindow } from '@/hooks/useDisplaySize';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useOnline, useRuntime, useTimeZone, useToday } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { AllowanceChip } from './components/AllowanceChip';
import { DailyBrief } from './components/DailyBrief';
import { MessageHelp } from './components/MessageHelp';
import { ReplyExtras } from './components/ReplyExtras';
import { SuggestionChips } from './components/SuggestionChips';
import { SummaryButton } from './components/SummaryButton';
import { TypingIndicator } from './components/TypingIndicator';
import { useCoachChat } from './hooks/useCoachChat';

export function CoachPage() {
  const { t } = useTranslation(['coach', 'common']);
  const { thread } = useRuntime().coach;
  const chat = useCoachChat();
  const { isShowingAdvice } = chat;
  const isOnline = useOnline();
  const isKeyboardOpen = useKeyboardOpen();
  const newestMessage = useScreenStore(thread.store, (state) => state.messages?.[0]);
  const timeZone = useTimeZone();
  const today = useToday();
  const isMealOffered =
    newestMessage?.card?.type === 'meal' &&
    newestMessage.loggedEntryId === null &&
    dayOf(newestMessage.createdAt, timeZone) === today;
  const isShortWindow = useIsShortWindow();
  const hasBanner = !isOnline || chat.errorMessage !== null;
  const isLargeText = useIsLargeText();
  const hasTallContent = hasBanner || isLargeText || isMealOffered;
  const hasSpaceForBrief = !isKeyboardOpen && !(isShortWindow && hasTallContent);
  const isBriefVisible = !isShowingAdvice && hasSpaceForBrief;

  const sourcesLink = isKeyboardOpen ? null : <SourcesLink topic="coach" />;
  const header = (
    <>
      <TabHeader
        title={t('title')}
        subtitle={t('subtitle')}
        trailing={
          <View style={styles.headerActions}>
            <SummaryButton canOfferUpgrade={!isShowingAdvice} />
            <AllowanceChip canOfferUpgrade={!isShowingAdvice} />
          </View>
        }
      />
      {isBriefVisible && <DailyBrief />}
      {!isOnline && <Banner icon={WifiOff} message={t('common:failures.offline')} />}
      {isOnline && chat.errorMessage !== null && <Banner message={chat.errorMessage} />}
    </>
  );
  const footer = (
    <View style={styles.footer}>
      {chat.isDraftBlocked && <GetHelpLink />}
      {!isKeyboardOpen && !isShowingAdvice && !isMealOffered && chat.draft === '' && (
        <SuggestionChips
          disabled={chat.isBusy}
          canWrap={!newestMessage}
          onSelect={chat.sendSuggestion}
        />
      )}
      <MessageInput
        placeholder={t('placeholder')}
        value={chat.draft}
        maxLength={MESSAGE_MAX_LENGTH}
        disabled={chat.isBusy}
        onChangeText={chat.setDraft}
        onSend={chat.sendDraft}
      />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      plainFooter
      scroll={false}
      contentStyle={styles.content}
    >
      <MessageList
        thread={thread}
        emptyState={
          <EmptyState
            icon={isShortWindow ? undefined : MessageCircle}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <SourcesLink topic="coach" />
          </EmptyState>
        }
        footer={newestMessage?.status === 'sending' ? <TypingIndicator /> : sourcesLink}
        renderAction={({ role, text }) => role === 'assistant' && <ReportButton replyText={text} />}
        renderBelowMessage={(message) => (
          <>
            <MessageHelp message={message} />
            {(message.card ?? message.conflicts) && <ReplyExtras message={message} />}
          </>
        )}
        onRetry={chat.retryMessage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '60%' },
  content: { paddingHorizontal: 0 },
  footer: { gap: space.xs, marginTop: -space.sm, marginBottom: space.sm },
});
