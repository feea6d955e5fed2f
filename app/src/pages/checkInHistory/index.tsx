import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList, usePaging } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import type { CheckIn } from '@/db/schema/checkIns';
import { formatWeek } from '@/features/checkIn/formatWeek';
import { useStoredCheckIns } from '@/features/checkIn/hooks';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/params';

export function CheckInHistoryPage({ navigation }: PageProps<'CheckInHistory'>) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const paging = usePaging();
  const query = useStoredCheckIns(paging.queryLimit);

  function renderRow(checkIn: CheckIn) {
    const { week, averages, weight } = checkIn.report;
    return (
      <ListRow
        title={formatWeek(format, week)}
        subtitle={
          averages
            ? t('intake.average', { kcal: format.kcal(averages.eaten.kcal) })
            : t('intake.emptyTitle')
        }
        value={weight ? format.weight(weight.trendKg) : undefined}
        onPress={() => navigation.push('CheckIn', { pastCheckIn: checkIn })}
      />
    );
  }

  return (
    <Screen header={<PageHeader title={t('history.title')} />} scroll={false}>
      <PagedList
        paging={paging}
        query={query}
        getDay={({ report }) => report.week.to}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
