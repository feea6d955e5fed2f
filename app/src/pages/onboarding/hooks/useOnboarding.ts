import type { UnitSystem } from '@mesura/core/units';
import { useState } from 'react';
import { STEP_NAMES, type Answers, type StepName } from '@/db/schema/onboarding';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { useStepNavigation } from './useStepNavigation';

export type StepProps = { onboarding: ReturnType<typeof useOnboarding> };

const REQUIRED_CHOICES: Partial<Record<StepName, keyof Answers>> = {
  goal: 'goal',
  demographics: 'sex',
  activity: 'activity',
};

export function useOnboarding(pageProps: PageProps<'Onboarding'>) {
  const { store, updateAnswers, editTargets, setLanguage, submitAnswers } = useRuntime().onboarding;
  const answers = useScreenStore(store, (state) => state.answers);
  const { stepName, stepIndex, openStep, goBack } = useStepNavigation(pageProps);
  const [isMeasurementValid, setIsMeasurementValid] = useState(true);
  const [showErrors, setShowErrors] = useState(false);
  const requiredChoice = REQUIRED_CHOICES[stepName];
  const isChoiceMissing = requiredChoice !== undefined && answers[requiredChoice] === null;

  const finishOnboarding = useAction(submitAnswers);

  function goForward() {
    const nextStep = STEP_NAMES[stepIndex + 1];
    if (isChoiceMissing || !isMeasurementValid) setShowErrors(true);
    else if (nextStep) openStep(nextStep);
    else void finishOnboarding.run();
  }

  /** A `null` value blocks the step and leaves the last valid answer in place. */
  function setMeasurement(name: 'birthYear' | 'heightCm' | 'weightKg', value: number | null) {
    setIsMeasurementValid(value !== null);
    if (value !== null) void updateAnswers({ [name]: value });
  }

  function setUnits(units: UnitSystem) {
    if (units === answers.units) return;
    // The measurement field remounts with the last valid answer.
    setIsMeasurementValid(true);
    void updateAnswers({ units });
  }

  return {
    answers,
    stepName,
    stepIndex,
    showErrors,
    isChoiceMissing,
    isSaving: finishOnboarding.busy,
    updateAnswers,
    editTargets,
    setMeasurement,
    setUnits,
    setLanguage,
    goBack,
    goForward,
  };
}
