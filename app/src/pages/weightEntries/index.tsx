import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { PagedList, usePaging } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { WeightRow } from '@/features/weight/components/WeightRow';
import { useWeightEntries } from '@/features/weight/hooks';
import type { PageProps } from '@/navigation/params';
import { EmptyWeightEntries } from './components/EmptyWeightEntries';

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
