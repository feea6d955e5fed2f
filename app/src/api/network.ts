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
    /**
     * Also needed on resume: Android reports no network while it blocks a background app's
     * traffic, and expo-network emits no event when the block ends.
     */
    load: async () => update(await getNetworkStateAsync()),
    start() {
      const subscription = addNetworkStateListener(update);
      return () => subscription.remove();
    },
  };
}
