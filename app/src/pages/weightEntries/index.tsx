import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList, usePaging } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { WeightRow } from '@/features/weight/components/WeightRow';
import { useWeightEntries } from '@/features/weight/hooks';
import type { PageProps } from '@/navigation/params';

function EmptyWeightEntries() {
  const { t } = useTranslation('progress');
  return (
    <EmptyState
      icon={Weight}
      tone="protein"
      title={t('entries.emptyTitle')}
      message={t('entries.emptyMessage')}
    />
  );
}

export function WeightEntriesPage({ navigation }: PageProps<'WeightEntries'>) {
  const { t } = useTranslation('progress');
  const paging = usePaging();
  const query = useWeightEntries(paging.queryLimit);
  const addButton = (
    <IconButton
      icon={Plus}
      label={t('addWeight')}
      onPress={() => navigation.navigate('AddWeight')}
    />
  );
  return (
    <Screen scroll={false} header={<PageHeader title={t('entries.title')} trailing={addButton} />}>
      <PagedList
        paging={paging}
        query={query}
        getDay={(entry) => entry.date}
        renderRow={(entry, previousEntry) => (
          <WeightRow entry={entry} previousEntry={previousEntry} dayStyle="mediumWithoutYear" />
        )}
        emptyState={<EmptyWeightEntries />}
      />
    </Screen>
  );
}
