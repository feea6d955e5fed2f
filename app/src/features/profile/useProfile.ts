import { useState } from 'react';
import type { Profile } from '@/db/schema/profile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** `null` until Onboarding is done. */
export const useOptionalProfile = () =>
  useScreenStore(useRuntime().profile.store, (state) => state.profile);

/** For pages past Onboarding. After a wipe it holds the last profile while the page leaves. */
export function useProfile(): Profile {
  const current = useOptionalProfile();
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const profile = current ?? last;
  if (!profile) throw new Error('useProfile needs Onboarding to be done.');
  return profile;
}

/** The latest weigh-in or, without one, the weight that the targets were computed from. */
export function useCurrentWeightKg() {
  const { weightKg } = useProfile();
  return useScreenStore(useRuntime().weight.store, (state) => state.latest?.kg ?? weightKg);
}
