import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { LoadStatus } from '@/components/LoadStatus';
import { PreviewCard } from '@/components/PreviewCard';
import { EmptyFastHistory } from '@/features/fasting/components/EmptyFastHistory';
import { FastRow } from '@/features/fasting/components/FastRow';
import { useFastHistory } from '@/features/fasting/hooks';
import { useNavigator } from '@/navigation/useNavigator';

const ROW_COUNT = 3;

export function RecentFasts() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const query = useFastHistory(ROW_COUNT);
  const fasts = query.data;

  if (!fasts) return <LoadStatus query={query} />;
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
