import { PIN_SIZE, type PinPlacement } from '@mesura/core/pins/layOutPins';
import type { PinnedFood } from '@mesura/core/review/pinnedFoods';
import { Animated, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { durations, useTransition } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { NumberBadge } from './NumberBadge';

/** Padding, because `hitSlop` does not extend past the parent view. */
const TOUCH_PADDING = (size.touch - PIN_SIZE) / 2;
const BADGE_INSET = 3;
const LABEL_MARGIN = 6;
/** Slightly above the mean for the caption style. A wider label is truncated. */
const CHARACTER_WIDTH = 7.4;
const MAX_LABEL_WIDTH = 124;

export const estimatePinWidth = (label: string) =>
  PIN_SIZE + 2 * LABEL_MARGIN + Math.min((label.length + 1) * CHARACTER_WIDTH, MAX_LABEL_WIDTH);

interface FoodPinProps {
  pin: PinnedFood & PinPlacement;
  onPress?: () => void;
}

/** Hidden from screen readers, because the food's row has the same text and action. */
export function FoodPin({ pin: { name, number, rect, labelSide }, onPress }: FoodPinProps) {
  const styles = useStyles();
  const progress = useTransition(1, { from: 0, duration: durations.sheet });
  const flexDirection = labelSide === 'left' ? 'row-reverse' : 'row';
  const frame = {
    left: rect.x,
    top: rect.y,
    width: rect.width + 2 * TOUCH_PADDING,
    flexDirection,
  } as const;
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.frame,
        frame,
        onPress ? layout.passThrough : layout.untouchable,
        { opacity: progress, transform: [{ scale: progress }] },
      ]}
    >
      <Touchable
        testID="food-pin"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.pill, { flexDirection }]}>
          <NumberBadge number={number} size={PIN_SIZE - 2 * BADGE_INSET} />
          {labelSide && (
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {name}
            </Text>
          )}
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: { position: 'absolute', margin: -TOUCH_PADDING },
  target: { ...layout.shrink, padding: TOUCH_PADDING },
  pill: {
    alignItems: 'center',
    padding: BADGE_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: `${shadows.thumb}, ${shadows.sheet}`,
  },
  label: { ...layout.shrink, marginHorizontal: LABEL_MARGIN },
}));
