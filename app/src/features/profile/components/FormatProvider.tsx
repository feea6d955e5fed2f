import { preferredLanguage } from '@mesura/core/language';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenStore } from '@/hooks/screenVisibility';
import { FormatContext } from '@/hooks/useFormat';
import { createFormat } from '@/locales/format';
import { useRuntime } from '@/runtime/context';

/** Subscribes once for the whole app, because nearly every row calls `useFormat`. */
export function FormatProvider({ children }: { children: ReactNode }) {
  const { calendar, profile, regionStore } = useRuntime();
  const region = useScreenStore(regionStore);
  const language = preferredLanguage([useTranslation().i18n.language]);
  const { today, timeZone } = useScreenStore(calendar.store);
  const units = useScreenStore(profile.store, (state) => state.profile?.units) ?? region.unitSystem;
  const format = useMemo(
    () => createFormat({ language, region, units, timeZone, today }),
    [language, region, timeZone, today, units],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}
