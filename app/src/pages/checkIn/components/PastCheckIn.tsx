import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import type { CheckIn } from '@/db/schema/checkIns';
import { formatWeek } from '@/features/checkIn/formatWeek';
import { useNeedsGoalChange } from '@/features/checkIn/useNeedsGoalChange';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useFormat } from '@/hooks/useFormat';
import { FocusCard } from './FocusCard';
import { ReportCards } from './ReportCards';
import { TargetOutcome } from './TargetOutcome';

export function PastCheckIn({ checkIn }: { checkIn: CheckIn }) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const { report, focusText } = checkIn;
  const { suggestion } = report;
  const isWithheld = useNeedsGoalChange(report) && !checkIn.decision;
  return (
    <Screen
      header={<PageHeader title={t('title')} subtitle={formatWeek(format, report.week)} />}
      footer={
        suggestion.isReady &&
        !isWithheld && <TargetOutcome checkIn={checkIn} suggestion={suggestion} />
      }
    >
      <ReportCards report={report} />
      {focusText !== null && <FocusCard text={focusText} />}
      <SourcesLink topic="weight" />
    </Screen>
  );
}
