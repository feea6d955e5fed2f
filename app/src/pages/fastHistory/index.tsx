import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { PagedList, usePaging } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { EmptyFastHistory } from '@/features/fasting/components/EmptyFastHistory';
import { FastRow, getEndDay } from '@/features/fasting/components/FastRow';
import { useFastHistory } from '@/features/fasting/hooks';
import type { PageProps } from '@/navigation/params';

export function FastHistoryPage({ navigation }: PageProps<'FastHistory'>) {
  const { t } = useTranslation('fasting');
  const paging = usePaging();
  const query = useFastHistory(paging.queryLimit);
  const addButton = (
    <IconButton
      icon={Plus}
      label={t('history.add')}
      onPress={() => navigation.navigate('EditFast')}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<PageHeader title={t('history.pageTitle')} trailing={addButton} />}
    >
      <PagedList
        paging={paging}
        query={query}
        getDay={getEndDay}
        renderRow={(fast) => <FastRow fast={fast} dayStyle="mediumWithoutYear" />}
        emptyState={<EmptyFastHistory />}
      />
    </Screen>
  );
}
