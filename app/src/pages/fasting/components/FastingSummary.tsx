import { lastDays } from '@mesura/core/progress/period';
import { keepPreviousData } from '@tanstack/react-query';
import { Card } from '@/components/Card';
import { LoadStatus } from '@/components/LoadStatus';
import { EmptyFastHistory } from '@/features/fasting/components/EmptyFastHistory';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime, useToday } from '@/runtime/context';
import { RecentDaysCard } from './RecentDaysCard';
import { StatTiles } from './StatTiles';

const CHART_DAY_COUNT = 14;

export function FastingSummary() {
  const { fasting } = useRuntime();
  const today = useToday();
  const query = useScreenQuery({
    queryKey: ['fasts', 'summary', today],
    queryFn: () =>
      Promise.all([fasting.readDays(lastDays(CHART_DAY_COUNT, today)), fasting.readStats()]),
    placeholderData: keepPreviousData,
  });
  if (!query.data) return <LoadStatus query={query} />;

  const [days, stats] = query.data;
  if (!stats) {
    return (
      <Card padding={0}>
        <EmptyFastHistory />
      </Card>
    );
  }
  return (
    <>
      <RecentDaysCard days={days} />
      <StatTiles stats={stats} />
    </>
  );
}
