import { useScreenQuery } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export function usePantryItems() {
  const { pantry } = useRuntime();
  return useScreenQuery({ queryKey: ['pantry'], queryFn: pantry.readItems });
}
