import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** Without the card, for rows inside a sheet or another card. */
  plain?: boolean;
  children: ReactNode;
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
      {!!title && (
        <Text
          role="heading"
          variant="secondary"
          weight="semibold"
          color="secondary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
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

const styles = StyleSheet.create({
  title: { marginTop: 4, marginHorizontal: 2 },
  card: { paddingHorizontal: 14 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
