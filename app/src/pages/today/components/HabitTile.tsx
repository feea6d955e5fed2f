import type { LucideIcon } from 'lucide-react-native';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Picture, type PictureName } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

/** Three tiles fit a window of 320. It scales with the font, so large text wraps the row. */
const MIN_TILE_WIDTH = 88;
const PADDING = 10;
const ACTION_DIAMETER = 22;

interface HabitTileProps {
  picture: PictureName;
  title: string;
  value: string;
  unit?: string;
  caption: string;
  /** From 0 to 1. */
  progress?: number;
  tone?: Tone;
  /** Replaces the visible texts for screen readers. */
  label?: string;
  /** The button in the corner. */
  action: { icon: LucideIcon; label: string; onPress: () => unknown };
  onPress: () => unknown;
}

/** The press target is a sibling of `action`, because screen readers cannot reach nested buttons. */
export function HabitTile({
  picture,
  title,
  value,
  unit,
  caption,
  progress,
  tone = 'green',
  label = [title, unit ? `${value} ${unit}` : value, caption].join(', '),
  action,
  onPress,
}: HabitTileProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card padding={PADDING} style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [layout.cover, styles.target, pressed && styles.pressed]}
      />
      <View aria-hidden style={[layout.untouchable, styles.content]}>
        <View style={styles.title}>
          {!isNarrowWindow && fontScale <= 1 && <Picture name={picture} size={16} />}
          <Text variant="secondary" weight="semibold" style={layout.shrink}>
            {title}
          </Text>
        </View>
        <View style={styles.reading}>
          <Text variant={isNarrowWindow ? 'heading' : 'title'} tabular>
            {value}
          </Text>
          {!!unit && (
            <Text variant="caption" color="secondary">
              {unit}
            </Text>
          )}
        </View>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        {progress !== undefined && (
          <View style={styles.bar}>
            <Bar progress={progress} tone={tone} height={5} />
          </View>
        )}
      </View>
      {/* The key prevents a press that began on one action from being released on the next. */}
      <Touchable
        key={action.label}
        aria-label={action.label}
        onPress={action.onPress}
        style={styles.action}
      >
        <View style={[layout.centre, styles.actionCircle, { backgroundColor: tones[tone].tint }]}>
          <Icon icon={action.icon} size={14} tone={tone} />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { borderRadius: radius.card },
  pressed: { backgroundColor: colors.track },
  content: { flexGrow: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: 2 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  bar: { marginTop: 'auto', paddingTop: 6 },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.sm,
    borderRadius: radius.card,
  },
  actionCircle: { width: ACTION_DIAMETER, height: ACTION_DIAMETER, borderRadius: radius.pill },
}));
