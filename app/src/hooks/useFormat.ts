import type { UnitSystem } from '@mesura/core/units';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createFormat } from '@/locales/format';
import { useRuntime } from '@/runtime/context';
import { useLanguage } from './useLanguage';

/** In the profile's units, unless others are given. */
export function useFormat(givenUnits?: UnitSystem) {
  const { calendar, profile } = useRuntime();
  const language = useLanguage();
  const { today, timeZone } = useStore(calendar.store);
  const units = useStore(profile.store, (state) => givenUnits ?? state.profile?.units);
  return useMemo(
    () => createFormat({ language, units, timeZone, today }),
    [language, timeZone, today, units],
  );
}
