import type { CheckInReport } from '@mesura/core/checkIn/report';
import { needsConfirmation } from '@mesura/core/progress/intake';
import { capitalise } from '@mesura/core/text';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { CompleteDayRow } from '@/features/diary/components/CompleteDayRow';
import { LowIntakeNote } from '@/features/diary/components/LowIntakeNote';
import { useFormat } from '@/hooks/useFormat';

/** Lists the week's days under half of their target, for the user to confirm. */
export function LowIntakeDays({ days }: Pick<CheckInReport, 'days'>) {
  const { t } = useTranslation('checkIn');
  const format = useFormat();
  const lowDays = days.filter(needsConfirmation);
  if (lowDays.length === 0) return null;

  return (
    <>
      <ListGroup title={t('intake.confirmTitle')}>
        {lowDays.map(({ date, kcal, isComplete = false }) => (
          <CompleteDayRow
            key={date}
            date={date}
            isComplete={isComplete}
            title={`${capitalise(format.day(date, 'medium'))} · ${format.kcal(kcal)}`}
          />
        ))}
      </ListGroup>
      <LowIntakeNote days={lowDays} />
    </>
  );
}
