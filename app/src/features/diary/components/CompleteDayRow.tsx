import type { Day } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

interface CompleteDayRowProps {
  date: Day;
  isComplete: boolean;
  title: string;
}

/** A switch that confirms a day under half of its target as fully logged. */
export function CompleteDayRow({ date, isComplete, title }: CompleteDayRowProps) {
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const saving = useAction((value: boolean) => diary.setDayComplete(date, value));
  return (
    <ListRow
      title={title}
      subtitle={t(isComplete ? 'completeDay.counted' : 'completeDay.excluded')}
      toggle={{ value: isComplete, onChange: saving.run }}
    />
  );
}
