import { suggestsNewTarget } from '@mesura/core/checkIn/buildReport';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useIsPro } from '@/features/subscription/hooks';
import { useCurrentCheckIn } from './hooks';
import { useNeedsGoalChange } from './useNeedsGoalChange';

/** The one source that may suggest a target now. A measured expenditure replaces the formula. */
export function useSuggestionSource() {
  const isPro = useIsPro();
  const profile = useProfile();
  const { shouldOffer, isDifferent } = useSuggestedTargets();
  const { data: checkIn, isLoading } = useCurrentCheckIn({ enabled: isPro });
  const readyCheckIn = isPro && checkIn?.report.suggestion.isReady ? checkIn : undefined;
  const needsGoalChange = useNeedsGoalChange(readyCheckIn?.report);
  const hasEdits = profile.targetsEdited || profile.macrosEdited;

  if (needsGoalChange) return 'goalChange';
  if (isPro && isLoading) return null;
  if (readyCheckIn) {
    if (!readyCheckIn.decision && suggestsNewTarget(readyCheckIn.report)) return 'checkIn';
    return hasEdits ? 'reset' : null;
  }
  if (shouldOffer) return 'newWeight';
  return hasEdits || isDifferent ? 'reset' : null;
}
