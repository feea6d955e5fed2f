import { slots, type Slot } from '@mesura/core/nutrition';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { usePreviousDayEntries } from '@/features/diary/hooks';
import { useDraftIds } from '@/features/scan/drafts/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { OtherDayDrafts } from './Drafts';
import { EmptyDayHeader } from './EmptyDayHeader';
import { EmptyDiary } from './EmptyDiary';
import { SlotSection } from './SlotSection';
import { TransferSheet, type TransferSelection } from './TransferSheet';

export function DayMeals() {
  const { t } = useTranslation('today');
  const { day, rows, isBlank } = useScreenStore(useRuntime().diary.store);
  const draftIds = useDraftIds(({ placement }) => placement.date === day);
  const { data: previousEntries = [] } = usePreviousDayEntries(day);
  // A snapshot, because `day` and `rows` change at midnight while the sheet may be open.
  const [transfer, setTransfer] = useState<TransferSelection>();
  const isEmpty = rows.length === 0 && draftIds.length === 0;

  function renderSlot(slot: Slot) {
    const slotRows = rows.filter((row) => row.slot === slot);
    return (
      <SlotSection
        key={slot}
        date={day}
        slot={slot}
        rows={slotRows}
        previousEntries={previousEntries.filter((entry) => entry.slot === slot)}
        onOpenOptions={() => setTransfer({ source: { date: day, slot }, rows: slotRows })}
      />
    );
  }

  return (
    <>
      <OtherDayDrafts date={day} />
      {isEmpty && isBlank ? (
        <EmptyDiary day={day} />
      ) : (
        <Card padding={space.xs} style={styles.card}>
          {isEmpty && <EmptyDayHeader day={day} />}
          {slots.map(renderSlot)}
        </Card>
      )}
      {rows.length > 0 && (
        <Button
          label={t('transfer.dayOptions')}
          icon={Copy}
          variant="text"
          size="small"
          onPress={() => setTransfer({ source: { date: day }, rows })}
        />
      )}
      {transfer && <TransferSheet {...transfer} onClose={() => setTransfer(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14 } });
