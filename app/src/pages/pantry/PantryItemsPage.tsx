import { foldText } from '@mesura/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LoadStatus } from '@/components/LoadStatus';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { PantryItem } from '@/db/schema/coach';
import { usePantryItems } from '@/features/pantry/hooks';
import { space } from '@/styles/tokens';
import { PantryCell } from './components/PantryCell';
import { PantryItemSheet } from './components/PantryItemSheet';

const sortByName = (items: PantryItem[]) =>
  items
    .map((item) => ({ item, sortKey: foldText(item.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);

export function PantryItemsPage() {
  const { t } = useTranslation('pantry');
  const query = usePantryItems();
  const [editor, setEditor] = useState<{ item?: PantryItem } | null>(null);
  const items = query.data;

  const header = (
    <PageHeader
      title={t('items.title')}
      subtitle={items && t('items.count', { count: items.length })}
      trailing={<IconButton icon={Plus} label={t('items.add')} onPress={() => setEditor({})} />}
    />
  );

  return (
    <Screen header={header} scroll={false}>
      {items ? (
        <Card padding={0} style={styles.card}>
          <FlatList
            data={sortByName(items)}
            renderItem={({ item }) => (
              <PantryCell item={item} onPress={() => setEditor({ item })} />
            )}
            ListEmptyComponent={
              <Text color="secondary" style={styles.emptyMessage}>
                {t('items.emptyMessage')}
              </Text>
            }
            initialNumToRender={18}
            windowSize={7}
            style={styles.list}
            contentContainerStyle={styles.rows}
          />
        </Card>
      ) : (
        <LoadStatus query={query} />
      )}
      {editor && <PantryItemSheet item={editor.item} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden', marginBottom: space.md },
  // Hides the first row's divider.
  list: { marginTop: -1 },
  rows: { paddingHorizontal: space.lg },
  emptyMessage: { paddingVertical: space.lg },
});
