import type { LegalDocumentName } from '@mesura/core/legal/document';

export type PaywallReason =
  | 'scans'
  | 'coach'
  | 'weeklyReview'
  | 'ideas'
  | 'aiNotifications'
  | 'suggestedTarget'
  | 'earlyAccess'
  | 'settings';

export type SubscriptionParams = {
  Paywall: { reason: PaywallReason };
  Subscription: undefined;
  Legal: { document: LegalDocumentName };
};
