import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { radius } from '@/styles/tokens';

/** Like ListGroup, but clips at the card's edge, so that a row's number can overhang its picture. */
export function FoodListCard({ children }: { children: ReactNode }) {
  return (
    <Card padding={0}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  clip: { marginVertical: 3, overflow: 'hidden', borderRadius: radius.inset },
  rows: { marginTop: -1, paddingHorizontal: 14 },
});
