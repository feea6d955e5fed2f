import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { targetsOf } from '@/features/profile';
import { TargetBreakdown } from '@/features/profile/components/TargetBreakdown';
import { TargetOffer } from '@/features/profile/components/TargetOffer';
import { TargetsCard } from '@/features/profile/components/TargetsCard';
import { toPerson } from '@/features/profile/personalDetails';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useRuntime, useToday } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { DetailsSection } from './components/DetailsSection';
import { ResetTargets } from './components/ResetTargets';

export function GoalsPage() {
  const { t } = useTranslation('settings');
  const { setCustomTargets } = useRuntime().profile;
  const profile = useProfile();
  const { weightKg } = useSuggestedTargets();
  const today = useToday();
  return (
    <Screen header={<PageHeader title={t('goals.title')} />} gap={space.md}>
      <TargetOffer />
      <TargetsCard
        targets={targetsOf(profile)}
        onChange={(targets) => setCustomTargets(targets, weightKg)}
      />
      <ResetTargets />
      <DetailsSection />
      <TargetBreakdown
        person={toPerson(profile, today)}
        units={profile.units}
        currentKcal={profile.kcalTarget}
      />
    </Screen>
  );
}
