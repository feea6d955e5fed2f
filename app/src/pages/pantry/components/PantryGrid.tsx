import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import type { PantryItem } from '@/db/schema/coach';
import { useNavigator } from '@/navigation/useNavigator';
import { PantryCell } from './PantryCell';

const MAX_CELL_COUNT = 8;
const MIN_TWO_COLUMN_WIDTH = 360;

/** The newest items, and a link to all of them. */
export function PantryGrid({
  items,
  onSelect,
}: {
  items: PantryItem[];
  onSelect: (item: PantryItem) => void;
}) {
  const { t } = useTranslation('pantry');
  const navigation = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '47%' : '100%';
  return (
    <>
      <View style={styles.grid}>
        {items.slice(-MAX_CELL_COUNT).map((item) => (
          <PantryCell key={item.id} item={item} width={cellWidth} onPress={() => onSelect(item)} />
        ))}
      </View>
      {items.length > MAX_CELL_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t('items.showAll', { total: items.length })}
          onPress={() => navigation.navigate('PantryItems')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
