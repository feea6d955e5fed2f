import { buildDailyBrief } from '@mesura/core/coach/dailyBrief';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export function useCoachSummary() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['coachSummary', 'today'], queryFn: coach.buildSummary });
}

export function useDailyBrief() {
  const { coach } = useRuntime();
  return useScreenQuery({
    queryKey: ['coachSummary', 'brief'],
    queryFn: async () => buildDailyBrief(await coach.buildSummary(), await coach.buildRecentDays()),
  });
}

export function useChatSummary() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['coachSummary', 'chat'], queryFn: coach.buildChatSummary });
}

export function useProContext() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['coachSummary', 'pro'], queryFn: coach.buildProContext });
}

export function useCoachNotes() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['coachNotes'], queryFn: coach.readNotes });
}

export function useRestrictions() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['restrictions'], queryFn: coach.readRestrictions });
}
