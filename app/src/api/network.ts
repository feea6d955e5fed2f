import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand';

export type Network = ReturnType<typeof createNetwork>;

export function createNetwork() {
  const store = createStore(() => ({ online: true }));
  const update = ({ isConnected }: NetworkState) =>
    store.setState({ online: isConnected !== false });

  return {
    store,
    isOnline: () => store.getState().online,
    load: async () => update(await getNetworkStateAsync()),
    start() {
      const subscription = addNetworkStateListener(update);
      return () => subscription.remove();
    },
  };
}
