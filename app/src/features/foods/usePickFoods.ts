import { useRequestResult } from '@/navigation/routeResults';

/** Opens Search and resolves to the chosen portions, or to none if the user goes back. */
export function usePickFoods() {
  const requestFoods = useRequestResult('PickFood');
  return async (...params: Parameters<typeof requestFoods>) =>
    (await requestFoods(...params)) ?? [];
}
