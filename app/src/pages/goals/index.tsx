import { getWeightGoal } from '@mesura/core/progress/weightGoal';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { CheckInCard } from '@/features/checkIn/components/CheckInCard';
import { useSuggestionSource } from '@/features/checkIn/useSuggestionSource';
import { targetsOf } from '@/features/profile';
import { GoalWeightRow } from '@/features/profile/components/GoalWeightRow';
import { TargetBreakdown } from '@/features/profile/components/TargetBreakdown';
import { TargetOffer } from '@/features/profile/components/TargetOffer';
import { TargetsCard } from '@/features/profile/components/TargetsCard';
import { toPerson } from '@/features/profile/personalDetails';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useRuntime, useToday } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { DetailsSection } from './components/DetailsSection';
import { ResetTargets } from './components/ResetTargets';

export function GoalsPage() {
  const { t } = useTranslation('settings');
  const { setCustomTargets, setGoalWeight } = useRuntime().profile;
  const profile = useProfile();
  const { weightKg } = useSuggestedTargets();
  const today = useToday();
  const suggestionSource = useSuggestionSource();
  // Calories that the user set were not computed from `profile.weightKg`.
  const breakdownKg = profile.targetsEdited ? weightKg : profile.weightKg;
  return (
    <Screen header={<PageHeader title={t('goals.title')} />} gap={space.md}>
      {suggestionSource === 'checkIn' && <CheckInCard />}
      {suggestionSource === 'newWeight' && <TargetOffer />}
      <TargetsCard
        targets={targetsOf(profile)}
        onChange={(targets) => setCustomTargets(targets, weightKg)}
      />
      {suggestionSource === 'reset' && <ResetTargets />}
      <SourcesLink topic="targets" />
      <GoalWeightRow
        person={{ ...profile, weightKg }}
        units={profile.units}
        goalKg={getWeightGoal(profile)?.kg}
        onChange={(goalKg) => setGoalWeight(goalKg, weightKg)}
      />
      <DetailsSection />
      <TargetBreakdown
        person={toPerson({ ...profile, weightKg: breakdownKg }, today)}
        units={profile.units}
        currentKcal={profile.kcalTarget}
      />
    </Screen>
  );
}
