import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { ConnectionType, NetworkService } from './network-service';

function classifyConnection(state: NetworkState): ConnectionType {
  if (!state.isConnected) return 'offline';
  return state.type === NetworkStateType.WIFI ? 'wifi' : 'metered';
}

export function createExpoNetworkService(): NetworkService {
  return {
    getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(classifyConnection(state)));
      return () => subscription.remove();
    },
  };
}
