import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

/** The hero's last row. Its touch target extends into the surrounding padding. */
export function HeroLink({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <Touchable onPress={onPress} style={[layout.centre, styles.link]}>
      <Text variant="secondary" weight="semibold" color="forestAccent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, marginTop: -space.sm, marginBottom: -space.lg },
});
