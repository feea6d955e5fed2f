import { dayOf } from '@mesura/core/days';
import { useMemo } from 'react';
import { findMessageAdvice } from '@/features/coach/advice';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';

/** True while the newest message is from today and has safety advice. */
export function useIsShowingAdvice() {
  const newest = useScreenStore(useRuntime().coach.thread.store, (state) => state.messages?.[0]);
  const timeZone = useTimeZone();
  const today = useToday();
  return useMemo(
    () => !!newest && dayOf(newest.createdAt, timeZone) === today && !!findMessageAdvice(newest),
    [newest, timeZone, today],
  );
}
