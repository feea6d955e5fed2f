import { yearOf } from '@mesura/core/days';
import { targetsFor } from '@mesura/core/targets';
import type { NewProfile } from '@/features/profile';
import type { Runtime } from '@/runtime/createRuntime';

const SAMPLE_PERSON = {
  goal: 'fat_loss',
  sex: 'male',
  birthYear: 1990,
  heightCm: 180,
  weightKg: 85,
  activity: 3,
  units: 'metric',
} as const;

/** Goes straight to Today as a guest, with the answers that Onboarding would have asked for. */
export async function skipOnboarding(runtime: Runtime, answers: Partial<NewProfile> = {}) {
  const person = { ...SAMPLE_PERSON, language: runtime.language(), ...answers };
  const ageYears = yearOf(runtime.calendar.today()) - person.birthYear;
  const { kcal, ...macroTargets } = targetsFor({ ...person, ageYears });
  await runtime.profile.create({ kcalTarget: kcal, ...macroTargets, ...person });
  await runtime.session.pastWelcome.set(true);
}
