import { roundTo } from '@mesura/core/numbers';
import { shallow } from 'zustand/shallow';
import { useToday } from '@/runtime/context';
import { targetsOf } from '.';
import { computeTargets } from './personalDetails';
import { useCurrentWeightKg, useProfile } from './useProfile';

/** Smaller changes are within day-to-day fluctuation. */
const OFFER_THRESHOLD_KG = 1;

/** The targets computed for the latest weigh-in, and how they compare with the stored ones. */
export function useSuggestedTargets() {
  const profile = useProfile();
  const weightKg = useCurrentWeightKg();
  const targets = computeTargets({ ...profile, weightKg }, useToday());
  const isDifferent = !shallow(targets, targetsOf(profile));
  const hasWeightChanged = [profile.weightKg, profile.declinedWeightKg].every(
    (kg) => kg === null || roundTo(Math.abs(weightKg - kg), 2) >= OFFER_THRESHOLD_KG,
  );
  return { targets, weightKg, isDifferent, shouldOffer: isDifferent && hasWeightChanged };
}
