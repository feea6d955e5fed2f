import { warmUpSearch } from '@mesura/core/catalogue/searchLibrary';
import { createFoodSearch, type SearchGroup, type SearchScope } from '@mesura/core/diary/search';
import { useEffect, useMemo, useState } from 'react';
import type { StoreApi } from 'zustand';
import { logError } from '@/errors/logError';
import { useFoodHistory } from '@/features/diary/hooks';
import { useFavorites } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

/** The typed query. It is not React state, so a keystroke renders the page only with its results. */
export type QueryStore = StoreApi<string>;

interface SearchOutcome {
  query: string;
  scope: SearchScope;
  groups?: SearchGroup[];
  isError?: boolean;
}

/** Searches whenever `queryStore` or `scope` changes. Returns the last outcome until the next. */
export function useFoodSearch(queryStore: QueryStore, scope: SearchScope) {
  const { library } = useRuntime();
  const { language, region, units } = useFormat();
  const regionCode = region.code;
  const history = useFoodHistory();
  const favorites = useFavorites();
  const [outcome, setOutcome] = useState<SearchOutcome>({ query: queryStore.getState(), scope });
  const [attemptCount, setAttemptCount] = useState(0);
  const searchFoods = useMemo(() => {
    if (!history.data || !favorites.data) return undefined;
    const userFoods = { ...history.data, favorites: favorites.data };
    return createFoodSearch(library, userFoods, { language, regionCode }, units);
  }, [library, history.data, favorites.data, language, regionCode, units]);

  useEffect(() => {
    let isSubscribed = true;

    async function runSearch(query: string) {
      const result = await searchFoods?.(query, scope).then(
        (groups) => ({ groups }),
        (error) => {
          logError('search', error);
          return { isError: true };
        },
      );
      const isCurrent = isSubscribed && query === queryStore.getState();
      if (isCurrent) setOutcome({ query, scope, ...result });
    }

    if (searchFoods) void runSearch(queryStore.getState());
    const unsubscribe = queryStore.subscribe(runSearch);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [attemptCount, queryStore, scope, searchFoods]);

  // Runs while the keyboard opens, so that the first keystroke is as fast as the others.
  const hasResults = !!outcome.groups;
  useEffect(() => {
    if (!hasResults) return;
    warmUpSearch(library, { language }).catch((error) => logError('search.warmUp', error));
  }, [hasResults, language, library]);

  const failedQuery = [history, favorites].find(({ isError }) => isError);
  const repeatSearch = () => setAttemptCount((count) => count + 1);
  return {
    ...outcome,
    isError: !!failedQuery || !!outcome.isError,
    retry: failedQuery?.refetch ?? repeatSearch,
  };
}
