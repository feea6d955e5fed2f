import type { SubscriptionParams } from '../params/subscription';
import type { Screens } from './types';

export const subscriptionScreens: Screens<SubscriptionParams> = {};
