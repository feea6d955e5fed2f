import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { TargetBreakdown } from '@/components/targets/TargetBreakdown';
import { TargetOffer } from '@/components/targets/TargetOffer';
import { TargetsCard } from '@/components/targets/TargetsCard';
import { targetsOf } from '@/features/profile';
import { toPerson } from '@/features/profile/personalDetails';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useProfile } from '@/hooks/useProfile';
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
