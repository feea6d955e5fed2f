import { Screen } from '@/components/Screen';
import type { PageProps } from '@/navigation/params';
import { space } from '@/styles/tokens';
import { ActivityStep } from './components/ActivityStep';
import { DemographicsStep } from './components/DemographicsStep';
import { GoalStep } from './components/GoalStep';
import { HeightStep } from './components/HeightStep';
import { PermissionsStep } from './components/PermissionsStep';
import { PreferencesStep } from './components/PreferencesStep';
import { StepButtons } from './components/StepButtons';
import { StepLayout } from './components/StepLayout';
import { StepProgress } from './components/StepProgress';
import { TargetsStep } from './components/TargetsStep';
import { WeightStep } from './components/WeightStep';
import { useOnboarding } from './hooks/useOnboarding';

const STEP_COMPONENTS = {
  preferences: PreferencesStep,
  goal: GoalStep,
  demographics: DemographicsStep,
  height: HeightStep,
  weight: WeightStep,
  activity: ActivityStep,
  targets: TargetsStep,
  permissions: PermissionsStep,
};

export function OnboardingPage(pageProps: PageProps<'Onboarding'>) {
  const onboarding = useOnboarding(pageProps);
  const { stepName, stepIndex } = onboarding;
  const Step = STEP_COMPONENTS[stepName];

  return (
    <Screen
      header={<StepProgress stepIndex={stepIndex} />}
      footer={<StepButtons onboarding={onboarding} />}
      plainFooter
      gutter={space.xl}
    >
      <StepLayout stepName={stepName}>
        <Step onboarding={onboarding} />
      </StepLayout>
    </Screen>
  );
}
