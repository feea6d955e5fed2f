import { slots } from '@mesura/core/nutrition';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { useDraftIds } from '@/features/scan/drafts/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { OtherDayDrafts } from './Drafts';
import { EmptyDay } from './EmptyDay';
import { SlotSection } from './SlotSection';

export function DayMeals() {
  const { day, rows, isBlank } = useScreenStore(useRuntime().diary.store);
  const draftIds = useDraftIds(({ placement }) => placement.date === day);
  return (
    <>
      <OtherDayDrafts date={day} />
      {rows.length === 0 && draftIds.length === 0 ? (
        <EmptyDay day={day} isFirstUse={isBlank} />
      ) : (
        <Card padding={2} style={styles.card}>
          {slots.map((slot, index) => (
            <Fragment key={slot}>
              {index > 0 && <Divider />}
              <SlotSection date={day} slot={slot} rows={rows.filter((row) => row.slot === slot)} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14 } });
