import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { benefits } from '@/features/subscription/benefits';
import { PlanPicker } from '@/features/subscription/components/PlanPicker';
import { NoticeCard } from '@/features/subscription/components/SubscriptionNotice';
import type { PaywallReason } from '@/navigation/params';
import { makeStyles } from '@/styles/theme';
import { isMeter, useHeadline } from '../hooks/useHeadline';
import type { PaywallState } from '../hooks/usePaywallState';
import { ComparisonTable } from './ComparisonTable';
import { IconEmblem, UsageEmblem } from './Emblem';
import { HeroScreen } from './HeroScreen';
import { OfferFooter } from './OfferFooter';

/** The safe-area height that shows the whole offer without scrolling, at the default font size. */
const FULL_LAYOUT_HEIGHT = 730;
const COACH_REASONS: PaywallReason[] = ['coach', 'weeklyReview'];

function ReasonEmblem({ reason }: { reason: PaywallReason }) {
  const icon = benefits.find(({ id }) => id === reason)?.icon ?? Sparkles;
  return isMeter(reason) ? <UsageEmblem meter={reason} icon={icon} /> : <IconEmblem icon={icon} />;
}

export function Offer({ reason, paywall }: { reason: PaywallReason; paywall: PaywallState }) {
  const styles = useStyles();
  const headline = useHeadline(reason);
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { banner, blocker, plans, selectedPlan, selectPlan } = paywall;
  const isShortScreen = (height - insets.top - insets.bottom) / fontScale < FULL_LAYOUT_HEIGHT;
  // When the content overflows, the prices come before the table so that they stay in view.
  const isCompact = isShortScreen || banner !== undefined;

  return (
    <HeroScreen
      emblem={<ReasonEmblem reason={reason} />}
      {...headline}
      headerAction={
        COACH_REASONS.includes(reason) && (
          <GetHelpLink isCompact variant="glass" style={styles.helpLink} />
        )
      }
      footer={<OfferFooter paywall={paywall} />}
    >
      {!isCompact && <ComparisonTable reason={reason} />}
      {blocker ? (
        <NoticeCard name={blocker} />
      ) : (
        <PlanPicker plans={plans} selectedId={selectedPlan?.id} onSelect={selectPlan} />
      )}
      {isCompact && <ComparisonTable reason={reason} />}
    </HeroScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  helpLink: { backgroundColor: colors.forestDeep },
}));
