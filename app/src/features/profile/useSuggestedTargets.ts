import { roundTo } from '@mesura/core/numbers';
import { shallow } from 'zustand/shallow';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime, useToday } from '@/runtime/context';
import { targetsOf } from '.';
import { computeTargets } from './personalDetails';
import { useProfile } from './useProfile';

/** Smaller changes are within day-to-day fluctuation. */
const OFFER_THRESHOLD_KG = 1;

/** The targets computed for the latest weigh-in, and how they compare with the stored ones. */
export function useSuggestedTargets() {
  const profile = useProfile();
  const latestKg = useScreenStore(useRuntime().weight.store, (state) => state.latest?.kg);
  const weightKg = latestKg ?? profile.weightKg;
  const targets = computeTargets({ ...profile, weightKg }, useToday());
  const isDifferent = !shallow(targets, targetsOf(profile));
  const hasWeightChanged = roundTo(Math.abs(weightKg - profile.weightKg), 2) >= OFFER_THRESHOLD_KG;
  return { targets, weightKg, isDifferent, shouldOffer: isDifferent && hasWeightChanged };
}
