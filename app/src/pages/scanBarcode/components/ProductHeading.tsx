import { StyleSheet, View } from 'react-native';
import { FoodIcon } from '@/components/FoodIcon';
import { Text } from '@/components/Text';
import type { BarcodeMatch } from '@/features/barcode';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

export function ProductHeading({ match: { barcode, product, serving } }: { match: BarcodeMatch }) {
  return (
    <View style={[layout.row, styles.row]}>
      <FoodIcon kind={serving.kind} size={size.button} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading">
          {serving.name}
        </Text>
        <Text variant="secondary" color="secondary">
          {product?.brand ? `${product.brand} · ${barcode}` : barcode}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });
