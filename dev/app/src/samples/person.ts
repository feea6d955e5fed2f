import type { NewProfile } from '@/features/profile';
import { computeTargets, toTargetColumns } from '@/features/profile/personalDetails';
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
  const targets = computeTargets(person, runtime.calendar.today());
  await runtime.profile.create({ ...toTargetColumns(targets), ...person });
  await runtime.session.pastWelcome.set(true);
}
