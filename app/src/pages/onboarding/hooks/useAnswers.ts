import { yearOf } from '@mesura/core/days';
import type { Nutrients } from '@mesura/core/nutrition';
import type { ActivityLevel, Goal, Sex } from '@mesura/core/targets';
import type { UnitSystem } from '@mesura/core/units';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { PersonalDetails } from '@/features/profile/personalDetails';
import { useToday } from '@/runtime/context';

const DEFAULT_AGE_YEARS = 30;

export interface Answers {
  units: UnitSystem;
  goal: Goal | null;
  sex: Sex | null;
  birthYear: number;
  heightCm: number;
  weightKg: number;
  activity: ActivityLevel | null;
  /** `null` while the computed targets apply. */
  customTargets: Nutrients | null;
  healthSync: boolean;
  remindersEnabled: boolean;
}

export function requireDetails({
  goal,
  sex,
  birthYear,
  heightCm,
  weightKg,
  activity,
}: Answers): PersonalDetails {
  if (goal === null || sex === null || activity === null) {
    throw new Error('Expected goal, sex and activity to be non-null after the activity step.');
  }
  return { goal, sex, birthYear, heightCm, weightKg, activity };
}

export function useAnswers() {
  const today = useToday();
  const [answers, setAnswers] = useState<Answers>(() => ({
    units: getLocales()[0]?.measurementSystem === 'us' ? 'imperial' : 'metric',
    goal: null,
    sex: null,
    birthYear: yearOf(today) - DEFAULT_AGE_YEARS,
    heightCm: 170,
    weightKg: 70,
    activity: null,
    customTargets: null,
    healthSync: false,
    remindersEnabled: false,
  }));
  const updateAnswers = (changes: Partial<Answers>) =>
    setAnswers((previous) => ({ ...previous, ...changes }));
  return { answers, updateAnswers };
}
