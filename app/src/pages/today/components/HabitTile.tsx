import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Picture, type PictureName } from '@/components/Picture';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles, type Tone } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** The caption wraps first; `action` moves to its own line only if the value would not fit. */
const MIN_READING_WIDTH = 64;

interface HabitTileProps {
  picture: PictureName;
  title: string;
  tag?: { label: string; tone: Tone };
  value: string;
  unit?: string;
  caption: string;
  /** From 0 to 1. */
  progress?: number;
  /** A button with its own press handler. */
  action: ReactNode;
  onPress: () => void;
}

/** The press target is a sibling of `action`, because screen readers cannot reach nested buttons. */
export function HabitTile({
  picture,
  title,
  tag,
  value,
  unit,
  caption,
  progress,
  action,
  onPress,
}: HabitTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const reading = unit ? `${value} ${unit}` : value;
  return (
    <Card padding={space.md} gap={2} style={styles.card}>
      <Pressable
        role="button"
        aria-label={[title, reading, caption, tag?.label].filter(Boolean).join(', ')}
        onPress={onPress}
        style={({ pressed }) => [layout.cover, styles.target, pressed && styles.pressed]}
      />
      <View aria-hidden style={[layout.wrap, layout.untouchable, styles.row]}>
        <View style={[layout.row, styles.title]}>
          {!isNarrowWindow && <Picture name={picture} size={18} />}
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
        </View>
        {tag && <Tag {...tag} />}
      </View>
      <View style={[layout.wrap, layout.passThrough, styles.row]}>
        <View
          aria-hidden
          style={[layout.untouchable, styles.reading, { flexBasis: MIN_READING_WIDTH * fontScale }]}
        >
          <View style={styles.value}>
            <Text variant="title" tabular numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            {!!unit && (
              <Text variant="secondary" color="secondary">
                {unit}
              </Text>
            )}
          </View>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </View>
        {action}
      </View>
      {progress !== undefined && (
        <View style={[layout.untouchable, styles.bar]}>
          <Bar progress={progress} height={4} />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flex: 1, paddingRight: space.sm, paddingVertical: 10 },
  target: { borderRadius: radius.card },
  pressed: { backgroundColor: colors.track },
  row: { justifyContent: 'space-between', columnGap: 0, rowGap: space.xs },
  // As tall as a Tag, so that the values of tiles with and without one share a baseline.
  title: { gap: 6, minHeight: 20 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  bar: { marginTop: 'auto', paddingTop: space.xs, marginRight: space.xs },
  reading: { flexGrow: 1, alignSelf: 'flex-start' },
}));
