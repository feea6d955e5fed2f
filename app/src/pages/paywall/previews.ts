import type { PaywallReason } from '@/navigation/params';

/** The label preview says that its allowance is used up, so only its own reason shows it. */
const previewIds = ['checkIn', 'scans', 'coach', 'ideas', 'aiNotifications', 'describe'] as const;
export type PreviewId = (typeof previewIds)[number] | 'labels';

const PREVIEW_BY_REASON: Record<PaywallReason, PreviewId> = {
  settings: 'checkIn',
  weeklyReview: 'checkIn',
  scans: 'scans',
  labels: 'labels',
  coach: 'coach',
  ideas: 'ideas',
  aiNotifications: 'aiNotifications',
  earlyAccess: 'describe',
};

/** Lists the previews, starting with the feature that `reason` asked for. */
export function listPreviewIds(reason: PaywallReason): PreviewId[] {
  const firstId = PREVIEW_BY_REASON[reason];
  return [firstId, ...previewIds.filter((id) => id !== firstId)];
}
