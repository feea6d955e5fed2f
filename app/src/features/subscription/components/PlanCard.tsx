import { computeMonthlyCost, formatAmount, type Plan } from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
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
  const { introductoryLabel } = describePlan(plan);
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const monthlyCost = plan.id === 'yearly' && formatAmount(plan, computeMonthlyCost(plan));

  const content = (
    <>
      <Text weight="semibold">{t(`plans.${plan.id}.name`)}</Text>
      <Text variant={priceVariant} color={isCurrent ? 'secondary' : 'text'}>
        {plan.displayPrice}
      </Text>
      <Text variant="caption" color="secondary">
        {t(`plans.${plan.id}.period`)}
        {!!monthlyCost && separator + t('plans.monthly.rate', { price: monthlyCost })}
      </Text>
      {!!introductoryLabel && (
        <Text variant="caption" weight="semibold" color="green">
          {introductoryLabel}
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
      <View accessible style={[styles.card, styles.current, style]}>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    paddingTop: space.md,
    paddingBottom: 10,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  current: { borderColor: colors.line },
  selected: { borderColor: colors.primary },
  // Anchored by its bottom edge, so large text grows away from the plan's name.
  tagAnchor: {
    position: 'absolute',
    top: -31,
    left: space.md,
    height: 40,
    justifyContent: 'flex-end',
  },
  skeleton: { minHeight: 96, justifyContent: 'space-around' },
  skeletonLine: { height: 12, borderRadius: space.sm, backgroundColor: colors.track },
}));
