import { slots } from '@mesura/core/nutrition';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { EmptyDay } from './EmptyDay';
import { SlotSection } from './SlotSection';

export function DayMeals() {
  const { day, rows, isBlank } = useScreenStore(useRuntime().diary.store);
  if (rows.length === 0) return <EmptyDay day={day} isFirstUse={isBlank} />;
  return (
    <Card padding={2} style={styles.card}>
      {slots.map((slot, index) => (
        <Fragment key={slot}>
          {index > 0 && <Divider />}
          <SlotSection slot={slot} rows={rows.filter((row) => row.slot === slot)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14 } });
