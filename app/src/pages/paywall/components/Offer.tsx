import { FREE_DAILY } from '@mesura/core/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { benefits } from '@/components/subscription/benefits';
import { PlanPicker } from '@/components/subscription/PlanPicker';
import { NoticeCard } from '@/components/subscription/SubscriptionNotice';
import type { PaywallReason } from '@/navigation/params/subscription';
import type { PaywallState } from '../hooks/usePaywallState';
import { ComparisonTable } from './ComparisonTable';
import { IconEmblem, UsageEmblem } from './Emblem';
import { HeroScreen } from './HeroScreen';
import { OfferFooter } from './OfferFooter';

/** The safe-area height that shows the whole offer without scrolling, at the default font size. */
const FULL_LAYOUT_HEIGHT = 730;

function ReasonEmblem({ reason }: { reason: PaywallReason }) {
  const icon = benefits.find(({ id }) => id === reason)?.icon ?? Sparkles;
  const isMetered = reason === 'scans' || reason === 'coach';
  return isMetered ? <UsageEmblem meter={reason} icon={icon} /> : <IconEmblem icon={icon} />;
}

export function Offer({ reason, paywall }: { reason: PaywallReason; paywall: PaywallState }) {
  const { t } = useTranslation('subscription');
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { blocker, plans, selectedPlan, selectPlan } = paywall;
  // On a short screen the prices come before the table, so they show without scrolling.
  const isCompact = (height - insets.top - insets.bottom) / fontScale < FULL_LAYOUT_HEIGHT;

  return (
    <HeroScreen
      emblem={<ReasonEmblem reason={reason} />}
      title={t(`reasons.${reason}.title`, FREE_DAILY)}
      message={t(`reasons.${reason}.message`, FREE_DAILY)}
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
