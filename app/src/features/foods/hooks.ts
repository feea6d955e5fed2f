import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export function useOwnFood(id: string) {
  const { foods } = useRuntime();
  return useScreenQuery({ queryKey: ['ownFood', id], queryFn: () => foods.byId(id) });
}
