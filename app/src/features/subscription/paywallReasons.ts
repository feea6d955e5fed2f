/** The Paywall that each AI feature opens when the server refuses a request that Pro would allow. */
export const PAYWALL_REASONS = {
  scan: { freeLimit: 'scans', proRequired: 'earlyAccess' },
  label: { freeLimit: 'labels', proRequired: 'settings' },
  coach: { freeLimit: 'coach', proRequired: 'coach' },
  ideas: { freeLimit: 'ideas', proRequired: 'ideas' },
} as const;

/** Returns undefined if Pro would not resolve `failure`. */
export function getPaywallReason<FreeLimit, ProRequired>(
  reasons: { freeLimit: FreeLimit; proRequired: ProRequired },
  failure: { kind: string; reason?: string },
) {
  if (failure.kind === 'proRequired') return reasons.proRequired;
  return failure.reason === 'free_limit' ? reasons.freeLimit : undefined;
}
