import { addDays, type Day } from '@mesura/core/days';
import { portionOfEntry, type Placement } from '@mesura/core/diary/entry';
import { getLastEntryDay } from '@mesura/core/diary/entryDates';
import type { DiaryRow } from '@mesura/core/diary/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { PlacementFields } from '@/features/diary/components/PlacementFields';
import type { TransferTarget } from '@/features/diary/transfers';
import { usePlacementText } from '@/features/diary/usePlacementText';
import { SaveRecipeButton } from '@/features/foods/components/SaveRecipeButton';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';

const TRANSFER_MODES = ['copy', 'move'] as const;

export interface TransferSelection {
  /** Without a slot, `rows` are the whole day. */
  source: TransferTarget;
  rows: DiaryRow[];
}

/** Copies or moves a meal or a day. A meal can also be saved as a recipe. */
export function TransferSheet({
  source,
  rows,
  onClose,
}: TransferSelection & { onClose: () => void }) {
  const { t } = useTranslation(['today', 'addFood']);
  const { diary } = useRuntime();
  const format = useFormat();
  const formatPlacement = usePlacementText();
  const today = useToday();
  const [mode, setMode] = useState<(typeof TRANSFER_MODES)[number]>('copy');
  const [slot, setSlot] = useState(source.slot);
  const [pickedDate, setPickedDate] = useState<Day>();
  const entries = rows.flatMap((row) => row.entries);
  const isMove = mode === 'move';
  const otherDate = source.date === today ? addDays(today, 1) : today;
  // Moving a meal usually corrects its slot, so the date must not change unless it is picked.
  const defaultDate = isMove && slot ? source.date : otherDate;
  const target = { date: pickedDate ?? defaultDate, slot };
  const formatTarget = ({ date, slot: targetSlot }: TransferTarget) =>
    targetSlot ? formatPlacement({ date, slot: targetSlot }) : format.day(date, 'full');

  function changePlacement(placement: Placement) {
    setSlot(placement.slot);
    if (placement.date !== target.date) setPickedDate(placement.date);
  }

  const transfer = useAction(async () => {
    const transferEntries = isMove ? diary.moveEntries : diary.copyEntries;
    const { undo } = await transferEntries(entries, target);
    showToast({
      message: t(isMove ? 'moved' : 'copied', { placement: formatTarget(target) }),
      undo,
    });
    onClose();
  });

  const footer = (
    <>
      <Button
        label={t(`transfer.${mode}.${source.slot ? 'meal' : 'day'}`)}
        disabled={isMove && target.date === source.date && target.slot === source.slot}
        busy={transfer.busy}
        onPress={transfer.run}
      />
      {source.slot && (
        <SaveRecipeButton
          name={rows.length === 1 ? rows[0]?.name : undefined}
          ingredients={entries.map(portionOfEntry)}
          onOpen={onClose}
        />
      )}
    </>
  );

  return (
    <Sheet title={formatTarget(source)} footer={footer} onClose={onClose}>
      <Segmented
        label={t('transfer.mode')}
        options={TRANSFER_MODES.map((value) => ({ value, label: t(`transfer.${value}.label`) }))}
        value={mode}
        onChange={setMode}
      />
      {target.slot ? (
        <PlacementFields
          value={{ date: target.date, slot: target.slot }}
          onChange={changePlacement}
        />
      ) : (
        <DayField
          label={t('addFood:placement.date')}
          value={target.date}
          max={getLastEntryDay(today)}
          onChange={setPickedDate}
        />
      )}
    </Sheet>
  );
}
