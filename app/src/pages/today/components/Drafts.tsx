import type { Placement } from '@mesura/core/diary/entry';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { DraftRow } from '@/features/scan/components/DraftRow';
import { useDraftIds } from '@/features/scan/drafts/hooks';
import { useToday } from '@/runtime/context';
import { space } from '@/styles/tokens';

/** While `date` is today, lists the drafts of other days, which would otherwise go unnoticed. */
export function OtherDayDrafts({ date }: Pick<Placement, 'date'>) {
  const isToday = date === useToday();
  const ids = useDraftIds(({ placement }) => isToday && placement.date !== date);
  if (ids.length === 0) return null;
  return (
    <Card padding={space.sm} style={styles.card}>
      {ids.map((id) => (
        <DraftRow key={id} id={id} showsPlacement />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
