import type { SubscriptionParams } from '../params/subscription';
import type { Screens } from './types';

export const subscriptionScreens: Partial<Screens<SubscriptionParams>> = {};
