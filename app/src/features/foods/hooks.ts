import { findProduct } from '@mesura/core/barcode/products';
import { guessKind } from '@mesura/core/diary/guessKind';
import { getFoodMeasures, getLibraryId } from '@mesura/core/diary/measures';
import type { Portion } from '@mesura/core/diary/portion';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useLanguage } from '@/hooks/useLanguage';
import { useRuntime } from '@/runtime/context';

export function useOwnFood(id: string) {
  const { foods } = useRuntime();
  return useScreenQuery({ queryKey: ['ownFood', id], queryFn: () => foods.byId(id) });
}

/** Undefined while loading, and null for an unknown id. A search result is available at once. */
export function useLibraryFood(catalogueId?: string | null) {
  const { library } = useRuntime();
  return useScreenQuery({
    queryKey: ['library', 'food', catalogueId],
    queryFn: catalogueId ? async () => (await library.findFood(catalogueId)) ?? null : skipToken,
    initialData: catalogueId ? library.getCachedFood(catalogueId) : undefined,
    staleTime: Infinity,
  }).data;
}

/** Reads the library foods that `portions` link to. It waits while `portions` is undefined. */
export function useLibraryFoods(portions?: Pick<Portion, 'catalogueId'>[]) {
  const { library } = useRuntime();
  const ids = portions?.flatMap(({ catalogueId }) => catalogueId ?? []);
  return useScreenQuery({
    queryKey: ['library', 'foods', ids],
    queryFn: ids ? () => library.findFoods(ids) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export const useFoodMeasures = (portion: Portion) =>
  getFoodMeasures(portion, useLibraryFood(getLibraryId(portion)));

export function useFavorites() {
  const { foods } = useRuntime();
  return useScreenQuery({ queryKey: ['favorites'], queryFn: foods.listFavorites });
}

export function useProduct(barcode: string) {
  const { library } = useRuntime();
  return useScreenQuery({
    queryKey: ['library', 'product', barcode],
    queryFn: async () => (await findProduct(library, barcode)) ?? null,
  });
}

export function useGuessedKind(name: string) {
  const { library } = useRuntime();
  const language = useLanguage();
  return useScreenQuery({
    queryKey: ['library', 'kind', name, language],
    queryFn: async () => (name && (await guessKind(library, name, language))) || null,
    placeholderData: keepPreviousData,
  }).data;
}
