import type { Day } from '@mesura/core/days';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/styles/tokens';
import { Card } from './Card';
import { LoadStatus } from './LoadStatus';
import { Text } from './Text';

const PAGE_SIZE = 50;

export function usePaging() {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return {
    rowCount,
    /** The extra row shows whether another page exists, and is the last visible row's `nextRow`. */
    queryLimit: rowCount + 1,
    showNextPage: () => setRowCount(rowCount + PAGE_SIZE),
  };
}

interface PagedListProps<Row> {
  paging: ReturnType<typeof usePaging>;
  /** The first `paging.queryLimit` rows, sorted by day. */
  query: UseQueryResult<Row[]>;
  getDay: (row: Row) => Day;
  renderRow: (row: Row, nextRow?: Row) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualised card of ListRows under month headings. It loads another page near its end. */
export function PagedList<Row extends { id: string }>({
  paging: { rowCount, showNextPage },
  query,
  getDay,
  renderRow,
  emptyState,
}: PagedListProps<Row>) {
  const format = useFormat();
  const rows = query.data;
  if (!rows) return <LoadStatus query={query} />;

  const formatMonth = (row?: Row) => row && format.day(getDay(row), 'monthLong');

  return (
    <Card padding={0} style={styles.card}>
      <FlatList
        data={rows.slice(0, rowCount)}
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
        onEndReached={rows.length > rowCount ? showNextPage : undefined}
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
