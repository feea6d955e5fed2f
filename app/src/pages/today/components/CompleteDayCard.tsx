import type { Day } from '@mesura/core/days';
import { totalOf } from '@mesura/core/nutrition';
import { needsConfirmation, type DayIntake } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { CompleteDayRow } from '@/features/diary/components/CompleteDayRow';
import { LowIntakeNote } from '@/features/diary/components/LowIntakeNote';
import { useDayTotals } from '@/features/diary/hooks';
import { targetsOn } from '@/features/profile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime, useToday } from '@/runtime/context';

function DayConfirmation({ date, intake }: { date: Day; intake: DayIntake }) {
  const { t } = useTranslation('today');
  const isComplete = useDayTotals(date, date).data?.[0]?.isComplete ?? false;
  return (
    <>
      <ListGroup>
        <CompleteDayRow date={date} isComplete={isComplete} title={t('completeDay.title')} />
      </ListGroup>
      <LowIntakeNote days={[{ ...intake, isComplete }]} />
    </>
  );
}

/** Renders only on a past day under half of its target. */
export function CompleteDayCard() {
  const { diary, profile } = useRuntime();
  const today = useToday();
  const date = useScreenStore(diary.store, ({ day }) => day);
  const pastDayKcal = useScreenStore(diary.store, ({ day, rows }) =>
    day < today ? totalOf(rows.map(({ total }) => total)).kcal : 0,
  );
  const targetKcal = useScreenStore(profile.store, ({ periods }) => targetsOn(periods, date)?.kcal);
  const intake = { kcal: pastDayKcal, targetKcal: targetKcal ?? 0 };
  return needsConfirmation(intake) ? <DayConfirmation date={date} intake={intake} /> : null;
}
