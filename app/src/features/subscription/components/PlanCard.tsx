import {
  computeMonthlyCost,
  computeYearlyCost,
  formatAmount,
  type Plan,
} from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { RadioMark } from '@/components/RadioMark';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space, type TextVariant } from '@/styles/tokens';
import { useEntitlement } from '../hooks';
import { usePlanText } from '../usePlanText';

interface PlanCardProps {
  plan: Plan;
  priceVariant: TextVariant;
  savingPercent: number;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
  style: ViewStyle;
}

export function PlanCard(props: PlanCardProps) {
  const { plan, priceVariant, savingPercent, isSelected, isCurrent, onPress, style } = props;
  const { t } = useTranslation('subscription');
  const format = useFormat();
  const styles = useStyles();
  const describePlan = usePlanText();
  const isNextPlan = useEntitlement()?.nextPlan === plan.id;
  const { offerLabel } = describePlan(plan);
  const equivalentCost = plan.id === 'yearly' ? computeMonthlyCost(plan) : computeYearlyCost(plan);
  const amount = formatAmount(plan, equivalentCost);

  const content = (
    <>
      <View style={styles.titleRow}>
        <Text weight="semibold" style={layout.shrink}>
          {t(`plans.${plan.id}.name`)}
        </Text>
        {!isCurrent && <RadioMark selected={isSelected} />}
      </View>
      <Text variant={priceVariant} color={isCurrent ? 'secondary' : 'text'}>
        {plan.displayPrice}
      </Text>
      <Text variant="secondary" weight="medium">
        {t(`plans.${plan.id}.billing`)}
      </Text>
      {!!amount && (
        <Text variant="caption" color="secondary">
          {t(`plans.${plan.id}.equivalent`, { amount })}
        </Text>
      )}
      {!!offerLabel && (
        <Text variant="caption" weight="semibold" color="green">
          {offerLabel}
        </Text>
      )}
      <View style={styles.tagAnchor}>
        {isCurrent && <Tag tone="neutral" label={t(isNextPlan ? 'plans.next' : 'plans.current')} />}
        {!isCurrent && savingPercent > 0 && (
          <Tag
            tone="gold"
            label={t('plans.saving', { percent: format.percent(savingPercent / 100) })}
          />
        )}
      </View>
    </>
  );

  // A disabled Touchable would fade the price that the user is comparing against.
  if (isCurrent) {
    return (
      <View accessible style={[styles.card, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {content}
    </Touchable>
  );
}

export function PlanCardSkeleton({ style }: { style: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.skeleton, style]}>
      <View style={[styles.skeletonLine, { width: '40%' }]} />
      <View style={[styles.skeletonLine, { width: '65%', height: 26 }]} />
      <View style={[styles.skeletonLine, { width: '75%' }]} />
      <View style={[styles.skeletonLine, { width: '90%' }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.md,
    paddingTop: 14,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  titleRow: { ...layout.spread, minHeight: 22 },
  // Anchored by its bottom edge, so large text grows away from the plan's name.
  tagAnchor: {
    position: 'absolute',
    top: -31,
    left: space.md,
    height: 40,
    justifyContent: 'flex-end',
  },
  skeleton: { minHeight: 120, justifyContent: 'space-around' },
  skeletonLine: { height: 12, borderRadius: space.sm, backgroundColor: colors.track },
}));
