import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { radius, space } from '@/styles/tokens';
import { Card, useCardStyles } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** Without the card, for rows inside a sheet or another card. */
  plain?: boolean;
  children: ReactNode;
}

export function GroupTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="secondary"
      weight="semibold"
      color="secondary"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

/** Each row draws the line above itself and the first line is clipped, so a row may render nothing. */
export function ListGroup({ title, plain, children }: ListGroupProps) {
  const rows = (
    <View style={styles.clip}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
  return (
    <View style={layout.stack}>
      {!!title && <GroupTitle title={title} />}
      {plain ? (
        rows
      ) : (
        <Card padding={0} style={styles.card}>
          {rows}
        </Card>
      )}
    </View>
  );
}

interface ListGroupSliceProps {
  title?: string;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a ListGroup, for a virtualised list. The first row must draw no line. */
export function ListGroupSlice({ title, isFirst, isLast, children }: ListGroupSliceProps) {
  const { card } = useCardStyles();
  return (
    <View style={[layout.stack, styles.slice, isLast && styles.lastSlice]}>
      {!!title && <GroupTitle title={title} />}
      <View style={[card, styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
        {children}
      </View>
    </View>
  );
}

/** Moves a card's corners and shadow outside its slice, so that adjacent slices show no seam. */
const SLICE_OVERFLOW = 2 * radius.card;

const styles = StyleSheet.create({
  title: { marginTop: 4, marginHorizontal: 2 },
  card: { paddingHorizontal: 14 },
  slice: { marginHorizontal: -space.gutter, paddingHorizontal: space.gutter, overflow: 'hidden' },
  lastSlice: { paddingBottom: space.sm },
  openTop: { marginTop: -SLICE_OVERFLOW, paddingTop: SLICE_OVERFLOW },
  openBottom: { marginBottom: -SLICE_OVERFLOW, paddingBottom: SLICE_OVERFLOW },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
