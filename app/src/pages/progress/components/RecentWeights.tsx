import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadStatus } from '@/components/LoadStatus';
import { PreviewCard } from '@/components/PreviewCard';
import { WeightRow } from '@/features/weight/components/WeightRow';
import { useLoaded } from '@/hooks/useLoaded';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

const ROW_COUNT = 3;

export const RecentWeights = memo(function RecentWeights() {
  const { t } = useTranslation('progress');
  const { weight } = useRuntime();
  const navigation = useNavigator();
  // The extra entry provides the change shown in the last row.
  const loadEntries = useCallback(() => weight.entries(ROW_COUNT + 1), [weight]);
  const { data: entries, failed, reload } = useLoaded(loadEntries, ['weightChanged']);

  if (!entries) return <LoadStatus failed={failed} onRetry={reload} />;
  if (entries.length === 0) return null;
  return (
    <PreviewCard title={t('entries.title')} onSeeAll={() => navigation.navigate('WeightEntries')}>
      {entries.slice(0, ROW_COUNT).map((entry, index) => (
        <WeightRow key={entry.id} entry={entry} previousEntry={entries[index + 1]} />
      ))}
    </PreviewCard>
  );
});
