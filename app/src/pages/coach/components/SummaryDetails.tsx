import { MAX_TURN_COUNT } from '@mesura/core/coach/limits';
import type { CoachSummary } from '@mesura/core/coach/summary';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useRecentDays } from '@/features/coach/hooks';
import { useIsPro } from '@/features/subscription/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useSummaryText } from '../hooks/useSummaryText';

function RecentDayList() {
  const { t } = useTranslation('coach');
  const format = useFormat();
  const { formatDay } = useSummaryText();
  const { data: recentDays = [] } = useRecentDays();
  return (
    <ListGroup plain title={t('summary.recentDays')}>
      {[...recentDays].reverse().map((day) => (
        <ListRow key={day.date} title={format.relativeDay(day.date)} subtitle={formatDay(day)} />
      ))}
    </ListGroup>
  );
}

export function SummaryDetails({ summary }: { summary: CoachSummary }) {
  const { t } = useTranslation('coach');
  const isPro = useIsPro();
  const fields = useSummaryText().formatFields(summary);
  return (
    <>
      <Text variant="secondary" color="secondary">
        {t('summary.intro', { turnCount: MAX_TURN_COUNT })}
      </Text>
      <ListGroup plain>
        {(Object.keys(fields) as (keyof CoachSummary)[]).map((fieldName) => (
          <ListRow key={fieldName} title={t(`summary.${fieldName}`)} subtitle={fields[fieldName]} />
        ))}
      </ListGroup>
      {isPro && <RecentDayList />}
    </>
  );
}
