import { parseMarkup } from '@mesura/core/coach/markup';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { joinUnits } from '@/locales/format/joinUnits';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function FormattedText({ text }: { text: string }) {
  return (
    <View style={layout.stack}>
      {parseMarkup(text).map(({ listMarker, spans }, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {!!listMarker && (
            <Text color="green" weight="semibold">
              {listMarker}
            </Text>
          )}
          <Text selectable style={layout.shrink}>
            {spans.map((span, spanIndex) => (
              <Text key={spanIndex} weight={span.isBold ? 'semibold' : undefined}>
                {joinUnits(span.text)}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flexDirection: 'row', gap: space.sm } });
