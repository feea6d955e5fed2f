import { createFoodSearch, type SearchScope } from '@mesura/core/diary/search';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFoodHistory } from '@/features/diary/hooks';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

/** While `isBusy`, `groups` are still the results of `answeredQuery`. */
export function useFoodSearch(query: string, scope: SearchScope) {
  const { library } = useRuntime();
  const { language, region } = useFormat();
  const regionCode = region.code;
  const history = useFoodHistory();
  const searchFoods = useMemo(
    () => history.data && createFoodSearch(library, history.data, { language, regionCode }),
    [library, history.data, language, regionCode],
  );
  const search = useScreenQuery({
    queryKey: [
      'remote',
      'library',
      'search',
      query,
      scope,
      language,
      regionCode,
      history.dataUpdatedAt,
    ],
    queryFn: searchFoods
      ? async () => ({ query, groups: await searchFoods(query, scope) })
      : skipToken,
    placeholderData: keepPreviousData,
  });

  return {
    groups: search.data?.groups,
    answeredQuery: search.data?.query ?? query,
    isBusy: search.isPlaceholderData,
    isError: history.isError || search.isError,
    refetch: history.isError ? history.refetch : search.refetch,
  };
}
