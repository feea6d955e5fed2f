import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** Returns undefined for a guest. */
export const useSignedInAccount = () =>
  useScreenStore(useRuntime().session.store, (state) => state.credentials?.account);

export function useLoggedDayCount() {
  const { diary } = useRuntime();
  return (
    useScreenQuery({ queryKey: ['diary', 'dayCount'], queryFn: diary.loggedDayCount }).data ?? 0
  );
}
