import type { ReviewFood } from '@mesura/core/review/review';
import { findRenamedFood } from '@mesura/core/review/sources';
import { keepPreviousData } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useLanguage } from '@/hooks/useLanguage';
import { useRuntime } from '@/runtime/context';

export function useRenamedFood(food: ReviewFood, name: string) {
  const { library } = useRuntime();
  const language = useLanguage();
  return useScreenQuery({
    queryKey: ['library', 'renamedFood', food.name, food.catalogueId, name, language],
    queryFn: async () => (await findRenamedFood(library, food, name, language)) ?? null,
    placeholderData: keepPreviousData,
  }).data;
}
