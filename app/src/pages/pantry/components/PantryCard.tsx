import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LoadError } from '@/components/LoadError';
import { Text } from '@/components/Text';
import type { PantryItem } from '@/db/schema/coach';
import { usePantryItems } from '@/features/pantry/hooks';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { PantryGrid } from './PantryGrid';
import { PantryItemSheet } from './PantryItemSheet';
import { StapleChips } from './StapleChips';

/** Staples are suggested until the pantry has this many items. */
const STOCKED_ITEM_COUNT = 4;

export function PantryCard() {
  const { t } = useTranslation('pantry');
  const { data: items, isError, refetch } = usePantryItems();
  const [editor, setEditor] = useState<{ item?: PantryItem } | null>(null);

  if (isError) return <LoadError onRetry={refetch} />;
  if (!items) return null;

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          <Text role="heading" weight="semibold">
            {t(items.length > 0 ? 'items.title' : 'items.emptyTitle')}
          </Text>
          {items.length > 0 && (
            <Text variant="secondary" color="secondary">
              {t('items.count', { count: items.length })}
            </Text>
          )}
        </View>
        <IconButton
          icon={Plus}
          label={t('items.add')}
          variant="tint"
          size={32}
          style={styles.addButton}
          onPress={() => setEditor({})}
        />
      </View>
      {items.length === 0 && (
        <Text variant="secondary" color="secondary">
          {t('items.emptyMessage')}
        </Text>
      )}
      <PantryGrid items={items} onSelect={(item) => setEditor({ item })} />
      {items.length < STOCKED_ITEM_COUNT && <StapleChips items={items} />}
      {editor && <PantryItemSheet item={editor.item} onClose={() => setEditor(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: space.xs },
  // Aligns the 32-point circle, not its 44-point target, with the quantities.
  addButton: { marginRight: -6 },
});
