import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Screen } from '@/components/Screen';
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

export function OnboardingPage() {
  const onboarding = useOnboarding();
  const { stepName, stepIndex } = onboarding;
  const Step = STEP_COMPONENTS[stepName];
  const scrollRef = useRef<ScrollView>(null);
  useDoubleTapGuard(stepName);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepName]);

  return (
    <Screen
      header={<StepProgress stepIndex={stepIndex} />}
      footer={<StepButtons onboarding={onboarding} />}
      plainFooter
      gutter={space.xl}
      scrollRef={scrollRef}
    >
      <StepLayout key={stepName} stepName={stepName}>
        <Step onboarding={onboarding} />
      </StepLayout>
    </Screen>
  );
}
