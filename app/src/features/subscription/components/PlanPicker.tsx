import { planIds, type PlanId } from '@mesura/core/subscription/plans';
import { computeSavingPercent, type Plan } from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/styles/tokens';
import { PlanCard, PlanCardSkeleton } from './PlanCard';

/** Below this window width, divided by the font scale, a price does not fit in half a row. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** The largest text that keeps the longest price, such as "$ 179.900,00", on one line. */
function selectPriceVariant(plans: Plan[], windowWidth: number) {
  const characterCount = Math.max(...plans.map(({ displayPrice }) => displayPrice.length));
  const widthPerCharacter = windowWidth / characterCount;
  if (widthPerCharacter >= 54) return 'display';
  return widthPerCharacter >= 42 ? 'title' : 'heading';
}

interface PlanPickerProps {
  /** Undefined while loading. */
  plans?: Plan[];
  selectedId?: PlanId;
  /** The plan that the subscription renews as, which cannot be selected. */
  currentId?: PlanId;
  onSelect?: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, currentId, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('subscription');
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale < MIN_TWO_COLUMN_WIDTH ? styles.fullCell : styles.halfCell;

  if (!plans) {
    return (
      <View aria-hidden style={styles.grid}>
        {planIds.map((planId) => (
          <PlanCardSkeleton key={planId} style={cellStyle} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.grid}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          priceVariant={selectPriceVariant(plans, width)}
          savingPercent={computeSavingPercent(plan, plans)}
          isSelected={plan.id === selectedId}
          isCurrent={plan.id === currentId}
          onPress={() => onSelect?.(plan.id)}
          style={cellStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.lg,
    paddingTop: space.sm,
  },
  halfCell: { flex: 1 },
  fullCell: { width: '100%' },
});
