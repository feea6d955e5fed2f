import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { LoadStatus } from '@/components/LoadStatus';
import { PreviewCard } from '@/components/PreviewCard';
import { WeightRow } from '@/features/weight/components/WeightRow';
import { useWeightEntries } from '@/features/weight/hooks';
import { useNavigator } from '@/navigation/useNavigator';

const ROW_COUNT = 3;

export const RecentWeights = memo(function RecentWeights() {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigator();
  // The extra entry provides the change shown in the last row.
  const query = useWeightEntries(ROW_COUNT + 1);
  const entries = query.data;

  if (!entries) return <LoadStatus query={query} />;
  if (entries.length === 0) return null;
  return (
    <PreviewCard
      title={t('entries.title')}
      action={{ label: t('common:seeAll'), onPress: () => navigation.navigate('WeightEntries') }}
    >
      <ListGroup plain>
        {entries.slice(0, ROW_COUNT).map((entry, index) => (
          <WeightRow key={entry.id} entry={entry} previousEntry={entries[index + 1]} />
        ))}
      </ListGroup>
    </PreviewCard>
  );
});
