import type { DiaryRow } from '@mesura/core/diary/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { PlacementFields } from '@/features/diary/components/PlacementFields';
import { useLogFeedback } from '@/features/diary/hooks';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function RepeatSheet({ meal, onClose }: { meal: DiaryRow; onClose: () => void }) {
  const { t } = useTranslation('today');
  const { calendar, diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const [placement, setPlacement] = useState({ date: calendar.today(), slot: diary.slotNow() });
  const repeat = useAction(async () =>
    returnToToday(await diary.copyEntries(meal.entries, placement)),
  );

  return (
    <Sheet
      title={t('meal.repeatMeal')}
      onClose={onClose}
      footer={<Button label={t('meal.repeatMeal')} busy={repeat.busy} onPress={repeat.run} />}
    >
      <PlacementFields value={placement} onChange={setPlacement} />
    </Sheet>
  );
}
