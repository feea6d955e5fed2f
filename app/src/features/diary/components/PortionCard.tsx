import type { MeasurableFood } from '@mesura/core/diary/measures';
import type { Macro } from '@mesura/core/nutrition';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AmountStepper } from '@/features/foods/components/AmountStepper';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

interface PortionCardProps {
  portion: MeasurableFood & { grams: number; unweighed?: boolean };
  nutrients: { kcal: number } & Record<Macro, number | null>;
  /** Rendered after the name. */
  badge?: ReactNode;
  editHint?: string;
  onEdit: () => unknown;
  onGramsChange: (grams: number) => void;
  style?: StyleProp<ViewStyle>;
  /** Rendered under the amount. */
  children?: ReactNode;
}

/** One food of a meal, in the scan review and in the meal editor. */
export function PortionCard(props: PortionCardProps) {
  const { portion, nutrients, badge, editHint, onEdit, onGramsChange, style, children } = props;
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card role="group" aria-label={portion.name} padding={0} style={[styles.card, style]}>
      <Touchable accessibilityHint={editHint} onPress={onEdit} style={styles.titleRow}>
        <View style={styles.title}>
          <Text weight="semibold" style={layout.shrink}>
            {portion.name}
          </Text>
          {badge}
        </View>
        <View style={styles.kcal}>
          <KcalText kcal={nutrients.kcal} variant="body" />
          <Icon icon={ChevronRight} size={16} color="secondary" />
        </View>
      </Touchable>
      <View style={styles.amountRow}>
        <View style={layout.fill}>
          <MacroLine nutrients={nutrients} hideUnit={isNarrowWindow} />
        </View>
        {!portion.unweighed && (
          <AmountStepper food={portion} grams={portion.grams} onChange={onGramsChange} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: space.sm },
  titleRow: { ...layout.row, alignItems: 'flex-start', minHeight: size.touch, paddingTop: 14 },
  title: { ...layout.fill, ...layout.wrap, rowGap: space.xs, paddingBottom: 6 },
  // The negative margins offset the padding inside the chevron and the stepper's button.
  kcal: { ...layout.row, gap: space.xs, marginRight: -space.xs },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.chip,
    marginTop: -space.xs,
    marginRight: -space.xs,
  },
});
