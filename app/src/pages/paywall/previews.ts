import type { PaywallReason } from '@/navigation/params';

const previewIds = ['checkIn', 'scans', 'coach', 'ideas', 'aiNotifications', 'describe'] as const;
export type PreviewId = (typeof previewIds)[number];

const PREVIEW_BY_REASON: Record<PaywallReason, PreviewId> = {
  settings: 'checkIn',
  weeklyReview: 'checkIn',
  scans: 'scans',
  coach: 'coach',
  ideas: 'ideas',
  aiNotifications: 'aiNotifications',
  earlyAccess: 'describe',
};

/** Lists every preview, starting with the feature that `reason` asked for. */
export function listPreviewIds(reason: PaywallReason): PreviewId[] {
  const firstId = PREVIEW_BY_REASON[reason];
  return [firstId, ...previewIds.filter((id) => id !== firstId)];
}
