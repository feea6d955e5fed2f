import { LegalPage } from '@/pages/legal';
import { PaywallPage } from '@/pages/paywall';
import { SubscriptionPage } from '@/pages/subscription';
import type { SubscriptionParams } from '../params/subscription';
import type { Screens } from './types';

export const subscriptionScreens: Screens<SubscriptionParams> = {
  Paywall: {
    page: () => PaywallPage,
    options: { presentation: 'fullScreenModal', animation: 'slide_from_bottom' },
  },
  Subscription: { page: () => SubscriptionPage },
  Legal: {
    page: () => LegalPage,
    options: { presentation: 'fullScreenModal' },
    beforeOnboarding: true,
  },
};
