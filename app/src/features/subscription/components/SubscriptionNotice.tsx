import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/runtime/context';
import type { Tone } from '@/styles/theme';
import { useMembership } from '../useMembership';

type Appearances = Record<string, { icon: LucideIcon; tone: Tone }>;

/** These name the store of this phone. */
const CHECKOUT_NOTICES = {
  offline: { icon: WifiOff, tone: 'warning' },
  storeUnreachable: { icon: Store, tone: 'warning' },
  serverUnreachable: { icon: WifiOff, tone: 'warning' },
  cancelled: { icon: Info, tone: 'protein' },
  failed: { icon: CreditCard, tone: 'danger' },
  rejected: { icon: TriangleAlert, tone: 'danger' },
  nothingToRestore: { icon: SearchX, tone: 'warning' },
  pending: { icon: Hourglass, tone: 'warning' },
  pendingForOtherAccount: { icon: Hourglass, tone: 'warning' },
  needsTakeOver: { icon: Info, tone: 'protein' },
  checkingRestore: { icon: Hourglass, tone: 'protein' },
  unverified: { icon: Hourglass, tone: 'green' },
  restorable: { icon: BadgeCheck, tone: 'green' },
} satisfies Appearances;

/** These name the store that sold the subscription. */
const STATUS_NOTICES = {
  grace: { icon: CreditCard, tone: 'warning' },
  on_hold: { icon: CreditCard, tone: 'danger' },
  paused: { icon: CirclePause, tone: 'protein' },
  transferred: { icon: ArrowLeftRight, tone: 'warning' },
  renewalOverdue: { icon: Hourglass, tone: 'protein' },
  unconfirmed: { icon: Hourglass, tone: 'warning' },
} satisfies Appearances;

const NOTICES = { ...CHECKOUT_NOTICES, ...STATUS_NOTICES };
export type NoticeName = keyof typeof NOTICES;

export const hasStatusNotice = (status: string): status is keyof typeof STATUS_NOTICES =>
  status in STATUS_NOTICES;

function useNotice(name: NoticeName) {
  const { t } = useTranslation('subscription');
  const { billing } = useRuntime().services;
  const membership = useMembership();
  const { store } = membership && hasStatusNotice(name) ? membership : billing;
  const values = { store: t(`stores.${store}`), date: membership?.accessEndDate ?? '' };
  return {
    ...NOTICES[name],
    title: t(`notices.${name}.title`),
    message: t(`notices.${name}.message`, values),
  };
}

export function NoticeBanner({ name, action }: { name: NoticeName; action?: ButtonProps }) {
  return <Banner {...useNotice(name)} action={action} />;
}

/** Replaces the plans when they cannot or should not be sold. */
export function NoticeCard({ name }: { name: NoticeName }) {
  const notice = useNotice(name);
  useAnnouncement(notice.title);
  return (
    <Card padding={0}>
      <EmptyState {...notice} />
    </Card>
  );
}
