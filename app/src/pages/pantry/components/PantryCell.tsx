import { chooseFoodPicture } from '@mesura/core/pictures/chooseFoodPicture';
import { View, type DimensionValue } from 'react-native';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PantryItem } from '@/db/schema/coach';
import { useGuessedKind } from '@/features/foods/hooks';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';

interface PantryCellProps {
  item: PantryItem;
  width?: DimensionValue;
  onPress: () => void;
}

export function PantryCell({ item, width, onPress }: PantryCellProps) {
  const styles = useStyles();
  const picture = chooseFoodPicture(item.name, useGuessedKind(item.name) ?? 'packaged');

  return (
    <Touchable style={[layout.row, styles.cell, { width }]} onPress={onPress}>
      <Picture name={picture} size={22} />
      <View style={[layout.wrap, layout.fill, styles.labels]}>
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

const useStyles = makeStyles(({ colors }) => ({
  labels: { justifyContent: 'space-between' },
  cell: {
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
