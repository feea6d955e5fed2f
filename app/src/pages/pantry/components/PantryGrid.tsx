import { chooseFoodPicture } from '@mesura/core/pictures/chooseFoodPicture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PantryItem } from '@/db/schema/coach';
import { useGuessedKind } from '@/features/foods/hooks';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';

const COLLAPSED_ITEM_COUNT = 8;
const MIN_TWO_COLUMN_WIDTH = 360;

function PantryCell({ item, onPress }: { item: PantryItem; onPress: () => void }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const picture = chooseFoodPicture(item.name, useGuessedKind(item.name) ?? 'packaged');
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '47%' : '100%';

  return (
    <Touchable style={[layout.row, styles.cell, { width: cellWidth }]} onPress={onPress}>
      <Picture name={picture} size={22} />
      <View style={[layout.wrap, layout.fill, styles.spaced]}>
        <Text numberOfLines={2} style={layout.shrink}>
          {item.name}
        </Text>
        {item.quantity !== null && (
          <Text variant="secondary" color="secondary" style={layout.shrink}>
            {item.quantity}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function PantryGrid({
  items,
  onSelect,
}: {
  items: PantryItem[];
  onSelect: (item: PantryItem) => void;
}) {
  const { t } = useTranslation('pantry');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(-COLLAPSED_ITEM_COUNT);
  return (
    <>
      <View style={[styles.grid, styles.spaced]}>
        {visibleItems.map((item) => (
          <PantryCell key={item.id} item={item} onPress={() => onSelect(item)} />
        ))}
      </View>
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? t('items.showFewer') : t('items.showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  spaced: { justifyContent: 'space-between' },
  cell: {
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
