import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { ScrubText } from '@/components/ScrubText';
import { Text } from '@/components/Text';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface ChartTooltipProps {
  text: string;
  activeIndex: SharedValue<number>;
  /** The text of every item during a drag, otherwise `null`. */
  dragTexts: readonly string[] | null;
}

export function ChartTooltip({ text, activeIndex, dragTexts }: ChartTooltipProps) {
  return (
    <View style={useStyles().tooltip}>
      {dragTexts ? (
        <ScrubText texts={dragTexts} activeIndex={activeIndex} initialText={text} variant="tag" />
      ) : (
        <Text variant="tag" color="green">
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  tooltip: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.glassLine,
    borderRadius: radius.tile,
    backgroundColor: tones.green.tint,
  },
}));
