import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** False inside a tab that is mounted but not selected. */
export const ScreenVisibilityContext = createContext(true);

export const useIsScreenVisible = () => useContext(ScreenVisibilityContext);

/** On a hidden tab the query refetches without rendering, so the tab returns with current data. */
export function useScreenQuery<Data, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) {
  const isVisible = useIsScreenVisible();
  return useQuery({ ...options, notifyOnChangeProps: isVisible ? undefined : [] });
}

const skipSubscription = () => () => undefined;

/** A hidden tab is not subscribed, and reads the current state in the render that shows it. */
export function useScreenStore<State, Slice = State>(
  store: StoreApi<State>,
  selector = (state: State) => state as unknown as Slice,
) {
  const isVisible = useIsScreenVisible();
  return useStore(isVisible ? store : { ...store, subscribe: skipSubscription }, selector);
}
