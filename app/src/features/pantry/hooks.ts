import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime, useToday } from '@/runtime/context';

export function usePantryItems() {
  const { pantry } = useRuntime();
  return useScreenQuery({ queryKey: ['pantry'], queryFn: pantry.readItems });
}

export function useCurrentIdeas() {
  const { pantry } = useRuntime();
  return useScreenQuery({ queryKey: ['ideas', useToday()], queryFn: pantry.readIdeas });
}
