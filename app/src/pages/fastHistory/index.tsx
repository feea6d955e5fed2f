import { keepPreviousData } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListGroupSlice } from '@/components/ListGroup';
import { LoadStatus } from '@/components/LoadStatus';
import { usePaging } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { EmptyFastHistory } from '@/features/fasting/components/EmptyFastHistory';
import { useScreenQuery } from '@/hooks/screenVisibility';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { FastRow } from './components/FastRow';
import { MonthHeader } from './components/MonthHeader';
import { groupByMonth } from './groupByMonth';

export function FastHistoryPage({ navigation }: PageProps<'FastHistory'>) {
  const { t } = useTranslation('fasting');
  const { fasting } = useRuntime();
  const { queryLimit, showNextPage } = usePaging();
  const query = useScreenQuery({
    queryKey: ['fasts', 'history', queryLimit],
    async queryFn() {
      const fasts = await fasting.history(queryLimit);
      return { fasts, hasMore: fasts.length === queryLimit };
    },
    placeholderData: keepPreviousData,
  });
  const { data } = query;
  const months = useMemo(() => (data ? groupByMonth(data.fasts, data.hasMore) : []), [data]);

  const addButton = (
    <IconButton
      icon={Plus}
      label={t('history.add')}
      onPress={() => navigation.navigate('EditFast')}
    />
  );
  return (
    <Screen
      gap={0}
      header={<PageHeader title={t('history.pageTitle')} trailing={addButton} />}
      renderList={(listProps) => (
        <SectionList
          {...listProps}
          sections={months}
          renderSectionHeader={({ section }) => (
            <MonthHeader day={section.firstDay} totals={section.totals} />
          )}
          renderItem={({ item, index, section }) => (
            <ListGroupSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
              <FastRow fast={item} />
            </ListGroupSlice>
          )}
          ListEmptyComponent={data ? <EmptyFastHistory /> : <LoadStatus query={query} />}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          windowSize={7}
          onEndReached={data?.hasMore ? showNextPage : undefined}
        />
      )}
    />
  );
}
