import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { LoadStatus } from '@/components/LoadStatus';
import { PreviewCard } from '@/components/PreviewCard';
import { EmptyFastHistory } from '@/features/fasting/components/EmptyFastHistory';
import { FastRow } from '@/features/fasting/components/FastRow';
import { useLoaded } from '@/hooks/useLoaded';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

const ROW_COUNT = 3;

export function RecentFasts() {
  const { t } = useTranslation('fasting');
  const { fasting } = useRuntime();
  const navigation = useNavigator();
  const loadFasts = useCallback(() => fasting.history(ROW_COUNT), [fasting]);
  const { data: fasts, failed, reload } = useLoaded(loadFasts, ['fastChanged']);

  if (!fasts) return <LoadStatus failed={failed} onRetry={reload} />;
  if (fasts.length === 0)
    return (
      <Card padding={0}>
        <EmptyFastHistory />
      </Card>
    );
  return (
    <PreviewCard title={t('history.title')} onSeeAll={() => navigation.navigate('FastHistory')}>
      {fasts.map((fast) => (
        <FastRow key={fast.id} fast={fast} />
      ))}
    </PreviewCard>
  );
}
