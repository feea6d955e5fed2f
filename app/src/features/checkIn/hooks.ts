import { keepPreviousData } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** The check-in of the last full week. It is computed for free users too, for previews. */
export function useCurrentCheckIn({ enabled = true } = {}) {
  const { checkIn } = useRuntime();
  return useScreenQuery({ queryKey: ['checkIn'], queryFn: checkIn.loadCurrent, enabled });
}

export function useStoredCheckIns(limit: number) {
  const { checkIn } = useRuntime();
  return useScreenQuery({
    queryKey: ['storedCheckIns', limit],
    queryFn: () => checkIn.listStored(limit),
    placeholderData: keepPreviousData,
  });
}
