import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLoaded } from '@/hooks/useLoaded';
import { space } from '@/styles/tokens';
import { Card } from './Card';
import { LoadStatus } from './LoadStatus';

const PAGE_SIZE = 50;

interface PagedListProps<Row> {
  /** Returns the first `limit` rows. Must be referentially stable. */
  loadRows: (limit: number) => Promise<Row[]>;
  reloadOn: Parameters<typeof useLoaded>[1];
  renderRow: (row: Row, nextRow?: Row) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualised card of ListRows that loads another page when scrolled near its end. */
export function PagedList<Row extends { id: string }>({
  loadRows,
  reloadOn,
  renderRow,
  emptyState,
}: PagedListProps<Row>) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The extra row shows whether another page exists, and is the `nextRow` of the last visible one.
  const loadPages = useCallback(() => loadRows(limit + 1), [limit, loadRows]);
  const { data: rows, failed, reload } = useLoaded(loadPages, reloadOn);
  if (!rows) return <LoadStatus failed={failed} onRetry={reload} />;

  return (
    <Card padding={0} style={styles.card}>
      <FlatList
        data={rows.slice(0, limit)}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => renderRow(item, rows[index + 1])}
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
  // The negative margin clips the top border of the first row.
  rows: { marginTop: -1, paddingHorizontal: space.lg },
});
