import type { Portion } from '@mesura/core/diary/portion';
import { useCallback } from 'react';
import type { RouteParams } from '@/navigation/params';
import { useVisit } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** Opens Search and resolves to what the user chose, which is nothing if they went back. */
export function usePickFoods() {
  const { foods } = useRuntime();
  const visit = useVisit();
  return useCallback(
    async (options: RouteParams['PickFood'] = {}): Promise<Portion[]> => {
      await visit('PickFood', options);
      const { picked } = foods.store.getState();
      foods.store.setState({ picked: [] });
      return picked;
    },
    [foods, visit],
  );
}
