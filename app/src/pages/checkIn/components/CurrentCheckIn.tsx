import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadStatus } from '@/components/LoadStatus';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { formatWeek } from '@/features/checkIn/formatWeek';
import { useCurrentCheckIn } from '@/features/checkIn/hooks';
import { useSuggestionSource } from '@/features/checkIn/useSuggestionSource';
import { GoalReachedCard } from '@/features/profile/components/GoalReachedCard';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { FocusCard } from './FocusCard';
import { FocusRequest } from './FocusRequest';
import { LowIntakeDays } from './LowIntakeDays';
import { MissingSamplesCard } from './MissingSamplesCard';
import { ReportCards } from './ReportCards';
import { SafetyAdvice } from './SafetyAdvice';
import { TargetOutcome } from './TargetOutcome';
import { TargetProposal } from './TargetProposal';

export function CurrentCheckIn() {
  const { t } = useTranslation(['checkIn', 'common']);
  const navigation = useNavigator();
  const format = useFormat();
  const { saveCurrent, seenId } = useRuntime().checkIn;
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const suggestionSource = useSuggestionSource();
  const query = useCurrentCheckIn();
  const checkIn = query.data;
  const checkInId = checkIn?.id;

  useEffect(() => {
    if (!checkInId) return;
    void seenId.set(checkInId);
    void saveCurrent();
  }, [checkInId, saveCurrent, seenId]);

  function renderContent() {
    if (!isPro) {
      const action = { label: t('unlock'), onPress: () => openPaywall('weeklyReview') };
      return <EmptyState icon={Lock} title={t('common:failures.proRequired')} action={action} />;
    }
    if (!checkIn) return <LoadStatus query={query} />;
    const { report, focusKey, focusText } = checkIn;
    return (
      <>
        <SafetyAdvice report={report} />
        <GoalReachedCard />
        {!report.suggestion.isReady && (
          <MissingSamplesCard missingCounts={report.suggestion.missingCounts} />
        )}
        <ReportCards report={report} />
        {focusKey !== null && (
          <FocusCard text={focusText} placeholder={<FocusRequest focusKey={focusKey} />} />
        )}
        <LowIntakeDays days={report.days} />
        <SourcesLink topic="weight" />
      </>
    );
  }

  function renderFooter() {
    const suggestion = checkIn?.report.suggestion;
    if (!isPro || !checkIn || !suggestion?.isReady || suggestionSource === 'goalChange')
      return null;
    const Footer = suggestionSource === 'checkIn' ? TargetProposal : TargetOutcome;
    return <Footer checkIn={checkIn} suggestion={suggestion} />;
  }

  const header = (
    <PageHeader
      title={t('title')}
      subtitle={checkIn && formatWeek(format, checkIn.report.week)}
      trailing={
        <IconButton
          icon={History}
          label={t('history.title')}
          onPress={() => navigation.navigate('CheckInHistory')}
        />
      }
    />
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      {renderContent()}
    </Screen>
  );
}
