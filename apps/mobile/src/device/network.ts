import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../services/network.ts';

export function createNetwork(): Network {
  return {
    fetch: (url, init) => fetch(url, init),
    subscribe(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) =>
        listener(isConnected ?? true),
      );
      return () => subscription.remove();
    },
  };
}
