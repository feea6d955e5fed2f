import { yearOf, type Day } from '@mesura/core/days';
import { getLocales } from 'expo-localization';
import type { Answers } from '@/db/schema/onboarding';
import type { PersonalDetails } from '@/features/profile/personalDetails';

const DEFAULT_AGE_YEARS = 30;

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

export const createDefaultAnswers = (today: Day): Answers => ({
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
});
