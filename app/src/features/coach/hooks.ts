import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export function useCoachSummary() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['coachSummary', 'today'], queryFn: coach.buildSummary });
}

export function useRecentDays() {
  const { coach } = useRuntime();
  return useScreenQuery({
    queryKey: ['coachSummary', 'recentDays'],
    queryFn: coach.buildRecentDays,
  });
}

export function useRestrictions() {
  const { coach } = useRuntime();
  return useScreenQuery({ queryKey: ['restrictions'], queryFn: coach.readRestrictions });
}
