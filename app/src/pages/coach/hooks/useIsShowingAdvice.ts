import { dayOf } from '@mesura/core/days';
import { useMemo } from 'react';
import { hasActiveAdvice } from '@/features/coach/advice';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';

/** True from a message with safety advice until an ordinary reply or the end of the day. */
export function useIsShowingAdvice() {
  const messages = useScreenStore(useRuntime().coach.thread.store, (state) => state.messages);
  const timeZone = useTimeZone();
  const today = useToday();
  return useMemo(() => {
    const todaysMessages = messages?.filter(
      ({ createdAt }) => dayOf(createdAt, timeZone) === today,
    );
    return hasActiveAdvice(todaysMessages ?? []);
  }, [messages, timeZone, today]);
}
