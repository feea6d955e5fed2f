import { suggestsNewTarget } from '@mesura/core/checkIn/buildReport';
import { findCheckInConcern } from '@mesura/core/checkIn/concern';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useWeightGoal } from '@/features/profile/useWeightGoal';
import { useIsPro } from '@/features/subscription/hooks';
import { useCurrentCheckIn } from './hooks';

/** The one source that may suggest a target now. A measured expenditure replaces the formula. */
export function useSuggestionSource() {
  const isPro = useIsPro();
  const profile = useProfile();
  const { shouldOffer, isDifferent } = useSuggestedTargets();
  const weightGoal = useWeightGoal();
  const { data: checkIn, isLoading } = useCurrentCheckIn({ enabled: isPro });
  const hasEdits = profile.targetsEdited || profile.macrosEdited;

  if (weightGoal?.isReached) return 'goalChange';
  if (isPro && isLoading) return null;
  if (isPro && checkIn?.report.suggestion.isReady) {
    if (findCheckInConcern(checkIn.report, profile) === 'underweight') return 'goalChange';
    if (!checkIn.decision && suggestsNewTarget(checkIn.report)) return 'checkIn';
    return hasEdits ? 'reset' : null;
  }
  if (shouldOffer) return 'newWeight';
  return hasEdits || isDifferent ? 'reset' : null;
}
