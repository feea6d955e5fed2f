export type SubscriptionDeps = object; // SLOT

export const subscriptionDepsFrom = (
  _env: Record<string, string | undefined>,
): SubscriptionDeps => ({});
