import { count } from 'drizzle-orm';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { dayTotals } from '@/db/schema/diary';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';

/** Returns undefined for a guest. */
export const useSignedInAccount = () =>
  useStore(useRuntime().session.store, (state) => state.credentials?.account);

/** The id of the account that the phone's diary was last used with, if any. */
export const useDiaryOwnerId = () =>
  useStore(useRuntime().profile.store, (state) => state.profile?.authUid);

export function useLoggedDayCount() {
  const { db } = useRuntime();
  const countLoggedDays = useCallback(
    () => db.read((sql) => sql.select({ dayCount: count() }).from(dayTotals)),
    [db],
  );
  return useLoaded(countLoggedDays, ['diaryChanged']).data?.[0]?.dayCount ?? 0;
}
