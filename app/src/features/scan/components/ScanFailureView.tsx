import { AI_TIMEOUT, AI_UNUSABLE } from '@mesura/core/contract/problem';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/Button';
import { Tag } from '@/components/Tag';
import type { ScanFailure } from '@/db/schema/scan';
import { CameraHeader } from '@/features/camera/components/CameraHeader';
import { CameraLayout } from '@/features/camera/components/CameraLayout';
import { EmptyViewfinder } from '@/features/camera/components/EmptyViewfinder';
import { NoticeCard, type NoticeCardProps } from '@/features/camera/components/NoticeCard';
import { BlurredPhoto, TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import { Viewfinder } from '@/features/camera/components/Viewfinder';
import { useAllowance, useIsPro } from '@/features/subscription/hooks';
import { getPaywallReason, PAYWALL_REASONS } from '@/features/subscription/paywallReasons';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useResetTime } from '@/features/subscription/useResetTime';
import { DescriptionQuote } from './DescriptionQuote';

type ScanSource = { kind: 'photo'; uri?: string } | { kind: 'description'; text: string };

interface ScanFailureViewProps {
  flow: Record<'retry' | 'retake' | 'offerUpgrade', () => unknown>;
  failure: ScanFailure;
  source: ScanSource;
  messages: Record<'unrecognized' | 'hint' | 'offline', string>;
  /** The free allowance that the request uses. */
  allowance?: 'scans' | 'labels';
  manualAction: ButtonProps;
  otherActions?: ButtonProps[];
  headerAction?: ReactNode;
}

/** The server charges only successes. After any other failure, a charge cannot be ruled out. */
const isUncharged = ({ kind }: ScanFailure) =>
  ['rejected', 'unavailable', 'budgetSpent', 'unreadablePhoto'].includes(kind);

function useFailureNotice({
  flow,
  failure,
  source,
  messages,
  allowance = 'scans',
  manualAction,
  otherActions = [],
}: ScanFailureViewProps): NoticeCardProps {
  const { t } = useTranslation(['scan', 'common']);
  const formatFailure = useFailureMessage();
  const resetTime = useResetTime();
  const isPro = useIsPro();
  const { scans } = useAllowance();
  const retryAction = { label: t('common:retry'), icon: RefreshCw, onPress: flow.retry };
  const restartAction = {
    label: t(`actions.restart.${source.kind}`),
    icon: source.kind === 'photo' ? Camera : Pencil,
    onPress: flow.retake,
  };
  const retryNotice = {
    primaryAction: retryAction,
    secondaryActions: [manualAction, ...otherActions],
  };
  const unrecognizedNotice = {
    icon: ScanSearch,
    title: messages.unrecognized,
    message: messages.hint,
    primaryAction: manualAction,
    secondaryActions: [restartAction, ...otherActions],
  };
  const buildTransientNotice = (message: string) => ({
    ...unrecognizedNotice,
    message,
    secondaryActions: [retryAction, restartAction, ...otherActions],
  });

  const paywallReason = getPaywallReason(
    { ...PAYWALL_REASONS.scan, freeLimit: allowance },
    failure,
  );
  // Pro or a new day can begin while the failure is on screen.
  const isUnblocked = isPro || (paywallReason === 'scans' && scans.left > 0);
  if (paywallReason && isUnblocked) {
    return {
      ...retryNotice,
      icon: CircleCheck,
      title: t(isPro ? 'failure.unblocked.proTitle' : 'failure.unblocked.title'),
      message: t('failure.unblocked.message'),
    };
  }
  if (paywallReason) {
    return {
      icon: Sparkles,
      title: t(`failure.upgrade.${paywallReason}.title`),
      message: t(`failure.upgrade.${paywallReason}.message`, { resetTime }),
      primaryAction: { label: t('actions.upgrade'), icon: Sparkles, onPress: flow.offerUpgrade },
      secondaryActions: [manualAction, ...otherActions],
    };
  }
  switch (failure.kind) {
    case 'offline':
      return {
        ...retryNotice,
        icon: WifiOff,
        title: formatFailure(failure),
        message: messages.offline,
      };
    case 'limit':
      return {
        ...retryNotice,
        icon: Clock,
        title: t('failure.rateLimited'),
        message: formatFailure(failure),
      };
    case 'budgetSpent':
      return {
        icon: Clock,
        title: t('failure.budgetSpent'),
        message: formatFailure(failure),
        primaryAction: manualAction,
        secondaryActions: [retryAction, ...otherActions],
      };
    case 'unreadablePhoto':
      return { ...unrecognizedNotice, message: t('failure.unreadablePhoto') };
    case 'expiredPhoto':
      return {
        ...unrecognizedNotice,
        icon: Clock,
        title: t('failure.expired.title'),
        message: t('failure.expired.message'),
      };
    case 'rejected':
      return unrecognizedNotice;
    case 'unavailable':
      if (failure.code === AI_UNUSABLE)
        return buildTransientNotice(t(`failure.unusable.${source.kind}`));
      return buildTransientNotice(
        failure.code === AI_TIMEOUT ? formatFailure({ kind: 'timeout' }) : t('failure.unavailable'),
      );
    default:
      return buildTransientNotice(formatFailure(failure));
  }
}

function SourcePreview({ source }: { source: ScanSource }) {
  if (source.kind === 'description') {
    return (
      <Viewfinder isFilled>
        <DescriptionQuote text={source.text} />
      </Viewfinder>
    );
  }
  if (!source.uri) return <EmptyViewfinder />;
  return (
    <Viewfinder>
      <TemporaryPhoto uri={source.uri} />
    </Viewfinder>
  );
}

export function ScanFailureView(props: ScanFailureViewProps) {
  const { t } = useTranslation('scan');
  const { scans } = useAllowance();
  const notice = useFailureNotice(props);
  const photoUri = props.source.kind === 'photo' && props.source.uri;
  const usesScanAllowance = props.allowance !== 'labels';

  return (
    <CameraLayout
      background={!!photoUri && <BlurredPhoto uri={photoUri} />}
      header={<CameraHeader action={props.headerAction} />}
    >
      <SourcePreview source={props.source} />
      <NoticeCard {...notice}>
        {usesScanAllowance && scans.limit !== null && isUncharged(props.failure) && (
          <Tag
            icon={CircleCheck}
            label={t('failure.noScanUsed', { left: scans.left, limit: scans.limit })}
          />
        )}
      </NoticeCard>
    </CameraLayout>
  );
}
