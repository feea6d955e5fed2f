import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { PlanPicker } from '@/features/subscription/components/PlanPicker';
import { NoticeCard } from '@/features/subscription/components/SubscriptionNotice';
import type { PaywallReason } from '@/navigation/params';
import { makeStyles } from '@/styles/theme';
import type { PaywallState } from '../hooks/usePaywallState';
import { listPreviewIds } from '../previews';
import { BenefitGrid } from './BenefitGrid';
import { ComparisonSheet } from './ComparisonSheet';
import { HeroScreen } from './HeroScreen';
import { OfferFooter } from './OfferFooter';
import { PreviewPager } from './PreviewPager';

/** The safe-area height that shows the whole offer without scrolling, at the default font size. */
const FULL_LAYOUT_HEIGHT = 750;
const GRID_BENEFIT_COUNT = 4;
const COACH_REASONS: PaywallReason[] = ['coach', 'weeklyReview'];

export function Offer({ reason, paywall }: { reason: PaywallReason; paywall: PaywallState }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isComparing, setIsComparing] = useState(false);
  const { banner, blocker, plans, selectedPlan, selectPlan } = paywall;
  const previewIds = listPreviewIds(reason);
  const isShortScreen = (height - insets.top - insets.bottom) / fontScale < FULL_LAYOUT_HEIGHT;
  const hasIntroductoryPrice = plans?.some(({ introductoryPrice }) => introductoryPrice);
  // When the content overflows, the benefits go last so that the prices or the notice stay in view.
  const isCompact =
    isShortScreen || hasIntroductoryPrice || banner !== undefined || blocker !== undefined;

  const benefits = (
    <Card padding={14} style={styles.benefits}>
      <BenefitGrid ids={previewIds.slice(1, 1 + GRID_BENEFIT_COUNT)} />
      <Button
        variant="text"
        size="small"
        label={t('comparison.open')}
        onPress={() => setIsComparing(true)}
        style={styles.compareButton}
      />
    </Card>
  );

  return (
    <HeroScreen
      hero={<PreviewPager previewIds={previewIds} />}
      headerAction={
        COACH_REASONS.includes(reason) && (
          <GetHelpLink isCompact variant="glass" style={styles.helpLink} />
        )
      }
      footer={<OfferFooter paywall={paywall} />}
    >
      {!isCompact && benefits}
      {blocker ? (
        <NoticeCard name={blocker} />
      ) : (
        <PlanPicker plans={plans} selectedId={selectedPlan?.id} onSelect={selectPlan} />
      )}
      {isCompact && benefits}
      <ComparisonSheet visible={isComparing} onClose={() => setIsComparing(false)} />
    </HeroScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  helpLink: { backgroundColor: colors.forestDeep },
  // The button's touch target provides the spacing around its label.
  benefits: { paddingTop: 12, paddingBottom: 0 },
  compareButton: { marginTop: -4 },
}));
