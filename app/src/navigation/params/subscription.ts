export type SubscriptionParams = Record<never, never>; // SLOT
