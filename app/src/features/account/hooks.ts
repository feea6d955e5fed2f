import { useScreenQuery, useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

/** Returns undefined for a guest. */
export const useSignedInAccount = () =>
  useScreenStore(useRuntime().session.store, (state) => state.credentials?.account);

/** The id of the account that the phone's diary was last used with, if any. */
export const useDiaryOwnerId = () =>
  useScreenStore(useRuntime().profile.store, (state) => state.profile?.authUid);

export function useLoggedDayCount() {
  const { diary } = useRuntime();
  return (
    useScreenQuery({ queryKey: ['diary', 'dayCount'], queryFn: diary.loggedDayCount }).data ?? 0
  );
}
