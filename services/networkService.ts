import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '@/types/services.types';

/** An unknown state counts as connected, so that a cloud load is attempted. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const networkService: NetworkService = {
  async isOnline() {
    return hasConnection(await getNetworkStateAsync());
  },

  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
