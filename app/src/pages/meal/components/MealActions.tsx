import type { Placement } from '@mesura/core/diary/entry';
import type { DiaryRow } from '@mesura/core/diary/rows';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { LimitedFontScale } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { PlacementFields } from '@/features/diary/components/PlacementFields';
import { useLogFeedback } from '@/features/diary/hooks';
import { usePlacementText } from '@/features/diary/usePlacementText';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

interface PlacementSheetProps {
  /** The title of the sheet and the label of its submit button. */
  label: string;
  initial: Placement;
  onSubmit: (placement: Placement) => Promise<void>;
  onClose: () => void;
}

function PlacementSheet({ label, initial, onSubmit, onClose }: PlacementSheetProps) {
  const [placement, setPlacement] = useState(initial);
  const submit = useAction(async () => {
    await onSubmit(placement);
    onClose();
  });
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={label} busy={submit.busy} onPress={submit.run} />}
    >
      <PlacementFields value={placement} onChange={setPlacement} />
    </Sheet>
  );
}

export function MealActions({ meal }: { meal: DiaryRow }) {
  const { t } = useTranslation('today');
  const { calendar, diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const formatPlacement = usePlacementText();
  const [openSheet, setOpenSheet] = useState<'move' | 'repeat' | null>(null);

  async function moveMeal(placement: Placement) {
    const { undo } = await diary.move(meal.id, placement);
    showToast({ message: t('moved', { placement: formatPlacement(placement) }), undo });
  }

  async function repeatMeal(placement: Placement) {
    await returnToToday(await diary.repeat(meal, placement));
  }

  return (
    <View style={layout.row}>
      <LimitedFontScale>
        <Button
          label={t('meal.move')}
          icon={CalendarDays}
          variant="tint"
          onPress={() => setOpenSheet('move')}
          style={layout.fill}
        />
        <Button
          label={t('meal.repeat')}
          icon={Repeat}
          onPress={() => setOpenSheet('repeat')}
          style={layout.fill}
        />
      </LimitedFontScale>
      {openSheet === 'move' && (
        <PlacementSheet
          label={t('meal.moveMeal')}
          initial={diary.getEntryPlacement(meal.entries[0])}
          onSubmit={moveMeal}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'repeat' && (
        <PlacementSheet
          label={t('meal.repeatMeal')}
          initial={{ date: calendar.today(), slot: diary.slotNow() }}
          onSubmit={repeatMeal}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
