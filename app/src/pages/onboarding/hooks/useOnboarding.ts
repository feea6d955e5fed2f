import type { UnitSystem } from '@mesura/core/units';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { computeTargets, toTargetColumns } from '@/features/profile/personalDetails';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/createRuntime';
import { requireDetails, useAnswers, type Answers } from './useAnswers';

export const STEP_NAMES = [
  'preferences',
  'goal',
  'demographics',
  'height',
  'weight',
  'activity',
  'targets',
  'permissions',
] as const;
export type StepName = (typeof STEP_NAMES)[number];
export type StepProps = { onboarding: ReturnType<typeof useOnboarding> };

const REQUIRED_CHOICES: Partial<Record<StepName, keyof Answers>> = {
  goal: 'goal',
  demographics: 'sex',
  activity: 'activity',
};

async function saveAnswers({ calendar, language, profile, weight }: Runtime, answers: Answers) {
  const details = requireDetails(answers);
  const targets = answers.customTargets ?? computeTargets(details, calendar.today());
  // Creating the profile unmounts Onboarding, so it is the last write.
  await weight.record({ kg: details.weightKg });
  await profile.create({
    ...details,
    ...toTargetColumns(targets),
    targetsEdited: answers.customTargets !== null,
    units: answers.units,
    language: language(),
    healthSync: answers.healthSync,
  });
}

export function useOnboarding() {
  const runtime = useRuntime();
  const { answers, updateAnswers } = useAnswers();
  const [stepName, setStepName] = useState<StepName>('preferences');
  const [isMeasurementValid, setIsMeasurementValid] = useState(true);
  const [showErrors, setShowErrors] = useState(false);
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const requiredChoice = REQUIRED_CHOICES[stepName];
  const isChoiceMissing = requiredChoice !== undefined && answers[requiredChoice] === null;

  const finishOnboarding = useAction(() => saveAnswers(runtime, answers));
  const returnToWelcome = useAction(() => runtime.session.pastWelcome.set(false));

  function openStep(name: StepName) {
    Keyboard.dismiss();
    setStepName(name);
    setIsMeasurementValid(true);
    setShowErrors(false);
  }

  function goBack() {
    const previousStep = STEP_NAMES[stepIndex - 1];
    if (previousStep) openStep(previousStep);
    else void returnToWelcome.run();
  }

  function goForward() {
    const nextStep = STEP_NAMES[stepIndex + 1];
    if (isChoiceMissing || !isMeasurementValid) setShowErrors(true);
    else if (nextStep) openStep(nextStep);
    else void finishOnboarding.run();
  }

  /** A `null` value blocks the step and leaves the last valid answer in place. */
  function setMeasurement(name: 'birthYear' | 'heightCm' | 'weightKg', value: number | null) {
    setIsMeasurementValid(value !== null);
    if (value !== null) updateAnswers({ [name]: value });
  }

  function setUnits(units: UnitSystem) {
    if (units === answers.units) return;
    // The measurement field remounts with the last valid answer.
    setIsMeasurementValid(true);
    updateAnswers({ units });
  }

  useBackButton(true, goBack);

  return {
    answers,
    stepName,
    stepIndex,
    showErrors,
    isChoiceMissing,
    isSaving: finishOnboarding.busy,
    updateAnswers,
    setMeasurement,
    setUnits,
    goBack,
    goForward,
  };
}
