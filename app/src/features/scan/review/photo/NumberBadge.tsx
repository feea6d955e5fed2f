import { View } from 'react-native';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

/** The number that links a food's row to its pin. */
export function NumberBadge({ number, size }: { number: number; size: number }) {
  const backgroundColor = useTheme().colors.primary;
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: radius.pill, backgroundColor },
      ]}
    >
      <Text variant="tag" weight="bold" color="onPrimary" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
}
