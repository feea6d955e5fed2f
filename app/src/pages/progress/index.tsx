import { ranges, type ProgressRange } from '@mesura/core/progress/period';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { CheckInCard } from '@/features/checkIn/components/CheckInCard';
import { useSuggestionSource } from '@/features/checkIn/useSuggestionSource';
import { GoalReachedCard } from '@/features/profile/components/GoalReachedCard';
import { TargetOffer } from '@/features/profile/components/TargetOffer';
import { UnconfirmedReadingCard } from '@/features/weight/components/UnconfirmedReadingCard';
import { IntakeCard } from './components/IntakeCard';
import { PastCheckInsLink } from './components/PastCheckInsLink';
import { ProgressHeader } from './components/ProgressHeader';
import { RecentWeights } from './components/RecentWeights';
import { TrendCard } from './components/TrendCard';
import { WaterCard } from './components/WaterCard';
import { useProgress } from './hooks/useProgress';

export function ProgressPage() {
  const { t } = useTranslation('progress');
  const [range, setRange] = useState<ProgressRange>('30d');
  const query = useProgress(range);
  const progress = query.data;
  const suggestionSource = useSuggestionSource();
  const rangeOptions = ranges.map((value) => ({
    value,
    label: t(`ranges.${value}`),
    spoken: t(`rangesSpoken.${value}`),
  }));

  return (
    <Screen header={<ProgressHeader period={progress?.period} />}>
      <Segmented label={t('range')} options={rangeOptions} value={range} onChange={setRange} />
      {progress ? (
        <>
          <TrendCard progress={progress} />
          <UnconfirmedReadingCard />
          <GoalReachedCard />
          {suggestionSource === 'newWeight' && <TargetOffer />}
          <CheckInCard />
          <PastCheckInsLink />
          <IntakeCard progress={progress} />
          <WaterCard range={range} />
          <RecentWeights />
        </>
      ) : (
        <LoadStatus query={query} />
      )}
    </Screen>
  );
}
