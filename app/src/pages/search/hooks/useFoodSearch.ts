import { createFoodSearch, type SearchGroup, type SearchScope } from '@mesura/core/diary/search';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFoodHistory } from '@/features/diary/hooks';
import { useFavorites } from '@/features/foods/hooks';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

/** While `isBusy`, `groups` are still the results of `answeredQuery`. */
export function useFoodSearch(query: string, scope: SearchScope) {
  const { library } = useRuntime();
  const { language, region, units } = useFormat();
  const regionCode = region.code;
  const history = useFoodHistory();
  const favorites = useFavorites();
  const searchFoods = useMemo(() => {
    if (!history.data || !favorites.data) return undefined;
    const userFoods = { ...history.data, favorites: favorites.data };
    return createFoodSearch(library, userFoods, { language, regionCode }, units);
  }, [library, history.data, favorites.data, language, regionCode, units]);
  const search = useScreenQuery({
    queryKey: [
      'library',
      'search',
      query,
      scope,
      language,
      regionCode,
      units,
      history.dataUpdatedAt,
      favorites.dataUpdatedAt,
    ],
    queryFn: searchFoods
      ? async ({ client, queryKey }) => {
          const showMatches = (groups: SearchGroup[]) =>
            client.setQueryData(queryKey, { query, groups });
          return { query, groups: await searchFoods(query, scope, showMatches) };
        }
      : skipToken,
    placeholderData: keepPreviousData,
  });
  const failedQuery = [history, favorites, search].find(({ isError }) => isError);

  return {
    groups: search.data?.groups,
    answeredQuery: search.data?.query ?? query,
    isBusy: search.isPlaceholderData,
    isError: !!failedQuery,
    refetch: (failedQuery ?? search).refetch,
  };
}
