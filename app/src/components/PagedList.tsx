import type { Day } from '@mesura/core/days';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useLoaded } from '@/hooks/useLoaded';
import { space } from '@/styles/tokens';
import { Card } from './Card';
import { LoadStatus } from './LoadStatus';
import { Text } from './Text';

const PAGE_SIZE = 50;

interface PagedListProps<Row> {
  /** Returns the first `limit` rows, sorted by day. Must be referentially stable. */
  loadRows: (limit: number) => Promise<Row[]>;
  reloadOn: Parameters<typeof useLoaded>[1];
  getDay: (row: Row) => Day;
  renderRow: (row: Row, nextRow?: Row) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualised card of ListRows under month headings. It loads another page near its end. */
export function PagedList<Row extends { id: string }>({
  loadRows,
  reloadOn,
  getDay,
  renderRow,
  emptyState,
}: PagedListProps<Row>) {
  const format = useFormat();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The extra row shows whether another page exists, and is the `nextRow` of the last visible one.
  const loadPages = useCallback(() => loadRows(limit + 1), [limit, loadRows]);
  const { data: rows, failed, reload } = useLoaded(loadPages, reloadOn);
  if (!rows) return <LoadStatus failed={failed} onRetry={reload} />;

  const formatMonth = (row?: Row) => row && format.day(getDay(row), 'monthLong');

  return (
    <Card padding={0} style={styles.card}>
      <FlatList
        data={rows.slice(0, limit)}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <View>
            {formatMonth(item) !== formatMonth(rows[index - 1]) && (
              <Text role="heading" weight="bold" style={styles.month}>
                {formatMonth(item)}
              </Text>
            )}
            {renderRow(item, rows[index + 1])}
          </View>
        )}
        ListEmptyComponent={emptyState}
        initialNumToRender={16}
        windowSize={7}
        onEndReached={rows.length > limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
        contentContainerStyle={styles.rows}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden', marginBottom: space.md },
  rows: { paddingHorizontal: space.lg },
  month: { paddingTop: space.lg, paddingBottom: space.sm },
});
