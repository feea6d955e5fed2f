import type { FoodKind } from '@mesura/core/foodKinds';
import { chooseFoodPicture } from '@mesura/core/pictures/chooseFoodPicture';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const MAX_TILE_COUNT = 4;

export function FoodTiles({
  foods,
}: {
  foods: { name: string; kind?: FoodKind; kcal?: number }[];
}) {
  const format = useFormat();
  return (
    <View style={styles.row}>
      {foods.slice(0, MAX_TILE_COUNT).map(({ name, kind, kcal }, index) => (
        <View key={index} accessible style={[layout.fill, layout.centre]}>
          <Picture name={chooseFoodPicture(name, kind)} size={40} />
          <Text variant="caption" weight="medium" color="white" numberOfLines={1}>
            {name}
          </Text>
          {kcal !== undefined && (
            <Text variant="caption" color="onForest">
              {format.kcal(kcal)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.xs } });
