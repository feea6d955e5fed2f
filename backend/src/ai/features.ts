import type { Allowance } from '@mesura/core/limits';

interface FeatureRules {
  /** The daily allowance that a success uses, if any. */
  meter?: Allowance;
  needsPro?: boolean;
  /** For Pro too, and far above real use. */
  perHour: number;
  /** Without one, the call may take as long as a scan. */
  timeoutMs?: number;
}

// The app gives up on the coach at 20 s; an answer after that must not be charged.
const COACH_TIMEOUT_MS = 19_000;

const features = {
  scan: { meter: 'scans', perHour: 60 },
  fix: { meter: 'scans', perHour: 60 },
  label: { meter: 'labels', perHour: 60 },
  describe: { needsPro: true, perHour: 60 },
  coach: { meter: 'coach', perHour: 240, timeoutMs: COACH_TIMEOUT_MS },
  review: { needsPro: true, perHour: 10 },
  checkIn: { needsPro: true, perHour: 20 },
  ideas: { needsPro: true, perHour: 30 },
  notifications: { needsPro: true, perHour: 30 },
} satisfies Record<string, FeatureRules>;

export type AiFeature = keyof typeof features;
export const aiFeatures: Record<AiFeature, FeatureRules> = features;
